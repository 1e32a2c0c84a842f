// What is known about one data point. `receivedAt` is wall time; the other times are elapsed time.
import { ALARM_REARM_MS } from '../constants/timing';
import { getAlarm, toNumber } from '../utils/alarms';
import { appendSample } from './trendSamples';

/** `windowMs` is the longest window of the trends that plot `point`, or 0. */
export function createPointRecord(point, connection, windowMs) {
  return {
    point,
    connection,
    windowMs,
    // Cached data is used only while the point still reads from the same source.
    source: [connection.id, connection.baseUrl, point.address].join('\n'),
    reading: undefined,
    samples: [],
    isAlarmArmed: true,
    withinLimitsSince: undefined,
    // The fields below describe only the time since the screen became visible.
    answeredAt: undefined,
    goodAt: undefined,
    error: undefined,
  };
}

/** Makes the reading a last known one: nothing proves that it still holds. */
export function resetFreshness(record) {
  record.answeredAt = undefined;
  record.goodAt = undefined;
  record.error = undefined;
}

function addSample(record, sample) {
  const { windowMs, point } = record;
  if (windowMs > 0)
    record.samples = appendSample(record.samples, sample, {
      windowMs,
      pollSeconds: point.pollSeconds,
    });
}

export function applyItem(
  record,
  { value, quality, sourceTime, error },
  { elapsedTime, wallTime },
) {
  const number = toNumber(value);
  if (number !== undefined) {
    const isAfterGap = record.reading !== undefined && toNumber(record.reading.value) === undefined;
    addSample(record, { t: wallTime, v: number, isAfterGap });
  }
  const isBoolean = value === null ? record.reading?.isBoolean : typeof value === 'boolean';
  record.reading = { value, quality, sourceTime, error, isBoolean, receivedAt: wallTime };
  record.answeredAt = elapsedTime;
  record.error = undefined;
  if (quality === 'good') record.goodAt = elapsedTime;
}

/** Returns whether the newest reading enters alarm. A value that hovers at its limit enters once. */
export function detectAlarmEntry(record) {
  const { point, reading, answeredAt } = record;
  if (reading.value === null) return false;
  if (answeredAt - record.withinLimitsSince >= ALARM_REARM_MS) record.isAlarmArmed = true;
  if (!getAlarm(point, reading.value)) {
    record.withinLimitsSince ??= answeredAt;
    return false;
  }
  const isEntry = record.isAlarmArmed;
  record.isAlarmArmed = false;
  record.withinLimitsSince = undefined;
  return isEntry;
}

export function serializeRecord({ source, reading, samples }) {
  return {
    source,
    reading,
    samples: samples.map(({ t, v, isAfterGap }) => [t, v, Number(isAfterGap)]),
  };
}

/** Puts cached data behind whatever has been read meanwhile. */
export function restoreRecord(record, cached) {
  if (cached?.source !== record.source) return;
  const newSamples = record.samples;
  record.reading ??= cached.reading;
  if (record.windowMs === 0) return;
  record.samples = cached.samples.map(([t, v, gapFlag]) => ({ t, v, isAfterGap: gapFlag === 1 }));
  for (const sample of newSamples) addSample(record, sample);
}
