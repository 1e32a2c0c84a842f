import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Video, createVideoThumbnail, getVideoMetaData } from 'react-native-compressor';
import { compressVideo, createThumbnail } from '../../../services/recording/compressor';
import { saveToGallery } from '../../../services/recording/gallery';

jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  createVideoThumbnail: jest.fn(),
  getVideoMetaData: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('../../../services/files', () => ({
  files: require('../../fakes/files').createFakeFiles(),
}));

const SOURCE_URI = 'file:///documents/captures/1.mp4';

function compressTo720p(size, { signal } = new AbortController()) {
  getVideoMetaData.mockResolvedValue(size);
  return compressVideo(SOURCE_URI, { shortSidePixels: 720, bitRate: 1_500_000, signal });
}

beforeEach(() => jest.resetAllMocks());

test.each([
  { width: 1080, height: 2400, maxSize: 1600 },
  { width: 1920, height: 1080, maxSize: 1280 },
  { width: 640, height: 1136, maxSize: 1136 },
])(
  'a $width x $height video is compressed to a long side of $maxSize',
  async ({ maxSize, ...size }) => {
    Video.compress.mockResolvedValue('file:///cache/compressed.mp4');
    await compressTo720p(size);
    expect(Video.compress.mock.calls[0][1]).toMatchObject({
      compressionMethod: 'manual',
      maxSize,
      bitrate: 1_500_000,
    });
  },
);

test('an abort cancels the native compression and rejects', async () => {
  const controller = new AbortController();
  Video.compress.mockImplementation((uri, { getCancellationId }) => {
    getCancellationId('job-1');
    controller.abort();
    return new Promise(() => {});
  });
  await expect(compressTo720p({ width: 1080, height: 2400 }, controller)).rejects.toThrow(
    'aborted',
  );
  expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
});

test.each(['/cache/1.jpeg', 'file:///cache/1.jpeg'])(
  'the thumbnail path %s becomes a file URI',
  async (path) => {
    createVideoThumbnail.mockResolvedValue({ path });
    expect(await createThumbnail(SOURCE_URI)).toBe('file:///cache/1.jpeg');
  },
);

test('a file is added to the gallery with the write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await saveToGallery('captures/1.mp4');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(SOURCE_URI);
});

test('a denied gallery permission rejects with galleryDenied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(saveToGallery('captures/1.mp4')).rejects.toMatchObject({ code: 'galleryDenied' });
});
