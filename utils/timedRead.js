// One `readItems` request with the app's own timeout.
import { READ_TIMEOUT_MS } from '../constants/timing';
import { ReadError } from './ReadError';

/**
 * Calls `read(signal)`, then `onSettled({ items })` or `onSettled({ error })` with a ReadError,
 * exactly once. Returns a function that aborts the request, after which `onSettled` is not called.
 */
export function startTimedRead(read, clock, onSettled) {
  const controller = new AbortController();
  let isPending = true;

  const cancelTimer = clock.startTimer(() => {
    abortRead();
    onSettled({ error: new ReadError('SLOW') });
  }, READ_TIMEOUT_MS);

  function abortRead() {
    isPending = false;
    cancelTimer();
    controller.abort();
  }

  function settleRead(outcome) {
    if (!isPending) return;
    isPending = false;
    cancelTimer();
    onSettled(outcome);
  }

  read(controller.signal).then(
    (items) => settleRead({ items }),
    (error) =>
      settleRead({
        error: error instanceof ReadError ? error : new ReadError('UNREACHABLE', error.message),
      }),
  );
  return abortRead;
}
