import { readFileSync } from 'node:fs';
import { MAX_FILE_BYTES } from '../../constants/workspaceFile';
import { AccessError } from '../../store/access';
import { loadGatewayKey, saveGatewayKey } from '../../store/gatewayKeys';
import { setRole } from '../../store/role';
import { flushState } from '../../store/saveStatus';
import { selectActiveWorkspace, selectConnections, selectWorkspaces } from '../../store/selectors';
import { exportWorkspace } from '../../store/workspaceExport';
import { importWorkspace, readWorkspaceFile } from '../../store/workspaceImport';
import { planImport } from '../../utils/workspaceFile/importPlan';
import { parseWorkspaceFile } from '../../utils/workspaceFile/parseFile';
import { createFakeServices } from '../fakes/services';
import {
  CONNECTION_ID,
  buildConnection,
  buildId,
  buildPoi,
  buildWorkspace,
} from '../support/builders';
import { createTestStore } from '../support/store';
import { buildFileBytes } from '../support/workspaceFile';

const FILE_URI = 'content://downloads/1';
const FIRST_RELEASE_EXPORT = readFileSync('test/fixtures/export-v1.vds');
const manual = {
  id: buildId(),
  kind: 'document',
  label: 'Manual',
  value: 'manual.pdf',
  localPath: 'documents/1.pdf',
};
const workspace = buildWorkspace({
  pois: [buildPoi({ codeValue: 'BOILER', resources: [manual] })],
});
const gatewayKey = `key-${Math.random()}`;

let services;
beforeEach(() => {
  services = createFakeServices();
});

function createConfiguredStore(...actions) {
  services.files.contents.set(manual.localPath, Buffer.from('%PDF'));
  return createTestStore({
    services,
    workspace,
    actions: [saveGatewayKey(buildConnection(), gatewayKey), ...actions, flushState()],
  });
}

function readFile(store, bytes) {
  services.files.contents.set(FILE_URI, bytes);
  return store.dispatch(readWorkspaceFile(FILE_URI));
}

async function replaceWorkspace(store, bytes) {
  const plan = planImport(selectActiveWorkspace(store.getState()), await readFile(store, bytes));
  return store.dispatch(importWorkspace(plan.replaced));
}

async function exportText(store) {
  await store.dispatch(exportWorkspace());
  return services.files.readText(services.shareFile.mock.lastCall[0]);
}

const loadKey = (store) => store.dispatch(loadGatewayKey(selectConnections(store.getState())[0]));

describe('import', () => {
  test('an imported workspace survives a restart', async () => {
    const store = await createTestStore({ services });
    await store.dispatch(importWorkspace(await readFile(store, buildFileBytes())));
    const restartedStore = await createTestStore({ services });
    expect(selectWorkspaces(restartedStore.getState())).toMatchObject([
      { name: 'Line A', pois: [{ name: 'Filler 2' }] },
    ]);
  });

  test('a file over the size limit is refused without being read', async () => {
    const readUriBytes = jest.spyOn(services.files, 'readUriBytes');
    const store = await createTestStore({ services });
    await expect(readFile(store, Buffer.alloc(MAX_FILE_BYTES + 1))).rejects.toThrow(
      'larger than 20 MB',
    );
    expect(readUriBytes).not.toHaveBeenCalled();
  });

  test('a file with the id of the demo is refused', async () => {
    services.demo = { workspace: buildWorkspace({ isDemo: true }) };
    const store = await createTestStore({ services });
    await expect(readFile(store, buildFileBytes())).rejects.toMatchObject({ path: 'workspace.id' });
  });

  test('the floor role cannot import', async () => {
    const store = await createConfiguredStore(setRole('floor'));
    await expect(replaceWorkspace(store, buildFileBytes())).rejects.toThrow(AccessError);
  });

  test('a failed save leaves the workspace and its documents as they were', async () => {
    const store = await createConfiguredStore();
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('No space left'));
    expect(await replaceWorkspace(store, buildFileBytes())).toBe(false);
    expect(selectWorkspaces(store.getState())).toEqual([workspace]);
    expect(await services.files.hasFile(manual.localPath)).toBe(true);
  });

  test('a failed save of a new workspace leaves none', async () => {
    const store = await createTestStore({ services });
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('No space left'));
    await store.dispatch(importWorkspace(await readFile(store, buildFileBytes())));
    expect(selectWorkspaces(store.getState())).toEqual([]);
  });

  test('a key stays with a connection whose address is unchanged', async () => {
    const store = await createConfiguredStore();
    await replaceWorkspace(store, buildFileBytes());
    expect(await loadKey(store)).toBe(gatewayKey);
  });

  test('a key does not follow its connection to another host', async () => {
    const store = await createConfiguredStore();
    const movedConnection = buildConnection({ id: CONNECTION_ID, baseUrl: 'http://other.invalid' });
    await replaceWorkspace(
      store,
      buildFileBytes((content) =>
        Object.assign(content, { connections: [movedConnection], pois: [] }),
      ),
    );
    expect(await loadKey(store)).toBeUndefined();
  });
});

describe('export', () => {
  test('the file holds no key and no path of this phone', async () => {
    const text = await exportText(await createConfiguredStore());
    expect(text).toContain('manual.pdf');
    expect(text).not.toMatch(new RegExp(`${gatewayKey}|secretRef|${manual.localPath}`));
  });

  test('an export of the first release imports, and exports again without loss', async () => {
    const store = await createTestStore({ services });
    await store.dispatch(importWorkspace(await readFile(store, FIRST_RELEASE_EXPORT)));
    expect(JSON.parse(await exportText(store))).toEqual(JSON.parse(FIRST_RELEASE_EXPORT));
  });

  test('a hand-written file gives the ids that the first release derived from it', () => {
    expect(parseWorkspaceFile(buildFileBytes()).pois[0]).toEqual(
      JSON.parse(FIRST_RELEASE_EXPORT).pois[0],
    );
  });
});
