import { selectAllCaptures } from '../../store/captures';
import {
  discardUnsavedRecording,
  recordScreen,
  retrySavingRecording,
  selectIsNearTimeLimit,
  selectRecorder,
} from '../../store/recorder';
import { CaptureError } from '../../utils/CaptureError';
import { createFakeRecordingServices } from '../fakes/recording';
import { buildPoi, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const poi = buildPoi();
let services;
let store;
let controller;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getStatus = () => selectRecorder(store.getState()).status;
const getCaptures = () => selectAllCaptures(store.getState());

function setFreeMegabytes(megabytes) {
  services.files.getFreeBytes = async () => megabytes * 1_000_000;
}

function startRecording(options) {
  controller = new AbortController();
  return store.dispatch(
    recordScreen({ poi, isMicrophoneOn: true, signal: controller.signal, ...options }),
  );
}

async function recordSeconds(seconds, options) {
  const outcome = startRecording(options);
  await advanceSeconds(seconds);
  controller.abort();
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeRecordingServices();
  store = await createTestStore({ services, workspace: buildWorkspace({ pois: [poi] }) });
});

afterEach(() => jest.useRealTimers());

describe('a stopped recording', () => {
  test('is saved under a relative path with its POI, duration and size', async () => {
    const { captureId } = await recordSeconds(20);
    expect(getCaptures()).toMatchObject([
      {
        poiName: 'Filler 2',
        durationSec: 20,
        sizeBytes: 5,
        localPath: `captures/${captureId}.mp4`,
      },
    ]);
  });

  test('survives a restart that comes before any timer runs', async () => {
    await recordSeconds(20);
    store = await createTestStore({ services });
    expect(getCaptures()).toHaveLength(1);
  });

  test('is saved when its thumbnail cannot be created', async () => {
    services.createThumbnail.mockRejectedValue(new Error('No frame'));
    expect(await recordSeconds(1)).toMatchObject({ isSaved: true });
  });

  test('releases the wake lock', async () => {
    await recordSeconds(1);
    expect(services.acquireWakeLock.mock.results[0].value).toHaveBeenCalled();
  });
});

describe('the microphone', () => {
  test('is recorded when it is on and permitted', async () => {
    await recordSeconds(1);
    expect(services.startScreenRecording).toHaveBeenCalledWith({ hasAudio: true });
  });

  test('is left out when its permission is denied', async () => {
    services.capturePermissions.requestMicrophone.mockResolvedValue(false);
    await recordSeconds(1);
    expect(services.startScreenRecording).toHaveBeenCalledWith({ hasAudio: false });
  });

  test('is neither requested nor recorded when it is off', async () => {
    await recordSeconds(1, { isMicrophoneOn: false });
    expect(services.capturePermissions.requestMicrophone).not.toHaveBeenCalled();
    expect(services.startScreenRecording).toHaveBeenCalledWith({ hasAudio: false });
  });
});

describe('the time limit', () => {
  test('warns from 14 minutes on', async () => {
    startRecording();
    await advanceSeconds(14 * 60 - 1);
    expect(selectIsNearTimeLimit(store.getState())).toBe(false);
    await advanceSeconds(1);
    expect(selectIsNearTimeLimit(store.getState())).toBe(true);
  });

  test('stops and saves at 15 minutes', async () => {
    expect(await recordSeconds(16 * 60)).toMatchObject({ stopReason: 'timeLimit' });
    expect(getCaptures()).toMatchObject([{ durationSec: 900 }]);
  });

  test('ignores a change of the wall clock', async () => {
    startRecording();
    await advanceSeconds(1);
    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceSeconds(1);
    expect(selectRecorder(store.getState())).toMatchObject({ status: 'recording', elapsedSec: 2 });
  });
});

describe('free space', () => {
  test('under 200 MB refuses a recording before any prompt', async () => {
    setFreeMegabytes(199);
    await expect(startRecording()).rejects.toMatchObject({ code: 'lowStorage' });
    expect(services.capturePermissions.requestMicrophone).not.toHaveBeenCalled();
  });

  test('of exactly 200 MB allows a recording', async () => {
    setFreeMegabytes(200);
    expect(await recordSeconds(5)).toMatchObject({ stopReason: 'requested' });
  });

  test('stops and saves a recording while a copy of it still fits', async () => {
    const outcome = startRecording();
    await advanceSeconds(300);
    setFreeMegabytes(370);
    await advanceSeconds(1);
    expect(await outcome).toMatchObject({ stopReason: 'lowStorage', isSaved: true });
  });
});

describe('an interruption', () => {
  test.each(['background', 'inactive'])('by the app state %s stops and saves', async (state) => {
    const outcome = startRecording();
    await advanceSeconds(5);
    services.appState.setState(state);
    expect(await outcome).toMatchObject({ stopReason: 'background', isSaved: true });
  });

  test('by the system stops and saves', async () => {
    const outcome = startRecording();
    await advanceSeconds(5);
    services.interruptRecording();
    expect(await outcome).toMatchObject({ stopReason: 'interrupted', isSaved: true });
  });

  test('by a permission dialog before the start is ignored', async () => {
    services.capturePermissions.requestMicrophone.mockImplementation(async () => {
      services.appState.setState('background');
      services.appState.setState('active');
      return true;
    });
    expect(await recordSeconds(5)).toMatchObject({ stopReason: 'requested' });
  });

  test('that lasts through the start stops the recording at once', async () => {
    services.appState.setState('background');
    expect(await startRecording()).toMatchObject({ stopReason: 'background' });
  });
});

describe('starting', () => {
  test('honours a stop that is requested during the consent dialog', async () => {
    const outcome = startRecording();
    controller.abort();
    expect(await outcome).toMatchObject({ stopReason: 'requested' });
  });

  test('returns to idle when consent is refused', async () => {
    services.startScreenRecording.mockRejectedValue(new CaptureError('consentDenied'));
    await expect(startRecording()).rejects.toMatchObject({ code: 'consentDenied' });
    expect(getStatus()).toBe('idle');
  });

  test('a second recording is refused and leaves the first running', async () => {
    startRecording();
    await advanceSeconds(1);
    await expect(startRecording()).rejects.toThrow('status is "recording"');
    expect(getStatus()).toBe('recording');
  });
});

describe('a recording that fails to save', () => {
  beforeEach(async () => {
    jest.spyOn(services.files, 'moveFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
    await recordSeconds(20);
  });

  test('is saved by a retry', async () => {
    await store.dispatch(retrySavingRecording());
    expect(getCaptures()).toMatchObject([{ durationSec: 20 }]);
  });

  test('blocks a new recording, which would replace its temporary file', async () => {
    await expect(startRecording()).rejects.toThrow('status is "unsaved"');
  });

  test('frees the recorder when it is discarded', async () => {
    await store.dispatch(discardUnsavedRecording());
    expect(getStatus()).toBe('idle');
  });
});
