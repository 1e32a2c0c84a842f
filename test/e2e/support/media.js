// Inspects the MP4 and PNG files that the app produces.
import { readFile } from 'node:fs/promises';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { PNG } from 'pngjs';
import { getButton } from './actions.js';

/** Clicks "Share file" on a capture's screen and resolves with the file's content. */
export async function readSharedFile(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share file').click();
  return readFile(await (await download).path());
}

export async function readMp4Metadata(content) {
  const input = new Input({ formats: [MP4], source: new BufferSource(content) });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  return {
    videoCodec: await videoTrack.getCodec(),
    audioCodec: await audioTrack?.getCodec(),
    width: await videoTrack.getDisplayWidth(),
    durationSec: await input.computeDuration(),
  };
}

/** Decodes an MP4 in `page`. Resolves with the frame at `timeSec`, as pngjs represents an image. */
export async function decodeFrame(page, content, timeSec) {
  const pngBase64 = await page.evaluate(
    async ([base64, currentTime]) => {
      const video = document.createElement('video');
      video.src = `data:video/mp4;base64,${base64}`;
      await new Promise((resolve) => (video.onloadeddata = resolve));
      video.currentTime = currentTime;
      await new Promise((resolve) => (video.onseeked = resolve));
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
      canvas.getContext('2d').drawImage(video, 0, 0);
      return canvas.toDataURL().split(',')[1];
    },
    [content.toString('base64'), timeSec],
  );
  return PNG.sync.read(Buffer.from(pngBase64, 'base64'));
}

/** Decodes the audio of an MP4 in `page`. Resolves with its largest sample, from 0 to 1. */
export function measureAudioPeak(page, content) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:video/mp4;base64,${base64}`);
    const audio = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(
      await response.arrayBuffer(),
    );
    return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  }, content.toString('base64'));
}

/** Whether the pixel at `point` is the pen's default magenta, allowing for compression. */
export function hasPenColorAt(image, { x, y }) {
  const [red, green, blue] = image.data.subarray((y * image.width + x) * 4);
  return red > 190 && green < 90 && blue > 190;
}
