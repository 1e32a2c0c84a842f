// A mock of react-native-nitro-screen-recorder. Tests send its events with `emitEvent`.
export const listeners = new Set();

export const releaseScreenRecordingConsent = jest.fn();
export const requestScreenRecordingConsent = jest.fn();
export const retrieveLastGlobalRecording = jest.fn();
export const startGlobalRecording = jest.fn();
export const startInAppRecording = jest.fn();
export const stopGlobalRecording = jest.fn();
export const stopInAppRecording = jest.fn();

export function addScreenRecordingListener({ listener }) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

export async function emitEvent(type, reason) {
  await flushPromises();
  listeners.forEach((listener) => listener({ type, reason }));
}

export async function isPending(promise) {
  return Promise.race([promise.then(() => false), flushPromises().then(() => true)]);
}
