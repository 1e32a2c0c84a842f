// Counterparts of services/recording. The video codecs are large, so they load on first use.
import { showToast } from '../../../components/kit';
import { capturePermissions } from '../../../services/recording/permissions';
import { RecorderCamera } from '../../../services/recording/RecorderCamera';
import { upload } from '../../../services/recording/upload';
import { VideoPlayer } from '../../../services/recording/VideoPlayer';
import { shareFile } from '../shareFile';
import { captureView } from './captureView';
import { startScreenRecording } from './screenRecorder';

export const recordingServices = {
  RecorderCamera,
  VideoPlayer,
  capturePermissions,
  captureView,
  startScreenRecording,
  compressVideo: async (uri, options) => (await import('./mp4')).compressVideo(uri, options),
  createThumbnail: async (uri) => (await import('./mp4')).createThumbnail(uri),
  // A browser has no gallery, so the file is downloaded.
  saveToGallery: shareFile,
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast({ tone: 'success', title: 'Copied to the clipboard' });
  },
  // A browser's FormData takes the content, where React Native's takes a URI.
  async upload({ uri, name, type }, options) {
    const blob = await (await fetch(uri)).blob();
    return upload(new File([blob], name, { type }), options);
  },
};
