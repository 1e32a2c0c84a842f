// Turns the camera's stream of repeated callbacks into one event for the codes that came into view.
import { REPEAT_TIMEOUT_MS } from '../constants/scanning';

/**
 * Collects values for `batchWindowMs`, then calls `onScan(values)` if any of them is new. A value
 * is new again once it has been out of view for REPEAT_TIMEOUT_MS. `onNewValue(value)` is called
 * without waiting for the batch. The filter starts paused.
 */
export function createScanFilter({ clock, batchWindowMs, onNewValue, onScan }) {
  const lastSeenTimes = new Map();
  let batch;
  let isPaused = true;

  function deleteExpiredValues() {
    const now = clock.getMonotonicTime();
    for (const [value, time] of lastSeenTimes) {
      if (now - time >= REPEAT_TIMEOUT_MS) lastSeenTimes.delete(value);
    }
  }

  function flushBatch() {
    const { values, hasNewValue } = batch;
    batch = undefined;
    if (hasNewValue) onScan([...values]);
  }

  function addValue(value) {
    if (isPaused) return;
    deleteExpiredValues();
    batch ??= { values: new Set(), cancelTimer: clock.startTimer(flushBatch, batchWindowMs) };
    batch.values.add(value);
    if (!lastSeenTimes.has(value)) {
      batch.hasNewValue = true;
      onNewValue(value);
    }
    lastSeenTimes.set(value, clock.getMonotonicTime());
  }

  /** Time during which the camera delivered no frames must not count as time out of view. */
  function restartTimeouts() {
    for (const value of lastSeenTimes.keys()) lastSeenTimes.set(value, clock.getMonotonicTime());
  }

  function pause() {
    if (isPaused) return;
    isPaused = true;
    batch?.cancelTimer();
    batch = undefined;
    deleteExpiredValues();
  }

  function resume() {
    isPaused = false;
    restartTimeouts();
  }

  return { addValue, pause, resume, restartTimeouts, clearValues: () => lastSeenTimes.clear() };
}
