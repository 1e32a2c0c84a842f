// Names each series of a chart by number and colour, with its value.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { formatValueWithUnit } from '../../utils/tileText';
import { Icon, Text } from '../kit';
import { ALARM_ICONS, getStateIcon, isGreyed } from '../live/tileAppearance';

const SeriesName = memo(function SeriesName({ number, color, label }) {
  return (
    <>
      <Text variant="badge" color="onFill" style={[styles.swatch, { backgroundColor: color }]}>
        {number}
      </Text>
      <Text variant="note" color="supporting" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </>
  );
});

/** Returns `{ text, color, icon }` for the current value of `series`. */
export function describeCurrentValue({ point, tile }) {
  const text = formatValueWithUnit(point, tile.value);
  if (isGreyed(tile)) return { text, color: 'faint', icon: getStateIcon(tile.state) };
  if (tile.alarm) return { text, color: 'danger', icon: ALARM_ICONS[tile.alarm] };
  return {
    text,
    color: tile.state === 'live' ? 'text' : 'warning',
    icon: getStateIcon(tile.state),
  };
}

export function Legend({ seriesList, describeValue = describeCurrentValue }) {
  return seriesList.map((series) => {
    const { text, color, icon } = describeValue(series);
    return (
      <View key={series.number} style={styles.row}>
        <SeriesName number={series.number} color={series.color} label={series.point.label} />
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="noteStrong" color={color} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
      </View>
    );
  });
}

/** Names the series that a bar or pie chart does not draw, and why. */
export function ExcludedSeries({ seriesList }) {
  const answeredSeries = seriesList.filter(({ tile }) => tile.state !== 'waiting');
  if (answeredSeries.length === 0) return null;
  const points = answeredSeries.map(({ point, reason }) =>
    t(`charts.exclusionReasons.${reason}`, { label: point.label }),
  );
  return (
    <Text variant="caption" color="supporting">
      {t('charts.excluded', { points: points.join(', ') })}
    </Text>
  );
}

export function ChartPlaceholder({ message }) {
  return (
    <Text variant="note" color="supporting" style={styles.placeholder}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    minWidth: 18,
    lineHeight: 18,
    borderRadius: 5,
    overflow: 'hidden',
    textAlign: 'center',
  },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  placeholder: { paddingVertical: 48, textAlign: 'center' },
});
