// Measures ages in a way that neither sleep nor a clock change can shorten.
const JUMP_THRESHOLD_MS = 100;

/**
 * Adds `getElapsedTime()` to `clock`. The monotonic time can pause during sleep and the wall time
 * can be set back, so elapsed time is monotonic time plus every forward jump of the wall time.
 */
export function createElapsedClock(clock) {
  let previousOffset = clock.getWallTime() - clock.getMonotonicTime();
  let jumpTotalMs = 0;

  function getElapsedTime() {
    const monotonicTime = clock.getMonotonicTime();
    const offset = clock.getWallTime() - monotonicTime;
    if (offset - previousOffset > JUMP_THRESHOLD_MS) jumpTotalMs += offset - previousOffset;
    previousOffset = offset;
    return monotonicTime + jumpTotalMs;
  }

  return { ...clock, getElapsedTime };
}
