// Counterpart of services/scanning/printer.js.
import { files } from '../files';

let printFrame;

export const printer = {
  async writeCodeSheet(sheet, path) {
    const { renderCodeSheetPdf } = await import('./codeSheetPdf');
    await files.writeFile(path, await renderCodeSheetPdf(sheet));
  },
  async printFile(path) {
    // The frame must outlive the print dialog, which reports no end, so the next print removes it.
    printFrame?.remove();
    printFrame = document.createElement('iframe');
    printFrame.hidden = true;
    printFrame.src = await files.getUri(path);
    printFrame.onload = () => printFrame.contentWindow.print();
    document.body.append(printFrame);
  },
};
