import {
  deleteCapture,
  getCompressedPath,
  saveSnapshot,
  shareCaptureFile,
} from '../../store/captureFiles';
import { selectVisibleCaptures } from '../../store/captures';
import { updateSettings } from '../../store/settings';
import { putWorkspace, removeWorkspace } from '../../store/workspaces';
import { createFakeRecordingServices } from '../fakes/recording';
import { WORKSPACE_ID, buildId, buildPoi, buildWorkspace } from '../support/builders';
import { buildCapture, listCapturePaths, storeCapture } from '../support/captures';
import { createTestStore } from '../support/store';

let services;
let store;
let capture;

const getVisibleTitles = () => selectVisibleCaptures(store.getState()).map(({ title }) => title);

beforeEach(async () => {
  services = createFakeRecordingServices({
    demo: { workspace: buildWorkspace({ id: buildId(), isDemo: true }) },
  });
  const actions = [storeCapture(buildCapture())];
  store = await createTestStore({ services, workspace: buildWorkspace(), actions });
  [capture] = selectVisibleCaptures(store.getState());
});

test('captures are listed newest first', async () => {
  await store.dispatch(
    storeCapture(buildCapture({ title: 'Newer', createdAt: '2027-02-01T00:00:00.000Z' })),
  );
  expect(getVisibleTitles()).toEqual(['Newer', 'Leaking valve']);
});

test('the demo and real workspaces list only their own captures', async () => {
  store.dispatch(updateSettings({ isDemoMode: true }));
  await store.dispatch(saveSnapshot(buildPoi()));
  expect(getVisibleTitles()).toEqual(['Snapshot']);
  store.dispatch(updateSettings({ isDemoMode: false }));
  expect(getVisibleTitles()).toEqual(['Leaking valve']);
});

test('the captures of a deleted workspace stay listed', () => {
  store.dispatch(putWorkspace({ workspace: buildWorkspace({ id: buildId() }) }));
  store.dispatch(removeWorkspace({ workspaceId: WORKSPACE_ID }));
  expect(getVisibleTitles()).toEqual(['Leaking valve']);
});

test('a shared file is named after the capture, with path characters removed', async () => {
  await store.dispatch(shareCaptureFile({ ...capture, title: '../valve/3?' }));
  expect(services.shareFile).toHaveBeenCalledWith(
    'shared-captures/2027-01-08 101502 Filler 2 valve 3.mp4',
    'video/mp4',
  );
});

test('the original file is shared when a copy does not fit', async () => {
  services.files.getFreeBytes = async () => 1000;
  await store.dispatch(shareCaptureFile(capture));
  expect(services.shareFile).toHaveBeenCalledWith(capture.localPath, 'video/mp4');
});

test('sharing deletes the previous shared copy', async () => {
  await store.dispatch(shareCaptureFile(capture));
  await store.dispatch(shareCaptureFile({ ...capture, title: 'Renamed' }));
  expect(await services.files.listFileNames('shared-captures')).toHaveLength(1);
});

test('a restart deletes the shared copy', async () => {
  await store.dispatch(shareCaptureFile(capture));
  await createTestStore({ services });
  expect(await services.files.listFileNames('shared-captures')).toEqual([]);
});

test('deleting a capture deletes its video, thumbnail and copies', async () => {
  await services.files.writeFile(getCompressedPath(capture), 'compressed video');
  await store.dispatch(shareCaptureFile(capture));
  expect(listCapturePaths(services.files)).toHaveLength(4);
  await store.dispatch(deleteCapture(capture));
  expect(listCapturePaths(services.files)).toEqual([]);
});

test('a capture whose file cannot be deleted stays listed', async () => {
  jest.spyOn(services.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));
  await expect(store.dispatch(deleteCapture(capture))).rejects.toThrow('EBUSY');
  expect(getVisibleTitles()).toEqual(['Leaking valve']);
});
