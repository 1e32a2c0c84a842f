// Screen recording on iOS, through ReplayKit's in-app recorder.
import { startInAppRecording, stopInAppRecording } from 'react-native-nitro-screen-recorder';
import { CaptureError } from '../../utils/CaptureError';
import { watchRecorderEvents } from './recorderEvents';

export async function startIosRecording({ hasAudio }) {
  const { started, ended, reportEnd } = watchRecorderEvents('withinApp');
  try {
    await startInAppRecording({
      options: { enableMic: hasAudio, enableCamera: false },
      // The callback is required, but stopInAppRecording returns the same file.
      onRecordingFinished: () => {},
    });
  } catch (error) {
    reportEnd(error);
    throw error;
  }
  // startInAppRecording resolves before the consent dialog is answered. The answer arrives as an
  // event, which patches/react-native-nitro-screen-recorder+0.8.0.patch adds.
  if (!(await started)) throw new CaptureError('consentDenied');

  return {
    ended,
    async stop() {
      const file = await stopInAppRecording().finally(reportEnd);
      return file && { uri: file.path, durationSec: file.duration };
    },
  };
}
