// The fake services, plus fakes of services/recording.
import { View } from 'react-native';
import { createFakeServices } from './services';
import { createFakeUploadEndpoint } from './upload';

/** `uploadEndpoint` controls `upload`, and `interruptRecording()` ends capture as the system would. */
export function createFakeRecordingServices(overrides) {
  const services = createFakeServices(overrides);
  const uploadEndpoint = createFakeUploadEndpoint();
  let resolveEnded;

  // A shared copy is made from the URI of a file in app storage.
  const { copyFromUri } = services.files;
  services.files.copyFromUri = (uri, path) =>
    copyFromUri(uri.replace('file:///documents/', ''), path);

  async function createTemporaryFile(content) {
    const uri = `file:///cache/${services.createId()}`;
    services.files.contents.set(uri, Buffer.from(content));
    return uri;
  }

  async function startScreenRecording() {
    const startTime = Date.now();
    return {
      ended: new Promise((resolve) => (resolveEnded = resolve)),
      stop: async () => ({
        durationSec: (Date.now() - startTime) / 1000,
        uri: await createTemporaryFile('video'),
      }),
    };
  }

  return {
    ...services,
    RecorderCamera: () => <View />,
    VideoPlayer: ({ uri }) => <View testID="video-player" uri={uri} />,
    capturePermissions: {
      requestMicrophone: jest.fn(async () => true),
      requestCamera: jest.fn(async () => true),
      checkCamera: jest.fn(async () => true),
    },
    captureView: jest.fn(() => createTemporaryFile('snapshot')),
    compressVideo: jest.fn(() => createTemporaryFile('compressed video')),
    createThumbnail: jest.fn(() => createTemporaryFile('thumbnail')),
    interruptRecording: () => resolveEnded(),
    saveToGallery: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    startScreenRecording: jest.fn(startScreenRecording),
    upload: uploadEndpoint.upload,
    uploadEndpoint,
    ...overrides,
  };
}
