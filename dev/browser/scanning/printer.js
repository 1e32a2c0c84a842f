// Counterpart of services/scanning/printer.js.
import { files } from '../files';

export const printer = {
  async writeCodeSheet(sheet, path) {
    const { renderCodeSheetPdf } = await import('./codeSheetPdf');
    await files.writeFile(path, await renderCodeSheetPdf(sheet));
  },
  /** Opens the file in the browser's PDF viewer, which has the print dialog. */
  async printFile(path) {
    const viewer = window.open(await files.getUri(path));
    if (!viewer) throw new Error('Allow pop-ups for this page, then try again.');
  },
};
