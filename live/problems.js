// Says which link is broken. A channel is a `connection` with its `records` and last `latencyMs`.
import { STALE_INTERVAL_COUNT } from '../constants/timing';
import { isUnanswered } from './tileState';

function findError({ records, latencyMs }, moment) {
  const failedRecord = records.find((record) => record.error);
  if (failedRecord) return failedRecord.error;

  // Judging by the last latency too keeps the message steady between slow responses.
  const isSlow = (record) =>
    isUnanswered(record, moment) ||
    latencyMs >= STALE_INTERVAL_COUNT * record.point.pollSeconds * 1000;
  if (records.some(isSlow)) return { code: 'SLOW' };

  // When every address is unknown, the base URL probably names the wrong source.
  const isNotFound = (record) =>
    record.answeredAt !== undefined && record.reading.error?.code === 'NOT_FOUND';
  return records.every(isNotFound) ? records[0].reading.error : undefined;
}

/** Returns `[{ connection, code, message }]`. OFFLINE concerns the phone and has no `connection`. */
export function listProblems(channels, moment) {
  if (channels.length > 0 && moment.isOffline) return [{ code: 'OFFLINE' }];
  return channels.flatMap((channel) => {
    const error = findError(channel, moment);
    return error
      ? [{ connection: channel.connection, code: error.code, message: error.message }]
      : [];
  });
}
