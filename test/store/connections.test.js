import { randomUUID } from 'node:crypto';
import { AccessError } from '../../store/access';
import { deleteConnection, saveConnection } from '../../store/connections';
import { selectConnectionStatus, setConnectionStatus } from '../../store/connectionStatus';
import { loadGatewayKey, saveGatewayKey } from '../../store/gatewayKeys';
import { setRole } from '../../store/role';
import { selectConnections } from '../../store/selectors';
import { createFakeServices } from '../fakes/services';
import { buildConnection, buildDataPoint, buildPoi, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const connection = buildConnection();
const storedKey = randomUUID();
const OTHER_HOST_URL = 'http://localhost:8420/sources/line-a';

async function createStoreWithKey(pois = []) {
  const services = createFakeServices();
  const actions = [saveGatewayKey(connection, storedKey)];
  const store = await createTestStore({ services, workspace: buildWorkspace({ pois }), actions });
  return { ...store, services };
}

test('a saved key is not in the Redux state', async () => {
  const { dispatch, getState } = await createStoreWithKey();
  const key = randomUUID();
  await dispatch(saveConnection({ ...connection, key }));
  expect(await dispatch(loadGatewayKey(connection))).toBe(key);
  expect(JSON.stringify(getState())).not.toContain(key);
});

test('the stored key is kept when only the path of the base URL changes', async () => {
  const { dispatch } = await createStoreWithKey();
  const saved = await dispatch(
    saveConnection({ ...connection, baseUrl: `${connection.baseUrl}2` }),
  );
  expect(await dispatch(loadGatewayKey(saved))).toBe(storedKey);
});

test.each([
  { baseUrl: OTHER_HOST_URL },
  { baseUrl: 'http://127.0.0.1:8421/sources/line-a' },
  { isKeyRemoved: true },
])('saving with %j deletes the stored key', async (changes) => {
  const { dispatch, services } = await createStoreWithKey();
  await dispatch(saveConnection({ ...connection, ...changes }));
  expect(services.secrets.values.has(connection.secretRef)).toBe(false);
});

test('a key is not loaded for a host that it was not entered for', async () => {
  const { dispatch } = await createStoreWithKey();
  expect(
    await dispatch(loadGatewayKey({ ...connection, baseUrl: OTHER_HOST_URL })),
  ).toBeUndefined();
});

test('a failure of the secure store leaves the connection unchanged', async () => {
  const { dispatch, getState, services } = await createStoreWithKey();
  services.secrets.setSecret = () => Promise.reject(new Error('Keychain locked'));
  const draft = { ...connection, name: 'Renamed', key: randomUUID() };
  await expect(dispatch(saveConnection(draft))).rejects.toThrow('Keychain locked');
  expect(selectConnections(getState())).toEqual([connection]);
});

test('a new key resets the status', async () => {
  const { dispatch, getState } = await createStoreWithKey();
  dispatch(setConnectionStatus(connection, 'ok'));
  await dispatch(saveConnection({ ...connection, key: randomUUID() }));
  expect(selectConnectionStatus(getState(), connection).status).toBe('unknown');
});

test('a connection in use cannot be deleted', async () => {
  const { dispatch } = await createStoreWithKey([buildPoi({ dataPoints: [buildDataPoint()] })]);
  expect(() => dispatch(deleteConnection(connection.id))).toThrow('This connection is in use');
});

test('the floor role cannot replace a key', async () => {
  const { dispatch } = await createStoreWithKey();
  dispatch(setRole('floor'));
  const draft = { ...connection, key: randomUUID() };
  await expect(dispatch(saveConnection(draft))).rejects.toThrow(AccessError);
  expect(await dispatch(loadGatewayKey(connection))).toBe(storedKey);
});
