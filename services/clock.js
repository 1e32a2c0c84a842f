// Time, timers and jitter for the live-data engine.
export const clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getRandom: () => Math.random(),
  /** Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
