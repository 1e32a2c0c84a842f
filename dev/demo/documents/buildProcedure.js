// Writes procedure.json, the demo's sample PDF in Base64. As a module it is part of the bundle, so
// it opens without a network. Run `node dev/demo/documents/buildProcedure.js` after a change.
import { writeFile } from 'node:fs/promises';
import { PDFDocument, PageSizes, StandardFonts, breakTextIntoLines, rgb } from 'pdf-lib';

const TITLE = 'Isolation and restart';
const SUBTITLE = 'Riverside bottling plant · Maintenance procedure MP-014';
const FOOTER = 'Sample for the Sightglass demo. Do not use it on real equipment.';

// Each page maps its section headings to their steps.
const PAGES = [
  {
    'Before you start': [
      'Scan the label and check that the name on the phone is the name on the machine.',
      'Tell the operator and the shift supervisor what will stop, and for how long.',
      'List every energy source: electricity, air, steam, product under pressure, springs and raised parts.',
    ],
    Isolate: [
      'Run the machine empty and stop it at its own panel.',
      'Open the main isolator and close each supply valve. Everyone who works on the machine fits their own padlock and tag.',
      'Vent trapped pressure, lower or prop raised parts, and let hot surfaces cool.',
      'Press Start to prove that nothing moves, then press Stop. Check the local gauges and test for voltage. A value on a phone never proves isolation.',
    ],
  },
  {
    'While you work': [
      'Keep the key to your padlock with you.',
      'Record any damage with Record or Snapshot before you take the part out.',
      'At a shift change, the next person fits their padlock before you remove yours.',
    ],
    Restart: [
      'Count your tools, refit every guard and check that everyone is clear.',
      'Remove your own padlock only. Open the supply valves slowly, then close the isolator.',
      'Test the emergency stop and each guard switch.',
      'Run at low speed for five minutes. Stop if anything leaks, or if a value on the Data tab passes its limit.',
      'Hand the machine back to the operator and close the work order.',
    ],
  },
];

const [WIDTH, HEIGHT] = PageSizes.A5;
const MARGIN = 28;
const BAND_HEIGHT = 78;
const STEP_INDENT = 26;
const BODY_SIZE = 14;
const LINE_HEIGHT = 19;
const ACCENT = rgb(0.04, 0.42, 0.37);
const WHITE = rgb(1, 1, 1);

const pdf = await PDFDocument.create({ updateMetadata: false });
const regular = await pdf.embedFont(StandardFonts.Helvetica);
const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
let stepCount = 0;

function addPage() {
  const page = pdf.addPage(PageSizes.A5);
  page.setFont(regular);
  page.setFontSize(BODY_SIZE);
  page.drawRectangle({ y: HEIGHT - BAND_HEIGHT, width: WIDTH, height: BAND_HEIGHT, color: ACCENT });
  page.drawText(TITLE, { x: MARGIN, y: HEIGHT - 40, size: 22, font: bold, color: WHITE });
  page.drawText(SUBTITLE, { x: MARGIN, y: HEIGHT - 60, size: 12, color: WHITE });
  const footer = `${FOOTER} Page ${pdf.getPageCount()} of ${PAGES.length}`;
  page.drawText(footer, { x: MARGIN, y: 20, size: 10 });
  page.moveTo(MARGIN, HEIGHT - BAND_HEIGHT - 22);
  return page;
}

function drawSection(page, heading, steps) {
  const measureText = (text) => regular.widthOfTextAtSize(text, BODY_SIZE);
  page.moveDown(10);
  page.drawText(heading, { size: 17, font: bold, color: ACCENT });
  page.moveDown(25);
  for (const step of steps) {
    stepCount += 1;
    const lines = breakTextIntoLines(step, [' '], WIDTH - 2 * MARGIN - STEP_INDENT, measureText);
    page.drawText(`${stepCount}.`, { font: bold });
    page.drawText(lines.join('\n'), { x: MARGIN + STEP_INDENT, lineHeight: LINE_HEIGHT });
    page.moveDown(lines.length * LINE_HEIGHT + 7);
  }
}

pdf.setTitle(TITLE);
for (const sections of PAGES) {
  const page = addPage();
  for (const [heading, steps] of Object.entries(sections)) drawSection(page, heading, steps);
}
const json = JSON.stringify({ base64: await pdf.saveAsBase64() }, null, 2);
await writeFile(new URL('procedure.json', import.meta.url), `${json}\n`);
