import { PAPER_SIZES } from '../../constants/scanning.js';
import { renderCodeSheetHtml } from '../../utils/codeSheetHtml.js';
import { layOutCodeSheet } from '../../utils/codeSheetLayout.js';
import { WORKSPACE_ID } from '../support/builders.js';
import { buildFileContent } from '../support/workspaceFile.js';
import { importWorkspace } from './support/actions.js';
import { openCodeSheet, readPdf, shareCodeSheet } from './support/codeSheet.js';
import { expect, test } from './support/fixtures.js';

const UNUSUAL_CODES = ['Füller: #2', '水泵-7', '50% & <more>', 'long-'.repeat(40)];

async function printInApp(page, pois, paperName) {
  await importWorkspace(page, { ...buildFileContent(), pois });
  await openCodeSheet(page);
  await page.getByRole('radio', { name: paperName }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  return shareCodeSheet(page);
}

/** Prints the HTML that a phone hands to its web view, which on Android is Chromium too. */
async function printPhoneHtml(page, pois, paperName) {
  const sheet = await layOutCodeSheet(WORKSPACE_ID, pois, PAPER_SIZES[paperName]);
  await page.setContent(renderCodeSheetHtml(sheet));
  return page.pdf({ format: paperName });
}

for (const [title, printSheet] of [
  ["the browser's sheet", printInApp],
  ["the phone's sheet", printPhoneHtml],
]) {
  test(`each of 300 codes on ${title} decodes to its own payload at 150 dpi`, async ({ page }) => {
    const pois = Array.from({ length: 300 }, (_, index) => ({
      name: `Pump ${index}`,
      codeValue: UNUSUAL_CODES[index] ?? `P-${index}`,
    }));
    const pages = await readPdf(await printSheet(page, pois, 'a4'));
    const payloads = pages.flatMap(({ codes }) => codes.map(({ text }) => text));
    const expectedPayloads = pois.map(({ codeValue }) => `poi:${WORKSPACE_ID}:${codeValue}`);
    expect(payloads.sort()).toEqual(expectedPayloads.sort());
    expect(pages).toHaveLength(30);
  });

  test(`a label on ${title} has a level Q code and its text as typed`, async ({ page }) => {
    const poi = { name: '<b>Füller & Co</b>', area: 'R&amp;D', codeValue: 'K7M2-9XQ4' };
    expect(await readPdf(await printSheet(page, [poi], 'letter'))).toMatchObject([
      {
        size: PAPER_SIZES.letter,
        text: '<b>Füller & Co</b> R&amp;D K7M2-9XQ4',
        codes: [{ errorCorrectionLevel: 'Q' }],
      },
    ]);
  });
}
