// Draws a laid-out Code Sheet as a PDF, since a page cannot ask the browser to print to a file.
// PDF coordinates start at the bottom left corner.
// pdf-lib's UMD build is used because its default entry needs tslib 1, which fails under Metro.
import { PDFDocument, StandardFonts, rgb } from 'pdf-lib/dist/pdf-lib.min.js';
import { CUT_LINE_WIDTH, LABEL_COLORS } from '../../../constants/scanning';

const FONTS = {
  regular: { pdfName: StandardFonts.Helvetica, weight: 'normal', family: 'Helvetica, sans-serif' },
  bold: { pdfName: StandardFonts.HelveticaBold, weight: 'bold', family: 'Helvetica, sans-serif' },
  mono: { pdfName: StandardFonts.CourierBold, weight: 'bold', family: 'monospace' },
};
const LATIN_1_PATTERN = /^[ -~¡-ÿ]*$/;
const PIXELS_PER_POINT = 6;
const DESCENT_RATIO = 0.3;

function parseColor(hexColor) {
  return rgb(...hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255));
}

/** The standard PDF fonts have only Western European glyphs, so the browser draws other text. */
async function drawLineAsImage(page, { text, font, fontSize, x, y }) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  const pixelSize = fontSize * PIXELS_PER_POINT;
  const cssFont = `${FONTS[font].weight} ${pixelSize}px ${FONTS[font].family}`;
  context.font = cssFont;
  canvas.width = context.measureText(text).width + 1;
  canvas.height = pixelSize * (1 + DESCENT_RATIO);
  // Resizing a canvas resets its context.
  context.font = cssFont;
  context.fillText(text, 0, pixelSize);
  page.drawImage(await page.doc.embedPng(canvas.toDataURL()), {
    x,
    y: page.getHeight() - y - fontSize * DESCENT_RATIO,
    width: canvas.width / PIXELS_PER_POINT,
    height: canvas.height / PIXELS_PER_POINT,
  });
}

async function drawLabel(page, { frame, qr, lines }, pdfFonts) {
  const pageHeight = page.getHeight();
  const color = parseColor(LABEL_COLORS.ink);
  page.drawRectangle({
    ...frame,
    y: pageHeight - frame.y - frame.height,
    borderColor: parseColor(LABEL_COLORS.cutLine),
    borderWidth: CUT_LINE_WIDTH,
  });
  page.drawSvgPath(qr.path, { x: qr.x, y: pageHeight - qr.y, scale: qr.scale, color });
  for (const line of lines) {
    const { text, font, fontSize, x, y } = line;
    if (LATIN_1_PATTERN.test(text)) {
      page.drawText(text, { x, y: pageHeight - y, font: pdfFonts[font], size: fontSize, color });
    } else {
      await drawLineAsImage(page, line);
    }
  }
}

/** Resolves with the bytes of the PDF. */
export async function renderCodeSheetPdf({ width, height, pages }) {
  const pdf = await PDFDocument.create();
  const pdfFonts = Object.fromEntries(
    Object.entries(FONTS).map(([font, { pdfName }]) => [font, pdf.embedStandardFont(pdfName)]),
  );
  for (const labels of pages) {
    const page = pdf.addPage([width, height]);
    for (const label of labels) await drawLabel(page, label, pdfFonts);
  }
  return pdf.save();
}
