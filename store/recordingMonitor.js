// Decides when a running recording must stop.
import {
  MAX_RECORDING_BYTES_PER_SEC,
  MAX_RECORDING_SEC,
  RESERVED_FREE_BYTES,
} from '../constants/recording';

const TICK_MS = 1000;

// Finishing a recording copies its file, so the free space must stay above the file's size.
function getRequiredFreeBytes(elapsedSec) {
  return elapsedSec * MAX_RECORDING_BYTES_PER_SEC + RESERVED_FREE_BYTES;
}

/**
 * Resolves with 'requested' (`signal` aborted), 'interrupted' (the system ended `session`),
 * 'background', 'timeLimit' or 'lowStorage'. Until then it calls `onTick(elapsedSec)` every second.
 * Call it only after consent, because a system dialog also takes the app out of the foreground.
 */
export function waitForStopReason({ appState, clock, files }, { session, signal, onTick }) {
  if (signal.aborted) return Promise.resolve('requested');
  if (appState.getState() === 'background') return Promise.resolve('background');

  return new Promise((resolve) => {
    const startTime = clock.getMonotonicTime();
    let cancelTimer = clock.startTimer(handleTick, TICK_MS);
    // iOS may not finish the file once in the background, so 'inactive' already stops.
    const unsubscribe = appState.subscribe(
      (state) => state !== 'active' && stopMonitoring('background'),
    );
    signal.addEventListener('abort', () => stopMonitoring('requested'));
    session.ended.then(() => stopMonitoring('interrupted'));

    function stopMonitoring(stopReason) {
      cancelTimer();
      unsubscribe();
      resolve(stopReason);
    }

    async function handleTick() {
      const elapsedMs = clock.getMonotonicTime() - startTime;
      const elapsedSec = Math.round(elapsedMs / TICK_MS);
      cancelTimer = clock.startTimer(handleTick, (elapsedSec + 1) * TICK_MS - elapsedMs);
      onTick(elapsedSec);
      if (elapsedSec >= MAX_RECORDING_SEC) return stopMonitoring('timeLimit');
      // Storage that cannot be measured counts as full.
      const freeBytes = await files.getFreeBytes().catch(() => 0);
      if (freeBytes < getRequiredFreeBytes(elapsedSec)) stopMonitoring('lowStorage');
    }
  });
}
