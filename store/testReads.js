// One-off reads behind "Test" and "Test read".
import { READ_TIMEOUT_MS } from '../constants/timing';
import { ReadError } from '../utils/ReadError';
import { assertCanEdit } from './access';
import { resolveDraftKey } from './connections';
import { setConnectionStatus } from './connectionStatus';

async function readWithTimeout({ readItems, clock }, connection, items) {
  const controller = new AbortController();
  let cancelTimer;
  const timeout = new Promise((resolve, reject) => {
    cancelTimer = clock.startTimer(() => {
      reject(new ReadError('SLOW'));
      controller.abort();
    }, READ_TIMEOUT_MS);
  });
  const request = readItems(connection, items, { signal: controller.signal });
  return Promise.race([request, timeout]).finally(cancelTimer);
}

/**
 * Reads `items` through a connection that need not be saved. An empty list tests the key and the
 * source. Resolves with `{ status: 'ok', readings }` or `{ status: 'failed', code, message }`.
 */
export function readOnce(draft, items = []) {
  return async (dispatch, getState, services) => {
    assertCanEdit(getState());
    try {
      const key = await dispatch(resolveDraftKey(draft));
      return { status: 'ok', readings: await readWithTimeout(services, { ...draft, key }, items) };
    } catch (error) {
      const message = error instanceof ReadError ? error.message || error.code : error.message;
      return { status: 'failed', code: error.code, message };
    }
  };
}

/** Tests a saved connection and records its status. */
export function testConnection(connection) {
  return async (dispatch) => {
    const { status, message } = await dispatch(readOnce(connection));
    dispatch(setConnectionStatus(connection, status, message));
  };
}
