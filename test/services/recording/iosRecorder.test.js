import { startIosRecording } from '../../../services/recording/iosRecorder';
import * as native from '../../fakes/nativeRecorder';

jest.mock('react-native-nitro-screen-recorder', () => require('../../fakes/nativeRecorder'));

async function startWithConsentEvent(reason) {
  const [session] = await Promise.all([
    startIosRecording({ hasAudio: true }),
    native.emitEvent('withinApp', reason),
  ]);
  return session;
}

beforeEach(() => {
  jest.resetAllMocks();
  native.listeners.clear();
});

test("recording starts with the microphone and without ReplayKit's camera", async () => {
  await startWithConsentEvent('began');
  expect(native.startInAppRecording.mock.calls[0][0].options).toEqual({
    enableMic: true,
    enableCamera: false,
  });
});

test('the start stays pending while the consent dialog is open', async () => {
  expect(await native.isPending(startIosRecording({}))).toBe(true);
});

test('an event of a system-wide capture does not count as consent', async () => {
  const session = startIosRecording({});
  await native.emitEvent('global', 'began');
  expect(await native.isPending(session)).toBe(true);
});

test('refused consent rejects with consentDenied', async () => {
  await expect(startWithConsentEvent('ended')).rejects.toMatchObject({ code: 'consentDenied' });
});

test('an unavailable recorder rejects and leaves no listener', async () => {
  native.startInAppRecording.mockRejectedValue(new Error('SCREEN_RECORDER_UNAVAILABLE'));
  await expect(startIosRecording({})).rejects.toThrow('SCREEN_RECORDER_UNAVAILABLE');
  expect(native.listeners.size).toBe(0);
});

test('stop resolves with the file and its duration', async () => {
  native.stopInAppRecording.mockResolvedValue({ path: 'file:///tmp/new.mp4', duration: 20.2 });
  const session = await startWithConsentEvent('began');
  expect(await session.stop()).toEqual({ uri: 'file:///tmp/new.mp4', durationSec: 20.2 });
});

test('stop gives no video when ReplayKit wrote none', async () => {
  native.stopInAppRecording.mockResolvedValue(undefined);
  const session = await startWithConsentEvent('began');
  expect(await session.stop()).toBeUndefined();
});

test('the session ends when the system stops the capture', async () => {
  const session = await startWithConsentEvent('began');
  await native.emitEvent('withinApp', 'ended');
  expect(await native.isPending(session.ended)).toBe(false);
});
