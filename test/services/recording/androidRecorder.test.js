import { appState } from '../../../services/appState';
import { startAndroidRecording } from '../../../services/recording/androidRecorder';
import * as native from '../../fakes/nativeRecorder';

jest.mock('react-native-nitro-screen-recorder', () => require('../../fakes/nativeRecorder'));
jest.mock('../../../services/appState', () => ({
  appState: require('../../../utils/observable').createObservable('active'),
}));

const PREVIOUS_FILE = { path: 'file:///cache/previous.mp4', duration: 5 };
const NEW_FILE = { path: 'file:///cache/new.mp4', duration: 20.2 };

async function startSession() {
  const session = startAndroidRecording({ hasAudio: true });
  await native.emitEvent('global', 'began');
  return session;
}

async function finishNativeRecording() {
  await native.flushPromises();
  native.retrieveLastGlobalRecording.mockReturnValue(NEW_FILE);
  await native.emitEvent('global', 'ended');
}

beforeEach(() => {
  jest.resetAllMocks();
  native.listeners.clear();
  appState.setState('active');
  native.requestScreenRecordingConsent.mockResolvedValue(true);
  native.stopGlobalRecording.mockResolvedValue(PREVIOUS_FILE);
  native.retrieveLastGlobalRecording.mockReturnValue(PREVIOUS_FILE);
});

test('recording starts with the prepared consent and the microphone', async () => {
  await startSession();
  expect(native.startGlobalRecording.mock.calls[0][0].options).toEqual({
    enableMic: true,
    usePreparedConsent: true,
  });
});

test('refused consent rejects with consentDenied', async () => {
  native.requestScreenRecordingConsent.mockRejectedValue(new Error('Permission denied'));
  await expect(startAndroidRecording({})).rejects.toMatchObject({ code: 'consentDenied' });
});

test('capture waits until the app is back from the consent dialog', async () => {
  appState.setState('background');
  startAndroidRecording({});
  await native.flushPromises();
  expect(native.startGlobalRecording).not.toHaveBeenCalled();
  appState.setState('active');
  await native.flushPromises();
  expect(native.startGlobalRecording).toHaveBeenCalled();
});

test('an error reported during the start rejects', async () => {
  native.startGlobalRecording.mockImplementation(({ onRecordingError }) =>
    onRecordingError({ message: 'prepare failed' }),
  );
  await expect(startAndroidRecording({})).rejects.toThrow('prepare failed');
});

test('a start that throws releases the consent', async () => {
  native.startGlobalRecording.mockImplementation(() => {
    throw new Error('No microphone permission');
  });
  await expect(startAndroidRecording({})).rejects.toThrow('No microphone permission');
  expect(native.releaseScreenRecordingConsent).toHaveBeenCalled();
});

test('stop waits for the new file although the library returns the previous one', async () => {
  const video = (await startSession()).stop();
  await finishNativeRecording();
  expect(await video).toEqual({ uri: NEW_FILE.path, durationSec: 20.2 });
});

test('a failed stop gives no video instead of the previous one', async () => {
  const video = (await startSession()).stop();
  native.startGlobalRecording.mock.calls[0][0].onRecordingError({ message: 'stop failed' });
  expect(await video).toBeUndefined();
});

test('a stop from the system notification ends the session and keeps its file', async () => {
  const session = await startSession();
  await finishNativeRecording();
  await session.ended;
  expect(await session.stop()).toMatchObject({ uri: NEW_FILE.path });
});

test('the listener is removed when the recording ends', async () => {
  const session = await startSession();
  await Promise.all([session.stop(), finishNativeRecording()]);
  expect(native.listeners.size).toBe(0);
});
