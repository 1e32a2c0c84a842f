import { loadStore } from '../../store';
import { toggleFavourite } from '../../store/favourites';
import { NewerFormatError } from '../../store/persistence/sliceStorage';
import { flushState, selectHasSaveFailure } from '../../store/saveStatus';
import { selectActiveWorkspace } from '../../store/selectors';
import { renameWorkspace } from '../../store/workspaces';
import { createFakeServices } from '../fakes/services';
import { WORKSPACE_ID, buildDataPoint, buildPoi, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const RENAME_ACTION = renameWorkspace({ workspaceId: WORKSPACE_ID, name: 'Line B' });

async function createSavedStore(workspace = buildWorkspace()) {
  const services = createFakeServices();
  const store = await createTestStore({ services, workspace });
  await store.dispatch(flushState());
  return { services, store, files: services.files };
}

async function loadWorkspace(services) {
  return selectActiveWorkspace((await loadStore(services)).getState());
}

const listWorkspacePaths = (files) =>
  [...files.contents.keys()].filter((path) => path.startsWith('state/workspaces/'));

/** Lets `stepCount` file operations succeed. The next write is truncated, and all later ones fail. */
function interruptAfter(files, stepCount) {
  let remainingCount = stepCount;
  for (const name of ['writeFile', 'moveFile', 'deleteFile']) {
    const runOperation = files[name];
    files[name] = async (path, argument) => {
      remainingCount -= 1;
      if (remainingCount >= 0) return runOperation(path, argument);
      if (remainingCount === -1 && name === 'writeFile')
        await runOperation(path, argument.slice(0, 20));
      throw new Error('Interrupted');
    };
  }
}

test('3,000 POIs of 10 points survive a restart under the storage limits of Android', async () => {
  const pois = Array.from({ length: 3000 }, (_, index) =>
    buildPoi({
      codeValue: `P-${index}`,
      dataPoints: Array.from({ length: 10 }, () => buildDataPoint()),
    }),
  );
  const workspace = buildWorkspace({ pois });
  const { services } = await createSavedStore(workspace);
  expect(JSON.stringify(await loadWorkspace(services))).toBe(JSON.stringify(workspace));
});

test.each([
  [0, 'Line B'],
  [1, 'Line B'],
  [2, 'Line B'],
  [3, 'Line C'],
])('a save cut off after %i file operations leaves "%s"', async (stepCount, expectedName) => {
  const { services, store, files } = await createSavedStore();
  store.dispatch(RENAME_ACTION);
  await store.dispatch(flushState());
  interruptAfter(files, stepCount);
  store.dispatch(renameWorkspace({ workspaceId: WORKSPACE_ID, name: 'Line C' }));
  await store.dispatch(flushState());
  expect((await loadWorkspace(services)).name).toBe(expectedName);
});

test('a newest file that a power cut emptied gives the save before it', async () => {
  const { services, store, files } = await createSavedStore();
  store.dispatch(RENAME_ACTION);
  await store.dispatch(flushState());
  await files.writeFile(listWorkspacePaths(files).at(-1), '');
  expect((await loadWorkspace(services)).name).toBe('Line A');
});

test('a failed load writes nothing, and a retry finds the data', async () => {
  const { services, files } = await createSavedStore();
  jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  await expect(loadStore(services)).rejects.toThrow('I/O error');
  expect((await loadWorkspace(services)).name).toBe('Line A');
});

test('state of a newer format is refused', async () => {
  const services = createFakeServices();
  await services.files.writeFile(
    'state/workspaces/1.json',
    JSON.stringify({ _persist: { version: 2 } }),
  );
  await expect(loadStore(services)).rejects.toBeInstanceOf(NewerFormatError);
});

test('a failed save is reported until a retry succeeds', async () => {
  const { store, files } = await createSavedStore();
  const writeSpy = jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('Disk full'));
  store.dispatch(RENAME_ACTION);
  await store.dispatch(flushState());
  expect(selectHasSaveFailure(store.getState())).toBe(true);
  writeSpy.mockRestore();
  await store.dispatch(flushState());
  expect(selectHasSaveFailure(store.getState())).toBe(false);
});

test('neither starting nor starring rewrites the configuration', async () => {
  const { services, files } = await createSavedStore();
  const pathsBefore = listWorkspacePaths(files);
  const store = await loadStore(services);
  store.dispatch(toggleFavourite('poi'));
  await store.dispatch(flushState());
  expect(listWorkspacePaths(files)).toEqual(pathsBefore);
});
