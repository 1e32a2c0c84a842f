// Decides which points of one connection to read next, and when.
import { MAX_ITEMS_PER_REQUEST, MISSING_PROBE_SPACING_MS } from '../constants/timing';
import { getRetryDelay } from './retryDelay';

// A timer may fire slightly early; its points are still due.
const TIMER_TOLERANCE_MS = 5;

/**
 * A batch is a list of entries, each with its `point` and request `item`. A gateway may fail a
 * whole request for one unknown address. That batch is then bisected until the address is alone,
 * and the address is probed apart from the others until it reads again.
 */
export function createReadSchedule(points, clock) {
  const entries = points.map((point, index) => ({
    point,
    // Short ids keep the traffic low.
    item: { id: String(index), address: point.address },
    pollMs: point.pollSeconds * 1000,
    dueAt: -Infinity,
    failingSince: undefined,
    // 'regular', 'suspect' while being bisected, or 'missing'.
    group: 'regular',
  }));
  const startedAt = clock.getElapsedTime();
  let suspectBatches = [];
  let nextProbeAt = -Infinity;
  let wasLastBatchRegular = false;

  const listGroup = (group) => entries.filter((entry) => entry.group === group);
  const sortByDueTime = (list) => list.sort((first, second) => first.dueAt - second.dueAt || 0);
  const getEarliestDueTime = (list) =>
    list.reduce((time, entry) => Math.min(time, entry.dueAt), Infinity);

  // Due times are multiples of the interval, so they do not drift and intervals share batches.
  function getNextPollTime(entry, now) {
    return startedAt + (Math.floor((now - startedAt) / entry.pollMs) + 1) * entry.pollMs;
  }

  function getRetryTime(entry, now, random) {
    entry.failingSince ??= now;
    return (
      now + getRetryDelay({ failingForMs: now - entry.failingSince, pollMs: entry.pollMs, random })
    );
  }

  function takeIsolationBatch(now) {
    if (suspectBatches.length > 0) return suspectBatches.shift();
    const [entry] = sortByDueTime(listGroup('missing'));
    return entry?.dueAt <= now && nextProbeAt <= now ? [entry] : undefined;
  }

  return {
    /** Returns the batch to read now, which is empty when nothing is due. */
    takeDueBatch() {
      const now = clock.getElapsedTime() + TIMER_TOLERANCE_MS;
      const dueEntries = sortByDueTime(listGroup('regular').filter((entry) => entry.dueAt <= now));
      // Regular and isolation batches alternate, so that neither starves the other.
      const isolationBatch =
        wasLastBatchRegular || dueEntries.length === 0 ? takeIsolationBatch(now) : undefined;
      const batch = isolationBatch ?? dueEntries.slice(0, MAX_ITEMS_PER_REQUEST);
      wasLastBatchRegular = !isolationBatch && batch.length > 0;
      for (const entry of batch) entry.dueAt = getNextPollTime(entry, now);
      return batch;
    },

    getNextDueTime() {
      const probeTime = Math.max(nextProbeAt, getEarliestDueTime(listGroup('missing')));
      return Math.min(probeTime, getEarliestDueTime(listGroup('regular')));
    },

    listMissingEntries: () => listGroup('missing'),

    markAnswered(entry) {
      entry.group = 'regular';
      entry.failingSince = undefined;
    },

    markUnanswered(entry, random) {
      entry.group = 'regular';
      const retryTime = getRetryTime(entry, clock.getElapsedTime(), random);
      // A retry just before the next poll would only add a request.
      if (entry.dueAt - retryTime > entry.pollMs / 4) entry.dueAt = retryTime;
    },

    markNotFound(batch) {
      if (batch.length === 1) {
        const now = clock.getElapsedTime();
        batch[0].group = 'missing';
        batch[0].dueAt = getRetryTime(batch[0], now, clock.getRandom());
        nextProbeAt = now + MISSING_PROBE_SPACING_MS;
        return;
      }
      for (const entry of batch) entry.group = 'suspect';
      const middleIndex = Math.ceil(batch.length / 2);
      suspectBatches.push(batch.slice(0, middleIndex), batch.slice(middleIndex));
    },

    /** Every point is read at the retry, since the failure greyed them all. */
    markConnectionFailed() {
      const now = clock.getElapsedTime();
      const random = clock.getRandom();
      const retryTime = entries.reduce(
        (time, entry) => Math.min(time, getRetryTime(entry, now, random)),
        Infinity,
      );
      suspectBatches = [];
      wasLastBatchRegular = false;
      for (const entry of entries) {
        entry.dueAt = retryTime;
        if (entry.group === 'suspect') entry.group = 'regular';
      }
    },
  };
}
