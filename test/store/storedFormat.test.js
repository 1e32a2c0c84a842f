// test/fixtures/stored-v1.json is what format version 1 leaves on a phone. Never edit it: a later
// release must open it, through a migration if the format changes.
import { loadStore } from '../../store';
import { selectAllCaptures } from '../../store/captures';
import { selectFavouritePois } from '../../store/favourites';
import { loadGatewayKey } from '../../store/gatewayKeys';
import { selectIsConfigurator } from '../../store/role';
import { selectConnections, selectPois } from '../../store/selectors';
import { selectSettings } from '../../store/settings';
import { createFakeServices } from '../fakes/services';
import fixture from '../fixtures/stored-v1.json';

async function loadFixture() {
  const services = createFakeServices();
  const writers = {
    files: services.files.writeFile,
    keyValues: services.keyValueStorage.setItem,
    secrets: services.secrets.setSecret,
  };
  for (const [storageName, writeText] of Object.entries(writers)) {
    for (const [name, content] of Object.entries(fixture[storageName]))
      await writeText(name, JSON.stringify(content));
  }
  return loadStore(services);
}

describe('stored format 1 keeps', () => {
  test('a POI with its points, charts and resources', async () => {
    expect(selectPois((await loadFixture()).getState())).toMatchObject([
      {
        name: 'Filler 2',
        codeValue: 'FILLER-2',
        dataPoints: [
          { address: 'ns=2;s=Line1.Units', alarmLow: 0, alarmHigh: 2000, pollSeconds: 1 },
        ],
        charts: [{ kind: 'trend', windowMinutes: 5 }],
        resources: [{ kind: 'document', localPath: 'documents/manual.pdf' }],
      },
    ]);
  });

  test('a connection with its key', async () => {
    const store = await loadFixture();
    const [connection] = selectConnections(store.getState());
    expect(await store.dispatch(loadGatewayKey(connection))).toBe('not-a-real-key');
  });

  test('favourites', async () => {
    expect(selectFavouritePois((await loadFixture()).getState())).toMatchObject([
      { name: 'Filler 2' },
    ]);
  });

  test('captures', async () => {
    expect(selectAllCaptures((await loadFixture()).getState())).toMatchObject([
      { kind: 'snapshot', poiName: 'Filler 2', note: 'Valve 12 leaks' },
    ]);
  });

  test('the floor role', async () => {
    expect(selectIsConfigurator((await loadFixture()).getState())).toBe(false);
  });

  test('settings', async () => {
    expect(selectSettings((await loadFixture()).getState())).toMatchObject({
      theme: 'dark',
      isWifiOnly: true,
    });
  });
});
