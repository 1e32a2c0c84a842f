// Video compression and thumbnails. Both resolve with the URI of a new temporary file.
import { Video, createVideoThumbnail, getVideoMetaData } from 'react-native-compressor';
import { toFileUri } from './fileUri';

const createAbortError = () => new Error('Compression aborted by signal');

/** Encodes H.264/AAC with a short side of at most `shortSidePixels`. `onProgress` gets 0 to 1. */
export async function compressVideo(uri, { shortSidePixels, bitRate, signal, onProgress }) {
  const { width, height } = await getVideoMetaData(uri);
  if (signal.aborted) throw createAbortError();
  const scale = Math.min(1, shortSidePixels / Math.min(width, height));

  return new Promise((resolve, reject) => {
    const options = {
      compressionMethod: 'manual',
      // `maxSize` limits the long side.
      maxSize: Math.round(Math.max(width, height) * scale),
      bitrate: bitRate,
      progressDivider: 2,
      getCancellationId(cancellationId) {
        signal.addEventListener('abort', () => {
          Video.cancelCompression(cancellationId);
          // Android reports a cancellation only once encoding has begun.
          reject(createAbortError());
        });
      },
    };
    Video.compress(uri, options, onProgress).then(toFileUri).then(resolve, reject);
  });
}

export async function createThumbnail(uri) {
  const { path } = await createVideoThumbnail(uri);
  return toFileUri(path);
}
