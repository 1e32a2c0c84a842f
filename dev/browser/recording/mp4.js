// Encodes, compresses and decodes H.264/AAC MP4 files with WebCodecs. Results are object URLs.
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  BlobSource,
  BufferTarget,
  CanvasSink,
  Conversion,
  Input,
  MP4,
  MediaStreamAudioTrackSource,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

const VIDEO_BIT_RATE = 2_500_000;
const AUDIO_BIT_RATE = 96_000;
const THUMBNAIL_WIDTH = 240;

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder();

function createOutput() {
  return new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
}

function createOutputUrl(output) {
  return URL.createObjectURL(new Blob([output.target.buffer], { type: 'video/mp4' }));
}

async function openInput(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Input({ formats: [MP4], source: new BlobSource(blob) });
}

// H.264 needs even dimensions.
function scaleDimensions({ width, height }, scale) {
  const scaleLength = (length) => 2 * Math.round((length * scale) / 2);
  return { width: scaleLength(width), height: scaleLength(height), fit: 'contain' };
}

/** Encodes `stream` until `finalize()`. `failed` resolves if an encoder fails before that. */
export async function startEncoder(stream) {
  const [videoTrack] = stream.getVideoTracks();
  const videoSource = new MediaStreamVideoTrackSource(videoTrack, {
    codec: 'avc',
    quality: new Quality({ bitrate: VIDEO_BIT_RATE }),
    sizeChangeBehavior: 'contain',
    transform: scaleDimensions(videoTrack.getSettings(), 1),
  });
  const audioConfig = { codec: 'aac', quality: new Quality({ bitrate: AUDIO_BIT_RATE }) };
  const audioSources = stream
    .getAudioTracks()
    .map((track) => new MediaStreamAudioTrackSource(track, audioConfig));
  const errorPromises = [videoSource, ...audioSources].map((source) => source.errorPromise);

  const output = createOutput();
  output.addVideoTrack(videoSource);
  audioSources.forEach((source) => output.addAudioTrack(source));
  await output.start();

  return {
    failed: Promise.race(errorPromises).catch(console.error),
    async finalize() {
      await output.finalize();
      const uri = createOutputUrl(output);
      const track = await (await openInput(uri)).getPrimaryVideoTrack();
      return track ? { uri, durationSec: await track.computeDuration() } : undefined;
    },
  };
}

export async function compressVideo(uri, { shortSidePixels, bitRate, signal, onProgress }) {
  const input = await openInput(uri);
  const track = await input.getPrimaryVideoTrack();
  const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  const scale = Math.min(1, shortSidePixels / Math.min(size.width, size.height));
  const output = createOutput();
  const conversion = await Conversion.init({
    input,
    output,
    video: {
      ...scaleDimensions(size, scale),
      codec: 'avc',
      quality: new Quality({ bitrate: bitRate }),
    },
  });
  conversion.onProgress = onProgress;
  signal.throwIfAborted();
  const cancelConversion = () => conversion.cancel();
  signal.addEventListener('abort', cancelConversion);
  await conversion.execute().finally(() => signal.removeEventListener('abort', cancelConversion));
  return createOutputUrl(output);
}

export async function createThumbnail(uri) {
  const track = await (await openInput(uri)).getPrimaryVideoTrack();
  const sink = new CanvasSink(track, { width: THUMBNAIL_WIDTH });
  const { canvas } = await sink.getCanvas(await track.getFirstTimestamp());
  return URL.createObjectURL(await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg')));
}
