// Prepares the series of a chart. A series is `{ point, tile, number, samples, isBoolean }`, where
// `number` is its 1-based position in the legend.
import { toNumber } from './alarms';

/** Series share a scale only when they share a unit. Booleans have a scale of their own. */
export function groupByUnit(seriesList) {
  const groups = new Map();
  for (const series of seriesList) {
    const key = series.isBoolean ? 'boolean' : `unit:${series.point.unit ?? ''}`;
    if (!groups.has(key))
      groups.set(key, {
        key,
        unit: series.point.unit,
        isBoolean: series.isBoolean,
        seriesList: [],
      });
    groups.get(key).seriesList.push(series);
  }
  return [...groups.values()];
}

function getExclusionReason({ value }, allowsNegative) {
  if (value === null) return 'noValue';
  if (typeof value === 'boolean' || toNumber(value) === undefined) return 'notNumeric';
  return !allowsNegative && toNumber(value) < 0 ? 'negative' : undefined;
}

/** Splits series into those that a bar or pie can draw, with their `amount`, and the rest, with a `reason`. */
export function partitionDrawable(seriesList, { allowsNegative }) {
  const drawable = [];
  const excluded = [];
  for (const series of seriesList) {
    const reason = getExclusionReason(series.tile, allowsNegative);
    if (reason) excluded.push({ ...series, reason });
    else drawable.push({ ...series, amount: toNumber(series.tile.value) });
  }
  return { drawable, excluded };
}
