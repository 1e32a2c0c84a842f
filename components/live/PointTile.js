// One data point. It renders at every poll, so it holds only the value and the gauge's marker.
import { memo, useCallback } from 'react';
import { Text, View } from 'react-native';
import { useSnapshot } from '../../contexts/PoiSessionContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getLimitPosition, toNumber } from '../../utils/alarms';
import { buildAccessibilityLabel, getValueText } from '../../utils/tileText';
import { chooseValueLayout } from '../../utils/valueLayout';
import { Touchable } from '../kit';
import { useTextColorStyles } from '../kit/Text';
import { getTileAppearance } from './tileAppearance';
import { TileFrame } from './TileFrame';
import { ALARM_ZONE_WIDTH, MARKER_WIDTH } from './tileStyles';

/** Returns undefined when there is no current number or no limit to place it by. */
function getMarkerOffset(point, tile, width) {
  const number = toNumber(tile.value);
  const lowZoneWidth = point.alarmLow == null ? 0 : ALARM_ZONE_WIDTH;
  const highZoneWidth = point.alarmHigh == null ? 0 : ALARM_ZONE_WIDTH;
  if (!tile.isCurrent || number === undefined || lowZoneWidth + highZoneWidth === 0)
    return undefined;
  const center =
    lowZoneWidth + getLimitPosition(point, number) * (width - lowZoneWidth - highZoneWidth);
  return Math.round(Math.min(width - MARKER_WIDTH, Math.max(0, center - MARKER_WIDTH / 2)));
}

export const PointTile = memo(function PointTile({ point, pointIndex, layout, onSelect }) {
  const surfaceStyles = useSurfaceStyles();
  const colorStyles = useTextColorStyles();
  const tile = useSnapshot(useCallback((snapshot) => snapshot.tiles[pointIndex], [pointIndex]));
  const selectPoint = useCallback(() => onSelect(pointIndex), [onSelect, pointIndex]);

  const { styles, contentWidth, fontScale } = layout;
  const { value, ...frameFields } = tile;
  const { surface, valueColor, detailColor } = getTileAppearance(tile);
  const text = getValueText(point, tile);
  const unit = value === null ? undefined : point.unit;
  const { name: sizeName, lineCount } = chooseValueLayout(text, unit, contentWidth / fontScale);
  const markerOffset = getMarkerOffset(point, tile, contentWidth);
  const hasGauge = markerOffset !== undefined;

  return (
    <Touchable
      testID="point-tile"
      aria-label={buildAccessibilityLabel(point, tile)}
      onPress={selectPoint}
      style={[styles.tile, surfaceStyles[surface]]}
    >
      <TileFrame point={point} styles={styles} hasGauge={hasGauge} {...frameFields} />
      <Text
        numberOfLines={lineCount}
        style={[styles.value, styles[sizeName], colorStyles[valueColor]]}
      >
        {text}
        {Boolean(unit) && (
          <Text
            style={[lineCount === 1 ? styles.unit : styles.smallUnit, colorStyles[detailColor]]}
          >{` ${unit}`}</Text>
        )}
      </Text>
      {hasGauge && (
        <View
          style={[
            styles.marker,
            tile.alarm ? surfaceStyles.alarmMarker : surfaceStyles.marker,
            { marginLeft: markerOffset },
          ]}
        />
      )}
    </Touchable>
  );
});

const useSurfaceStyles = createThemedStyles((colors) => ({
  normal: { borderColor: colors.border, backgroundColor: colors.card },
  alarm: { borderColor: colors.danger, backgroundColor: colors.danger },
  trouble: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  grey: { borderColor: colors.faint, borderStyle: 'dashed', backgroundColor: colors.field },
  marker: { backgroundColor: colors.text },
  alarmMarker: { backgroundColor: colors.onFill },
}));
