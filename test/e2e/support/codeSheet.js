// Gets the Code Sheet's PDF from the app, and reads it as a printer and a scanner would.
import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { getButton, openTab } from './actions.js';
import { readQrCodes } from './barcodes.js';

const RENDER_DPI = 150;
const POINTS_PER_INCH = 72;

/** Starts on any tab. */
export async function openCodeSheet(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Code Sheet' }).click();
}

/** Starts on Code Sheet with POIs selected. Resolves with the bytes of the PDF. */
export async function shareCodeSheet(page) {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Share PDF').click();
  return readFile(await (await download).path());
}

async function readPage(pdfPage) {
  // Rendering closes the page, so the text is read first.
  const text = pdfPage.getText().replace(/\s+/g, ' ');
  const { width, height, data, originalWidth, originalHeight } = await pdfPage.render({
    scale: RENDER_DPI / POINTS_PER_INCH,
    colorSpace: 'Gray',
    render: 'bitmap',
  });
  return {
    size: { width: originalWidth, height: originalHeight },
    text,
    codes: await readQrCodes({ width, height, data }),
  };
}

/** Resolves with `{ size, text, codes }` for each page: its size in points, and readQrCodes at 150 dpi. */
export async function readPdf(bytes) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  const pages = [];
  for (const pdfPage of pdf.pages()) pages.push(await readPage(pdfPage));
  pdf.destroy();
  library.destroy();
  return pages;
}
