import { deleteCapture, getCompressedPath } from '../../../store/captureFiles';
import { selectCapture } from '../../../store/captures';
import { saveGatewayKey } from '../../../store/gatewayKeys';
import { flushState } from '../../../store/saveStatus';
import { updateSettings } from '../../../store/settings';
import { allowMobileData, cancelUpload, queueUpload } from '../../../store/uploads/queue';
import { selectUploadStatus } from '../../../store/uploads/status';
import { putWorkspace, removePoi, removeWorkspace } from '../../../store/workspaces';
import { createFakeRecordingServices } from '../../fakes/recording';
import { REMOTE_URL } from '../../fakes/upload';
import {
  WORKSPACE_ID,
  buildConnection,
  buildDataPoint,
  buildId,
  buildPoi,
  buildWorkspace,
} from '../../support/builders';
import { buildCapture, storeCapture } from '../../support/captures';
import { createTestStore } from '../../support/store';

const firstConnection = buildConnection();
const poiConnection = buildConnection({
  id: buildId(),
  baseUrl: 'http://127.0.0.1:8421/sources/b',
});
const poi = buildPoi({ dataPoints: [buildDataPoint({ connectionId: poiConnection.id })] });
const workspace = buildWorkspace({ connections: [firstConnection, poiConnection], pois: [poi] });
const capture = buildCapture({ poiId: poi.id });

let services;
let endpoint;
let store;

const getCapture = () => selectCapture(store.getState(), capture.id);
const getStatus = () =>
  selectUploadStatus(store.getState(), getCapture(), services.network.getState().type);

async function dispatchAndWait(action, delayMs = 0) {
  await store.dispatch(action);
  await jest.advanceTimersByTimeAsync(delayMs);
}

const startUpload = (delayMs) => dispatchAndWait(queueUpload(capture.id), delayMs);

async function setNetworkType(type) {
  services.network.setState({ isConnected: true, type });
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  await store.dispatch(flushState());
  const { files, keyValueStorage } = services;
  services = createFakeRecordingServices({ files, keyValueStorage });
  store = await createTestStore({ services });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeRecordingServices({ demo: { workspace: { id: buildId(), isDemo: true } } });
  endpoint = services.uploadEndpoint;
  store = await createTestStore({ services, workspace, actions: [storeCapture(capture)] });
});

afterEach(() => jest.useRealTimers());

describe('a successful upload', () => {
  test('stores the link', async () => {
    await startUpload();
    expect(getCapture()).toMatchObject({ uploadState: 'uploaded', remoteUrl: REMOTE_URL });
  });

  test('sends a 720p copy of a video', async () => {
    await startUpload();
    expect(services.compressVideo.mock.calls[0][1].shortSidePixels).toBe(720);
    expect(endpoint.requests[0].file.uri).toContain(getCompressedPath(capture));
  });

  test('deletes the copy and keeps the original', async () => {
    await startUpload();
    expect(await services.files.hasFile(getCompressedPath(capture))).toBe(false);
    expect(await services.files.readText(capture.localPath)).toBe('original');
  });

  test('sends a snapshot unchanged', async () => {
    const snapshot = buildCapture({ kind: 'snapshot' });
    await store.dispatch(storeCapture(snapshot));
    await dispatchAndWait(queueUpload(snapshot.id));
    expect(endpoint.requests[0].file).toMatchObject({
      uri: `file:///documents/${snapshot.localPath}`,
      type: 'image/png',
    });
  });
});

describe('the destination', () => {
  test("is the POI's gateway, with its key", async () => {
    const key = services.createId();
    await store.dispatch(saveGatewayKey(poiConnection, key));
    await startUpload();
    expect(endpoint.requests[0].connection).toEqual({ baseUrl: poiConnection.baseUrl, key });
  });

  test("is the workspace's first gateway once the POI is deleted", async () => {
    store.dispatch(removePoi({ workspaceId: WORKSPACE_ID, poiId: poi.id }));
    await startUpload();
    expect(endpoint.requests[0].connection.baseUrl).toBe(firstConnection.baseUrl);
  });

  test('is never the gateway of another workspace', async () => {
    store.dispatch(putWorkspace({ workspace: buildWorkspace({ id: buildId() }) }));
    store.dispatch(removeWorkspace({ workspaceId: WORKSPACE_ID }));
    await startUpload();
    expect(getCapture()).toMatchObject({ uploadState: 'failed', uploadErrorCode: 'NO_WORKSPACE' });
  });

  test('is not contacted during demo mode', async () => {
    store.dispatch(updateSettings({ isDemoMode: true }));
    await startUpload(60_000);
    expect(endpoint.requests).toEqual([]);
  });
});

