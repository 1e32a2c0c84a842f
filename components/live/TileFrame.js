// The parts of a tile that a new value does not change: label, gauge, limits and state.
import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { describeCrossedLimit, describeLimits, getStateName } from '../../utils/tileText';
import { Icon, Text } from '../kit';
import { ALARM_ICONS, getStateIcon, getTileAppearance } from './tileAppearance';

// "Good" alone would read as a verdict on the value, also on a tile in alarm.
const GOOD_QUALITY_TEXT = t('tile.goodQuality');

function getNoteText({ timeText, quality, reason }) {
  if (timeText && quality === 'uncertain') return t('tile.uncertainTime', { time: timeText });
  return timeText ?? reason;
}

function DetailRow({ styles, icon, text, color, lineCount = 1, style }) {
  if (!icon) {
    return (
      <Text
        variant="caption"
        color={color}
        numberOfLines={lineCount}
        style={[lineCount === 1 ? styles.oneRow : styles.twoRows, style]}
      >
        {text}
      </Text>
    );
  }
  return (
    <View style={[styles.iconRow, style]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} style={styles.iconRowText}>
        {text}
      </Text>
    </View>
  );
}

/** Takes the tile's fields, except `value`, as separate props, so that memo can compare them. */
export const TileFrame = memo(function TileFrame({ point, styles, hasGauge, ...tile }) {
  const bandStyles = useBandStyles();
  const { state, alarm, isCurrent, reason } = tile;
  const { detailColor, stateColor } = getTileAppearance(tile);
  const zoneStyles = [
    point.alarmLow != null && styles.lowZone,
    point.alarmHigh != null && styles.highZone,
  ];

  return (
    <>
      <Text variant="noteStrong" color={detailColor} style={styles.label}>
        {point.label}
      </Text>
      {hasGauge ? (
        <View style={[styles.band, zoneStyles, alarm ? bandStyles.alarm : bandStyles.normal]} />
      ) : (
        <DetailRow
          styles={styles}
          text={getNoteText(tile)}
          color={detailColor}
          lineCount={reason ? 2 : 1}
        />
      )}
      {!reason && (
        <DetailRow
          styles={styles}
          icon={ALARM_ICONS[alarm]}
          text={alarm ? describeCrossedLimit(point, alarm, isCurrent) : describeLimits(point)}
          color={detailColor}
          style={hasGauge && styles.underGauge}
        />
      )}
      <DetailRow
        styles={styles}
        icon={getStateIcon(state)}
        text={state === 'live' ? GOOD_QUALITY_TEXT : getStateName(tile)}
        color={stateColor}
      />
    </>
  );
});

const useBandStyles = createThemedStyles((colors) => ({
  normal: { backgroundColor: colors.border, borderColor: colors.switchTrack },
  alarm: { backgroundColor: `${colors.onFill}55`, borderColor: `${colors.onFill}88` },
}));
