// Makes the Code Sheet's PDF and opens the system's print dialog. Paths are in app storage.
import { printAsync, printToFileAsync } from 'expo-print';
import { renderCodeSheetHtml } from '../../utils/codeSheetHtml';
import { files } from '../files';

export const printer = {
  async writeCodeSheet(sheet, path) {
    const { uri } = await printToFileAsync({
      html: renderCodeSheetHtml(sheet),
      width: sheet.width,
      height: sheet.height,
      // Android would otherwise scale the labels' text by the phone's font size setting.
      textZoom: 100,
    });
    await files.moveFromUri(uri, path);
  },
  async printFile(path) {
    try {
      await printAsync({ uri: await files.getUri(path) });
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