describe('a failing upload', () => {
  test('is retried 3 times with growing delays, then marked failed', async () => {
    endpoint.errorCode = 'UNREACHABLE';
    await startUpload(60_000);
    const startTimes = endpoint.requests.map(({ time }) => time - endpoint.requests[0].time);
    expect(startTimes).toEqual([0, 1000, 4000, 13_000]);
    expect(getCapture().uploadState).toBe('failed');
  });

  test('succeeds on Retry without compressing again', async () => {
    endpoint.errorCode = 'UNREACHABLE';
    await startUpload(60_000);
    endpoint.errorCode = undefined;
    await startUpload();
    expect(getCapture().uploadState).toBe('uploaded');
    expect(services.compressVideo).toHaveBeenCalledTimes(1);
  });

  test.each(['AUTH', 'NOT_FOUND', 'TOO_LARGE', 'STORAGE_FULL'])(
    'is not retried after %s',
    async (code) => {
      endpoint.errorCode = code;
      await startUpload();
      expect(getCapture()).toMatchObject({ uploadState: 'failed', uploadErrorCode: code });
    },
  );

  test('is marked failed when compression fails', async () => {
    services.compressVideo.mockRejectedValue(new Error('Encoder failed'));
    await startUpload();
    expect(getCapture().uploadErrorCode).toBe('PREPARATION_FAILED');
  });
});

describe('a running upload', () => {
  let request;

  beforeEach(async () => {
    endpoint.isStalled = true;
    await startUpload();
    [request] = endpoint.requests;
  });

  test('reports its progress', () => {
    request.onProgress(0.425);
    expect(getStatus()).toMatchObject({ phase: 'sending', percent: 42 });
  });

  test('is retried after 30 s without progress', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getStatus()).toMatchObject({ phase: 'retrying', retryNumber: 1 });
  });

  test('does not time out while it makes progress', async () => {
    await jest.advanceTimersByTimeAsync(29_000);
    request.onProgress(0.1);
    await jest.advanceTimersByTimeAsync(29_000);
    expect(request.signal.aborted).toBe(false);
  });

  test('is aborted and not retried when it is cancelled', async () => {
    await dispatchAndWait(cancelUpload(getCapture()), 20_000);
    expect(endpoint.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(getCapture().uploadState).toBe('local');
  });

  test('is aborted when its capture is deleted', async () => {
    await dispatchAndWait(deleteCapture(getCapture()));
    expect(request.signal.aborted).toBe(true);
  });

  test('makes the next upload wait until it ends', async () => {
    const nextCapture = buildCapture();
    await store.dispatch(storeCapture(nextCapture));
    await dispatchAndWait(queueUpload(nextCapture.id));
    expect(endpoint.requests).toHaveLength(1);
    await dispatchAndWait(cancelUpload(getCapture()));
    expect(endpoint.requests[1].file.uri).toContain(nextCapture.id);
  });

  test('is marked failed after a restart', async () => {
    await restartApp();
    expect(getCapture()).toMatchObject({ uploadState: 'failed', uploadErrorCode: 'INTERRUPTED' });
  });

  test('goes back to waiting when "Wi-Fi only" is set and Wi-Fi is lost', async () => {
    store.dispatch(updateSettings({ isWifiOnly: true }));
    await setNetworkType('CELLULAR');
    expect(request.signal.aborted).toBe(true);
    expect(getStatus().phase).toBe('waitingForWifi');
  });
});

describe('with "Wi-Fi only", an upload on mobile data', () => {
  beforeEach(async () => {
    store.dispatch(updateSettings({ isWifiOnly: true }));
    await setNetworkType('CELLULAR');
    await startUpload(60_000);
  });

  test('waits without a request', () => {
    expect(getStatus().phase).toBe('waitingForWifi');
    expect(endpoint.requests).toEqual([]);
  });

  test.each(['WIFI', 'ETHERNET'])('starts on %s', async (type) => {
    await setNetworkType(type);
    expect(getStatus().phase).toBe('uploaded');
  });

  test('starts when the user allows mobile data for it', async () => {
    await dispatchAndWait(allowMobileData(capture.id));
    expect(getStatus().phase).toBe('uploaded');
  });

  test('starts after a restart on Wi-Fi', async () => {
    await restartApp();
    expect(getStatus().phase).toBe('uploaded');
  });
});
