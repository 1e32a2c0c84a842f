// The layout of the Code Sheet, in points from the top left corner of a page. Renderers only draw it.
import { buildPayload } from './codePayload';
import { layOutText } from './labelText';
import { buildQrSymbol } from './qrSymbol';

const COLUMN_COUNT = 2;
const ROW_COUNT = 5;
const LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

const LABEL_SIZE = { width: 268, height: 142 };
const QR_BOX = { x: 4, y: 7, size: 128 };
const TEXT_COLUMN = { x: 134, width: 126 };
const TEXT_BOXES = [
  { field: 'name', font: 'bold', maxFontSize: 17, y: 15, height: 52 },
  { field: 'area', font: 'regular', maxFontSize: 11, y: 69, height: 24 },
  { field: 'codeValue', font: 'mono', maxFontSize: 15, y: 102, height: 34 },
];

export function countPages(labelCount) {
  return Math.ceil(labelCount / LABELS_PER_PAGE);
}

function layOutLabel(workspaceId, poi, { x, y }) {
  const symbol = buildQrSymbol(buildPayload(workspaceId, poi.codeValue));
  return {
    frame: { x, y, ...LABEL_SIZE },
    qr: {
      path: symbol.path,
      x: x + QR_BOX.x,
      y: y + QR_BOX.y,
      scale: QR_BOX.size / symbol.moduleCount,
    },
    lines: TEXT_BOXES.flatMap(({ field, ...box }) =>
      layOutText(poi[field] ?? '', {
        ...box,
        x: x + TEXT_COLUMN.x,
        y: y + box.y,
        width: TEXT_COLUMN.width,
      }),
    ),
  };
}

/** The grid of labels is centred on the page. */
function getLabelOrigin(paperSize, index) {
  const column = index % COLUMN_COUNT;
  const row = Math.floor(index / COLUMN_COUNT);
  return {
    x: paperSize.width / 2 + (column - COLUMN_COUNT / 2) * LABEL_SIZE.width,
    y: paperSize.height / 2 + (row - ROW_COUNT / 2) * LABEL_SIZE.height,
  };
}

/** Resolves with `{ width, height, pages }`, where a page is a list of `{ frame, qr, lines }`. */
export async function layOutCodeSheet(workspaceId, pois, paperSize) {
  const pages = [];
  for (let start = 0; start < pois.length; start += LABELS_PER_PAGE) {
    // Encoding hundreds of symbols in one task would block rendering and touches.
    await new Promise((resolve) => setTimeout(resolve));
    const pagePois = pois.slice(start, start + LABELS_PER_PAGE);
    pages.push(
      pagePois.map((poi, index) => layOutLabel(workspaceId, poi, getLabelOrigin(paperSize, index))),
    );
  }
  return { ...paperSize, pages };
}
