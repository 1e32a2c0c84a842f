// The words of a tile. `tile` comes from live/tileState.js.
import { t } from '../locales';
import { formatValue } from './formatValue';

// Looked up once, since every tile needs them at every poll.
const STATE_NAMES = t('tile.states');

export function getStateName(tile) {
  return STATE_NAMES[tile.state];
}

export function getValueText(point, tile) {
  return tile.state === 'waiting' ? t('values.pending') : formatValue(tile.value, point.decimals);
}

export function formatValueWithUnit(point, value) {
  const text = formatValue(value, point.decimals);
  return point.unit && value != null ? `${text} ${point.unit}` : text;
}

/** Returns undefined for a point without limits. */
export function describeLimits({ alarmLow: low, alarmHigh: high }) {
  if (low != null && high != null) return t('tile.limits.both', { low, high });
  if (low != null) return t('tile.limits.low', { low });
  return high != null ? t('tile.limits.high', { high }) : undefined;
}

export function describeCrossedLimit(point, alarm, isCurrent) {
  const limit = alarm === 'high' ? point.alarmHigh : point.alarmLow;
  return t(`tile.${isCurrent ? 'crossedLimits' : 'pastCrossedLimits'}.${alarm}`, { limit });
}

/** The state in words, such as "high alarm, good" or "stale, received 10:15:02". */
export function describeState(tile) {
  const parts = [
    tile.alarm && tile.isCurrent && t(`tile.alarms.${tile.alarm}`),
    getStateName(tile).toLowerCase(),
    tile.alarm && !tile.isCurrent && t(`tile.pastAlarms.${tile.alarm}`),
    tile.quality === 'uncertain' && !tile.isCurrent && t('tile.wasUncertain'),
    tile.timeText && t('tile.receivedAt', { time: tile.timeText }),
  ];
  return parts.filter(Boolean).join(', ');
}

export function buildAccessibilityLabel(point, tile) {
  const valuePart = tile.value === null ? '' : `${formatValueWithUnit(point, tile.value)}, `;
  return `${point.label}, ${valuePart}${describeState(tile)}`;
}
