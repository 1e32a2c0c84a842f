// Encodes text as a QR symbol, for the screen and for print.
import { create as createQrCode } from 'qrcode';

// Level Q still decodes with a quarter of the symbol scratched or dirty.
const ERROR_CORRECTION_LEVEL = 'Q';
const QUIET_ZONE_MODULES = 4;

/** Returns the SVG `path` of the dark modules in a square of `moduleCount` units, quiet zone included. */
export function buildQrSymbol(text) {
  const { modules } = createQrCode(text, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL });
  const rectangles = [];
  for (let row = 0; row < modules.size; row += 1) {
    const bits = modules.data.slice(row * modules.size, (row + 1) * modules.size).join('');
    for (const run of bits.matchAll(/1+/g)) {
      const x = run.index + QUIET_ZONE_MODULES;
      const y = row + QUIET_ZONE_MODULES;
      rectangles.push(`M${x} ${y}h${run[0].length}v1H${x}z`);
    }
  }
  return { moduleCount: modules.size + 2 * QUIET_ZONE_MODULES, path: rectangles.join('') };
}
