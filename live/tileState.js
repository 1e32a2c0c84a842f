// Derives what a tile shows from its point's record. `moment` is
// `{ elapsedTime, wallTime, visibleSince, isOffline }`; `visibleSince` is undefined while hidden.
import { STALE_INTERVAL_COUNT } from '../constants/timing';
import { getAlarm } from '../utils/alarms';
import { formatReadingTime } from '../utils/formatTime';

const CURRENT_STATES = ['live', 'uncertain', 'uncertainStale', 'bad', 'notFound'];

/** Returns when `eventTime`, or else the start of polling, will be three poll intervals old. */
export function getExpiryTime(record, eventTime, moment) {
  return (
    (eventTime ?? moment.visibleSince ?? Infinity) +
    STALE_INTERVAL_COUNT * record.point.pollSeconds * 1000
  );
}

export function isUnanswered(record, moment) {
  return moment.elapsedTime >= getExpiryTime(record, record.answeredAt, moment);
}

export function isGoodReadingOverdue(record, moment) {
  return moment.elapsedTime >= getExpiryTime(record, record.goodAt, moment);
}

function getState(record, moment) {
  if (moment.isOffline) return 'offline';
  if (isUnanswered(record, moment)) return 'stale';
  if (record.error) return 'failed';
  if (record.answeredAt === undefined) return record.reading?.value == null ? 'waiting' : 'cached';

  const { quality, error } = record.reading;
  if (quality === 'bad') return error?.code === 'NOT_FOUND' ? 'notFound' : 'bad';
  if (quality === 'uncertain')
    return isGoodReadingOverdue(record, moment) ? 'uncertainStale' : 'uncertain';
  return 'live';
}

/**
 * `isCurrent` says that `value` and `alarm` come from an answer that is still fresh. Otherwise they
 * are the last known ones, received at `timeText`.
 */
export function getTile(record, moment) {
  const { point, reading } = record;
  const state = getState(record, moment);
  const isCurrent = CURRENT_STATES.includes(state);
  const value = reading?.value ?? null;
  return {
    state,
    isCurrent,
    value,
    quality: reading?.quality,
    alarm: getAlarm(point, value),
    timeText:
      isCurrent || value === null
        ? undefined
        : formatReadingTime(reading.receivedAt, moment.wallTime),
    reason: isCurrent ? reading.error?.message : undefined,
  };
}
