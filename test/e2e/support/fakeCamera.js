// Chromium's fake camera, fed from a one-frame Y4M video. Chromium reads the file for every frame,
// so overwriting it changes the picture while the camera runs.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTempDirectory, removeDirectory } from '../../servers/resources.js';
import { createCodeImage, createWhiteImage, drawImage } from './barcodes.js';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const Y4M_HEADER = Buffer.from(
  `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
);
const NEUTRAL_CHROMA = Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, 128);

/** Returns a video of `images` side by side on white. */
function encodeVideo(images) {
  const frame = createWhiteImage(FRAME_WIDTH, FRAME_HEIGHT);
  images.forEach((image, index) => {
    const centerX = (FRAME_WIDTH * (index + 0.5)) / images.length;
    drawImage(
      frame,
      image,
      Math.round(centerX - image.width / 2),
      Math.round((FRAME_HEIGHT - image.height) / 2),
    );
  });
  return Buffer.concat([Y4M_HEADER, frame.data, NEUTRAL_CHROMA]);
}

/** Launch Chromium with the result's `launchArguments`, and grant the page the camera permission. */
export async function createFakeCamera() {
  const directory = await createTempDirectory();
  const videoPath = join(directory, 'camera.y4m');
  await writeFile(videoPath, encodeVideo([]));
  // The flag 'r+' overwrites without truncating, so Chromium never reads a short file.
  const showImages = (images) => writeFile(videoPath, encodeVideo(images), { flag: 'r+' });

  return {
    launchArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    showImage: (image) => showImages([image]),
    showCodes: async (...texts) =>
      showImages(await Promise.all(texts.map((text) => createCodeImage(text)))),
    clearPicture: () => showImages([]),
    stop: () => removeDirectory(directory),
  };
}
