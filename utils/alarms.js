// Compares a reading's value with the alarm limits of its data point.
const NUMERIC_TEXT = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const INTEGER_TEXT = /^-?\d+$/;

/** Returns a number, numeric text or boolean (1 or 0) as a finite number, otherwise undefined. */
export function toNumber(value) {
  if (value == null || (typeof value === 'string' && !NUMERIC_TEXT.test(value))) return undefined;
  const number = Number(value);
  return Number.isFinite(number) ? number : undefined;
}

/** Returns 'high', 'low' or undefined. A value equal to a limit is not in alarm. */
export function getAlarm({ alarmLow, alarmHigh }, value) {
  const number = toNumber(value);
  if (number === undefined) return undefined;
  // Number() rounds integers past 2^53, which could move them across a limit.
  const exact = typeof value === 'string' && INTEGER_TEXT.test(value) ? BigInt(value) : number;
  if (alarmHigh != null && exact > alarmHigh) return 'high';
  if (alarmLow != null && exact < alarmLow) return 'low';
  return undefined;
}

/**
 * Returns where `number` stands: 0 at alarmLow and 1 at alarmHigh. With one limit, that limit's
 * magnitude sets the scale, and the open end is never passed.
 */
export function getLimitPosition({ alarmLow, alarmHigh }, number) {
  if (alarmLow == null) return Math.max(0, 1 + (number - alarmHigh) / (Math.abs(alarmHigh) || 1));
  if (alarmHigh == null) return Math.min(1, (number - alarmLow) / (3 * Math.abs(alarmLow) || 1));
  return (number - alarmLow) / (alarmHigh - alarmLow);
}
