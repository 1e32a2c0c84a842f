// Makes the Code Sheet's PDF and hands it to the share sheet or the print dialog.
import { useState } from 'react';
import { PAPER_SIZES } from '../constants/scanning';
import { useServices } from '../contexts/ServicesContext';
import { layOutCodeSheet } from '../utils/codeSheetLayout';

// Each sheet replaces the previous one, so none accumulate.
const PDF_PATH = 'code-sheet/sightglass-code-sheet.pdf';

/** A destination is 'share' or 'print'. `pendingDestination` is set while `sendSheet` runs. */
export function useCodeSheet(workspaceId, pois, paperName) {
  const { printer, shareFile } = useServices();
  const [pendingDestination, setPendingDestination] = useState();

  async function sendSheet(destination) {
    setPendingDestination(destination);
    try {
      const sheet = await layOutCodeSheet(workspaceId, pois, PAPER_SIZES[paperName]);
      await printer.writeCodeSheet(sheet, PDF_PATH);
      if (destination === 'print') await printer.printFile(PDF_PATH);
      else await shareFile(PDF_PATH, 'application/pdf');
    } finally {
      setPendingDestination(undefined);
    }
  }

  return { pendingDestination, sendSheet };
}
