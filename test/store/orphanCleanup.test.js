import { saveGatewayKey } from '../../store/gatewayKeys';
import { removePoi, removeWorkspace } from '../../store/workspaces';
import { createFakeServices } from '../fakes/services';
import { WORKSPACE_ID, buildConnection, buildPoi, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const DOCUMENT_PATH = 'documents/manual.pdf';

async function createStoreWithDocument(poiCount) {
  const services = createFakeServices();
  const resources = [{ id: 'manual', kind: 'document', localPath: DOCUMENT_PATH }];
  const pois = Array.from({ length: poiCount }, () => buildPoi({ resources }));
  await services.files.writeFile(DOCUMENT_PATH, '%PDF');
  const store = await createTestStore({ services, workspace: buildWorkspace({ pois }) });

  async function dispatchAndSettle(action) {
    await store.dispatch(action);
    await new Promise((resolve) => setTimeout(resolve));
  }
  const removeFirstPoi = () =>
    dispatchAndSettle(removePoi({ workspaceId: WORKSPACE_ID, poiId: pois[0].id }));
  return { ...services, dispatchAndSettle, removeFirstPoi };
}

test('deleting a POI deletes its document', async () => {
  const { files, removeFirstPoi } = await createStoreWithDocument(1);
  await removeFirstPoi();
  expect(await files.hasFile(DOCUMENT_PATH)).toBe(false);
});

test('a document stays while another POI refers to it', async () => {
  const { files, removeFirstPoi } = await createStoreWithDocument(2);
  await removeFirstPoi();
  expect(await files.hasFile(DOCUMENT_PATH)).toBe(true);
});

test('a document stays when the deletion of its POI could not be saved', async () => {
  const { files, removeFirstPoi } = await createStoreWithDocument(1);
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('Disk full'));
  await removeFirstPoi();
  expect(await files.hasFile(DOCUMENT_PATH)).toBe(true);
});

test('deleting a workspace deletes its gateway keys', async () => {
  const { secrets, dispatchAndSettle } = await createStoreWithDocument(1);
  await dispatchAndSettle(saveGatewayKey(buildConnection(), 'key'));
  await dispatchAndSettle(removeWorkspace({ workspaceId: WORKSPACE_ID }));
  expect(secrets.values.size).toBe(0);
});
