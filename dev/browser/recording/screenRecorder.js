// Counterpart of the phone's screen recorders: records this tab.
import { CaptureError } from '../../../utils/CaptureError';

const DISPLAY_OPTIONS = { preferCurrentTab: true, video: { frameRate: 15 }, audio: false };

async function requestDisplayStream() {
  try {
    return await navigator.mediaDevices.getDisplayMedia(DISPLAY_OPTIONS);
  } catch (error) {
    throw error.name === 'NotAllowedError' ? new CaptureError('consentDenied') : error;
  }
}

export async function startScreenRecording({ hasAudio }) {
  const stream = await requestDisplayStream();
  const stopTracks = () => stream.getTracks().forEach((track) => track.stop());
  const sharingEnded = new Promise((resolve) => {
    stream.getVideoTracks()[0].addEventListener('ended', resolve);
  });

  try {
    if (hasAudio) {
      const microphoneStream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.addTrack(microphoneStream.getAudioTracks()[0]);
    }
    const { startEncoder } = await import('./mp4');
    const encoder = await startEncoder(stream);
    return {
      ended: Promise.race([sharingEnded, encoder.failed]),
      stop: () => encoder.finalize().finally(stopTracks),
    };
  } catch (error) {
    stopTracks();
    throw error;
  }
}
