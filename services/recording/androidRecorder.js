// Screen recording on Android, through MediaProjection.
import {
  releaseScreenRecordingConsent,
  requestScreenRecordingConsent,
  retrieveLastGlobalRecording,
  startGlobalRecording,
  stopGlobalRecording,
} from 'react-native-nitro-screen-recorder';
import { CaptureError } from '../../utils/CaptureError';
import { appState } from '../appState';
import { watchRecorderEvents } from './recorderEvents';

async function waitForForeground() {
  if (appState.getState() === 'active') return;
  await new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

export async function startAndroidRecording({ hasAudio }) {
  // A refusal rejects.
  const hasConsent = await requestScreenRecordingConsent().catch(() => false);
  if (!hasConsent) throw new CaptureError('consentDenied');
  // The consent dialog puts the app in the background, where other apps would be recorded.
  await waitForForeground();

  const { started, ended, reportEnd } = watchRecorderEvents('global');
  try {
    startGlobalRecording({
      options: { enableMic: hasAudio, usePreparedConsent: true },
      onRecordingError: reportEnd,
    });
  } catch (error) {
    reportEnd(error);
  }
  if (!(await started)) {
    releaseScreenRecordingConsent();
    throw new Error(`startGlobalRecording failed: ${(await ended)?.message}`);
  }

  return {
    ended,
    async stop() {
      // Its result is ignored: before the 'ended' event, or after an error, the library still
      // returns the previous recording.
      stopGlobalRecording().catch(reportEnd);
      const error = await ended;
      const file = error ? undefined : retrieveLastGlobalRecording();
      return file && { uri: file.path, durationSec: file.duration };
    },
  };
}
