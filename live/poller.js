// Polls the points of one connection, with one request in flight at a time.
import { READ_TIMEOUT_MS } from '../constants/timing';
import { ReadError } from '../utils/ReadError';
import { startTimedRead } from '../utils/timedRead';
import { createReadSchedule } from './readSchedule';

const UNANSWERED_ERROR = { code: 'UNANSWERED' };

/**
 * Starts reading at once, and returns a function that stops.
 * `onResponse(results, latencyMs)` receives `{ point, item }` for each answered point and
 * `{ point, error }` for each unanswered one. `onFailure(error)` concerns every point.
 */
export function startPoller({ points, readItems, clock, onResponse, onFailure }) {
  const schedule = createReadSchedule(points, clock);
  const notFoundItems = new Map();
  // Cancels the one pending operation: a timer or a request.
  let cancelOperation;

  function readDueBatch() {
    const batch = schedule.takeDueBatch();
    const requestedAt = clock.getElapsedTime();
    if (batch.length === 0) {
      cancelOperation = clock.startTimer(readDueBatch, schedule.getNextDueTime() - requestedAt);
      return;
    }
    const items = batch.map((entry) => entry.item);
    cancelOperation = startTimedRead(
      (signal) => readItems(items, { signal }),
      clock,
      (outcome) => handleOutcome(batch, outcome, clock.getElapsedTime() - requestedAt),
    );
  }

  function handleOutcome(batch, { items, error }, latencyMs) {
    // Sleep halts the timeout timer, so a response may be much older than it seems.
    if (latencyMs > READ_TIMEOUT_MS) return handleFailure(new ReadError('SLOW'));
    if (error && error.code !== 'NOT_FOUND') return handleFailure(error);

    if (error) {
      schedule.markNotFound(batch);
      if (batch.length === 1)
        notFoundItems.set(batch[0], {
          value: null,
          quality: 'bad',
          error: { code: error.code, message: error.message },
        });
    }
    const results = error ? [] : matchItems(batch, items);
    // A missing address is probed rarely, and counts as answered while the gateway responds.
    const missingResults = schedule
      .listMissingEntries()
      .map((entry) => ({ point: entry.point, item: notFoundItems.get(entry) }));
    readDueBatch();
    onResponse([...results, ...missingResults], latencyMs);
  }

  function matchItems(batch, items) {
    const itemsById = new Map(items.map((item) => [item.id, item]));
    const random = clock.getRandom();
    return batch.map((entry) => {
      const item = itemsById.get(entry.item.id);
      if (item && item.error?.code !== 'TIMEOUT') {
        schedule.markAnswered(entry);
        return { point: entry.point, item };
      }
      schedule.markUnanswered(entry, random);
      return { point: entry.point, error: item?.error ?? UNANSWERED_ERROR };
    });
  }

  function handleFailure(error) {
    // Repeating a refused key cannot succeed, and the gateway slows clients that do.
    if (error.code !== 'AUTH') {
      schedule.markConnectionFailed();
      readDueBatch();
    }
    onFailure(error);
  }

  readDueBatch();
  return () => cancelOperation();
}
