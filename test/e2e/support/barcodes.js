// Writes and reads barcodes. An image is `{ width, height, data }`, with one grey byte a pixel.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';

const RGBA_BYTE_COUNT = 4;
const WHITE = 255;

// zxing-wasm would otherwise fetch its WebAssembly from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

export function createWhiteImage(width, height) {
  return { width, height, data: new Uint8Array(width * height).fill(WHITE) };
}

/** Copies `source` into `target` with its top left corner at (`left`, `top`), clipped to `target`. */
export function drawImage(target, source, left, top) {
  for (let y = Math.max(top, 0); y < Math.min(top + source.height, target.height); y += 1) {
    for (let x = Math.max(left, 0); x < Math.min(left + source.width, target.width); x += 1) {
      target.data[y * target.width + x] = source.data[(y - top) * source.width + x - left];
    }
  }
}

/** `format` is a zxing name, such as 'QRCode', 'DataMatrix' or 'Code128'. */
export async function createCodeImage(text, format = 'QRCode') {
  const { image, error } = await writeBarcode(text, { format, scale: 4 });
  if (error) throw new Error(`Cannot write "${text}" as ${format}: ${error}`);
  const { width, height, data } = PNG.sync.read(Buffer.from(await image.arrayBuffer()));
  return { width, height, data: data.filter((_, index) => index % RGBA_BYTE_COUNT === 0) };
}

function cropCode(image, { topLeft, bottomRight }) {
  const symbolSize = bottomRight.x - topLeft.x;
  const margin = Math.round(symbolSize / 8);
  const crop = createWhiteImage(symbolSize + 2 * margin, symbolSize + 2 * margin);
  drawImage(crop, image, margin - topLeft.x, margin - topLeft.y);
  return crop;
}

/** Resolves with `{ text, errorCorrectionLevel, image }` for each upright QR code in `image`. */
export async function readQrCodes(image) {
  const data = new Uint8ClampedArray(image.data.length * RGBA_BYTE_COUNT);
  const pixels = new Uint32Array(data.buffer);
  image.data.forEach((grey, index) => (pixels[index] = grey * 0x01010101));
  const results = await readBarcodes(
    { ...image, data },
    { formats: ['QRCode'], textMode: 'Plain' },
  );
  return results.map(({ text, ecLevel, position }) => ({
    text,
    errorCorrectionLevel: ecLevel,
    image: cropCode(image, position),
  }));
}
