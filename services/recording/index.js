// The services of the recorder and of Recordings on iOS and Android.
import { Platform } from 'react-native';
import { startAndroidRecording } from './androidRecorder';
import { captureView } from './captureView';
import { compressVideo, createThumbnail } from './compressor';
import { saveToGallery } from './gallery';
import { startIosRecording } from './iosRecorder';
import { capturePermissions } from './permissions';
import { RecorderCamera } from './RecorderCamera';
import { shareText } from './shareText';
import { upload } from './upload';
import { VideoPlayer } from './VideoPlayer';

export const recordingServices = {
  RecorderCamera,
  VideoPlayer,
  capturePermissions,
  captureView,
  compressVideo,
  createThumbnail,
  saveToGallery,
  shareText,
  /**
   * Takes `{ hasAudio }`. Once the user has consented and capture runs, resolves with a session:
   * - `ended`: a promise that resolves when capture ends, also if the system ends it.
   * - `stop()`: resolves with `{ uri, durationSec }` of a temporary MP4, or undefined without one.
   */
  startScreenRecording: Platform.OS === 'ios' ? startIosRecording : startAndroidRecording,
  upload,
};
