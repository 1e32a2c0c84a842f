// One data point: label, value, limits and state. Every row has a fixed height, so the tile keeps
// its size in every state.
import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useSnapshot } from '../../contexts/PoiSessionContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { toNumber } from '../../utils/alarms';
import {
  buildAccessibilityLabel,
  describeCrossedLimit,
  describeLimits,
  getStateName,
  getValueText,
} from '../../utils/tileText';
import { Icon, Text, Touchable } from '../kit';
import { LimitGauge, getMarkerOffset } from './LimitGauge';
import { ALARM_ICONS, getStateIcon, getTileAppearance } from './tileAppearance';
import { TileValue } from './TileValue';

const INSET = 11;
const BORDER_WIDTH = 1;
const ROW_HEIGHT = 18;
// "Good" alone would read as a verdict on the value, also on a tile in alarm.
const GOOD_QUALITY_TEXT = t('tile.goodQuality');

const TileLabel = memo(function TileLabel({ label, color }) {
  const styles = useStyles();
  return (
    <Text variant="noteStrong" color={color} style={styles.label}>
      {label}
    </Text>
  );
});

const DetailRow = memo(function DetailRow({ icon, text, color, height, lineCount = 1 }) {
  const styles = useStyles();
  if (!icon) {
    return (
      <Text
        variant="caption"
        color={color}
        numberOfLines={lineCount}
        style={[styles.detail, { height: height * lineCount }]}
      >
        {text}
      </Text>
    );
  }
  return (
    <View style={[styles.row, { height }]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} style={styles.rowText}>
        {text}
      </Text>
    </View>
  );
});

function getNoteText(tile) {
  if (tile.timeText && tile.quality === 'uncertain')
    return t('tile.uncertainTime', { time: tile.timeText });
  return tile.timeText ?? tile.reason;
}

export const PointTile = memo(function PointTile({
  point,
  pointIndex,
  width,
  fontScale,
  onSelect,
}) {
  const styles = useStyles();
  const tile = useSnapshot((snapshot) => snapshot.tiles[pointIndex]);
  const limitsText = useMemo(() => describeLimits(point), [point]);
  const selectPoint = useCallback(() => onSelect(pointIndex), [onSelect, pointIndex]);

  const appearance = getTileAppearance(tile);
  const { detailColor } = appearance;
  const contentWidth = width - 2 * (INSET + BORDER_WIDTH);
  const rowHeight = Math.ceil(ROW_HEIGHT * fontScale);
  const number = toNumber(tile.value);
  const hasGauge = tile.isCurrent && limitsText !== undefined && number !== undefined;

  return (
    <Touchable
      testID="point-tile"
      aria-label={buildAccessibilityLabel(point, tile)}
      onPress={selectPoint}
      style={[styles.tile, styles[appearance.surface], { width }]}
    >
      <TileLabel label={point.label} color={detailColor} />
      <TileValue
        text={getValueText(point, tile)}
        unit={tile.value === null ? undefined : point.unit}
        appearance={appearance}
        width={contentWidth}
        fontScale={fontScale}
      />
      {hasGauge ? (
        <LimitGauge
          point={point}
          markerOffset={getMarkerOffset(point, number, contentWidth)}
          width={contentWidth}
          height={rowHeight}
          isAlarm={tile.alarm !== undefined}
        />
      ) : (
        <DetailRow
          text={getNoteText(tile)}
          color={detailColor}
          height={rowHeight}
          lineCount={tile.reason ? 2 : 1}
        />
      )}
      {!tile.reason && (
        <DetailRow
          icon={ALARM_ICONS[tile.alarm]}
          text={tile.alarm ? describeCrossedLimit(point, tile.alarm, tile.isCurrent) : limitsText}
          color={detailColor}
          height={rowHeight}
        />
      )}
      <DetailRow
        icon={getStateIcon(tile.state)}
        text={tile.state === 'live' ? GOOD_QUALITY_TEXT : getStateName(tile)}
        color={appearance.stateColor}
        height={rowHeight}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: INSET, borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  normal: { borderColor: colors.border, backgroundColor: colors.card },
  alarm: { borderColor: colors.danger, backgroundColor: colors.danger },
  trouble: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  grey: { borderColor: colors.faint, borderStyle: 'dashed', backgroundColor: colors.field },
  label: { flexGrow: 1 },
  detail: { fontSize: 12, lineHeight: ROW_HEIGHT },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  rowText: { flex: 1 },
}));
