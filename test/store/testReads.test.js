import { randomUUID } from 'node:crypto';
import { selectConnectionStatus } from '../../store/connectionStatus';
import { saveGatewayKey } from '../../store/gatewayKeys';
import { readOnce, testAddress, testConnection } from '../../store/testReads';
import { createFakeGateway } from '../fakes/readItems';
import { createFakeServices } from '../fakes/services';
import { buildConnection, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const connection = buildConnection();
const storedKey = randomUUID();
let gateway;
let store;

const getStatus = () => selectConnectionStatus(store.getState(), connection);

beforeEach(async () => {
  gateway = createFakeGateway({
    Units: 1482,
    Broken: { value: null, quality: 'bad' },
    Removed: { value: null, quality: 'bad', error: { code: 'NOT_FOUND', message: 'No node' } },
    Unanswered: { id: 'other-id', value: 1 },
  });
  store = await createTestStore({
    services: createFakeServices({ readItems: gateway.readItems }),
    workspace: buildWorkspace(),
    actions: [saveGatewayKey(connection, storedKey)],
  });
});

afterEach(() => jest.useRealTimers());

test('a connection test sends the stored key and no items', async () => {
  await store.dispatch(testConnection(connection));
  expect(gateway.requests).toMatchObject([{ connection: { key: storedKey }, items: [] }]);
});

test('testing an edited host does not send it the stored key', async () => {
  await store.dispatch(readOnce({ ...connection, baseUrl: 'http://localhost:8420/sources/a' }));
  expect(gateway.requests[0].connection.key).toBeUndefined();
});

test('a refused key marks the connection failed, with the message of the gateway', async () => {
  gateway.errorCode = 'AUTH';
  await store.dispatch(testConnection(connection));
  expect(getStatus()).toMatchObject({
    status: 'failed',
    message: expect.stringContaining('Fake AUTH message'),
  });
});

test('a silent gateway times out after 5 s', async () => {
  jest.useFakeTimers();
  gateway.delayMs = 60_000;
  const result = store.dispatch(readOnce(connection));
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toMatchObject({ status: 'failed', code: 'SLOW' });
});

test('a test read gives the current value', async () => {
  const { reading } = await store.dispatch(testAddress(connection, 'Units'));
  expect(reading).toMatchObject({ value: 1482, quality: 'good' });
});

test.each([
  ['Broken', 'bad quality'],
  ['Removed', 'No node'],
  ['Unanswered', 'left values out'],
  ['Mistyped', 'Unknown address Mistyped'],
])('a test read of %s reports "%s" and no value', async (address, text) => {
  const result = await store.dispatch(testAddress(connection, address));
  expect(result).toEqual({ message: expect.stringContaining(text) });
});

test('an unknown address does not mark the connection failed', async () => {
  await store.dispatch(testAddress(connection, 'Mistyped'));
  expect(getStatus().status).toBe('unknown');
});
