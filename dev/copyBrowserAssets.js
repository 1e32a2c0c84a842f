// Copies WebAssembly files from the installed packages to dev/public/vendor, so that the browser
// build loads them from its own origin and never from a CDN.
import { cp } from 'node:fs/promises';
import { basename } from 'node:path';

const ASSETS = ['zxing-wasm/reader/zxing_reader.wasm'];

export async function copyBrowserAssets() {
  for (const asset of ASSETS) {
    await cp(
      new URL(import.meta.resolve(asset)),
      new URL(`public/vendor/${basename(asset)}`, import.meta.url),
    );
  }
}
