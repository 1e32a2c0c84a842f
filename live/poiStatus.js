// Derives the header of POI Detail from its records. See tileState.js for `moment`.
import { formatReadingTime } from '../utils/formatTime';
import { isGoodReadingOverdue, isUnanswered } from './tileState';

const UNTROUBLED_STATES = ['live', 'waiting', 'cached'];

function getBadge(records, moment) {
  if (records.length === 0) return undefined;
  if (moment.isOffline) return 'offline';
  if (records.some((record) => isUnanswered(record, moment))) return 'stale';
  if (
    records.some((record) => record.goodAt !== undefined && !isGoodReadingOverdue(record, moment))
  )
    return 'live';
  const isAwaitingAnswer = records.some(
    (record) => record.answeredAt === undefined && !record.error,
  );
  return isAwaitingAnswer ? 'connecting' : 'stale';
}

// Elapsed time orders readings correctly across a clock change; cached ones have only wall time.
function selectNewer(first, second) {
  const difference =
    (first.answeredAt ?? -1) - (second.answeredAt ?? -1) ||
    first.reading.receivedAt - second.reading.receivedAt;
  return difference >= 0 ? first : second;
}

function getUpdateTimeText(records, moment) {
  const recordsWithValue = records.filter((record) => record.reading?.value != null);
  if (recordsWithValue.length === 0) return undefined;
  return formatReadingTime(
    recordsWithValue.reduce(selectNewer).reading.receivedAt,
    moment.wallTime,
  );
}

export function getPoiStatus(records, tiles, moment) {
  return {
    badge: getBadge(records, moment),
    updateTimeText: getUpdateTimeText(records, moment),
    liveCount: tiles.filter((tile) => tile.state === 'live').length,
    pointCount: tiles.length,
    alarmCount: tiles.filter((tile) => tile.isCurrent && tile.alarm).length,
    troubleCount: tiles.filter((tile) => !UNTROUBLED_STATES.includes(tile.state)).length,
  };
}
