// One-off reads behind "Test" and "Test read".
import { t } from '../locales';
import { describeReadError } from '../utils/readProblems';
import { startTimedRead } from '../utils/timedRead';
import { assertCanEdit } from './access';
import { resolveDraftKey } from './connections';
import { setConnectionStatus } from './connectionStatus';

const TEST_ITEM_ID = 'test-read';

/**
 * Reads `items` through a connection that need not be saved. An empty list tests the key and the
 * source. Resolves with `{ status: 'ok', readings }` or `{ status: 'failed', code, message }`.
 */
export function readOnce(draft, items = []) {
  return async (dispatch, getState, { clock, readItems }) => {
    assertCanEdit(getState());
    // A key that the secure store cannot read is left out, and the gateway then answers AUTH.
    const key = await dispatch(resolveDraftKey(draft)).catch(() => undefined);
    const { error, items: readings } = await new Promise((resolve) => {
      startTimedRead((signal) => readItems({ ...draft, key }, items, { signal }), clock, resolve);
    });
    if (error) return { status: 'failed', code: error.code, message: describeReadError(error) };
    return { status: 'ok', readings };
  };
}

/** Tests a saved connection and records its status. */
export function testConnection(connection) {
  return async (dispatch) => {
    const { status, message } = await dispatch(readOnce(connection));
    dispatch(setConnectionStatus(connection, status, message));
  };
}

/** Reads `address` once. Resolves with `{ reading }` if it has a value, and else `{ message }`. */
export function testAddress(connection, address) {
  return async (dispatch) => {
    const items = [{ id: TEST_ITEM_ID, address }];
    const { status, code, message, readings } = await dispatch(readOnce(connection, items));
    // A gateway may fail the whole request for an unknown address, though the connection works.
    if (code !== 'NOT_FOUND') dispatch(setConnectionStatus(connection, status, message));
    if (status === 'failed') return { message };

    const reading = readings.find(({ id }) => id === TEST_ITEM_ID);
    if (!reading) return { message: describeReadError({ code: 'UNANSWERED' }) };
    if (reading.error) return { message: describeReadError(reading.error) };
    if (reading.quality === 'bad') return { message: t('pointEditor.readings.bad') };
    return { reading: { ...reading, receivedAt: Date.now() } };
  };
}
