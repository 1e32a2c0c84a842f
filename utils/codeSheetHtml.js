// Draws a laid-out Code Sheet as HTML for the system's print engine: one SVG a page.
import { CUT_LINE_WIDTH, LABEL_COLORS } from '../constants/scanning';

// A drawing as tall as the paper can overflow by a rounding error and add a blank page.
const BOTTOM_CLEARANCE = 24;

// iOS and Android map CSS lengths to paper differently, so a page is sized by its width alone.
const STYLE_SHEET = `
  @page { margin: 0; }
  body { margin: 0; }
  svg { display: block; width: 100%; break-inside: avoid; fill: ${LABEL_COLORS.ink}; }
  svg + svg { break-before: page; }
  rect { fill: none; stroke: ${LABEL_COLORS.cutLine}; stroke-width: ${CUT_LINE_WIDTH}; }
  text { font-family: Helvetica, Arial, sans-serif; white-space: pre; }
  .bold { font-weight: bold; }
  .mono { font-family: Menlo, monospace; font-weight: bold; }`;

function escapeText(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function renderLine({ text, font, fontSize, x, y }) {
  return `<text class="${font}" font-size="${fontSize}" x="${x}" y="${y}">${escapeText(text)}</text>`;
}

function renderLabel({ frame, qr, lines }) {
  return [
    `<rect x="${frame.x}" y="${frame.y}" width="${frame.width}" height="${frame.height}"/>`,
    `<path transform="translate(${qr.x} ${qr.y}) scale(${qr.scale})" d="${qr.path}"/>`,
    ...lines.map(renderLine),
  ].join('');
}

export function renderCodeSheetHtml({ width, height, pages }) {
  const viewBox = `0 0 ${width} ${height - BOTTOM_CLEARANCE}`;
  const head = `<meta charset="utf-8"><style>${STYLE_SHEET}</style>`;
  const body = pages
    .map((labels) => `<svg viewBox="${viewBox}">${labels.map(renderLabel).join('')}</svg>`)
    .join('');
  return `<!DOCTYPE html><html><head>${head}</head><body>${body}</body></html>`;
}
