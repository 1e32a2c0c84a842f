// Wraps a label's text into lines. The printing system chooses the font file, so widths are upper
// bounds for Helvetica Bold and its substitutes, in em.
const MIN_FONT_SIZE = 3;
const LINE_HEIGHT_RATIO = 1.2;
const MONO_WIDTH = 0.61;
const FULL_WIDTH = 1.05;
const PROPORTIONAL_WIDTHS = [
  [/[ fijltI.,:;!'()/-]/, 0.34],
  [/[mwMW@%æÆ]/, FULL_WIDTH],
  [/[a-z0-9ß-ÿ]/, 0.62],
  [/[!-ÿ]/, 0.78],
];

function estimateCharacterWidth(character, font) {
  if (font === 'mono') return /[ -ÿ]/.test(character) ? MONO_WIDTH : FULL_WIDTH;
  return PROPORTIONAL_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;
}

function estimateWidth(text, font) {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidth(character, font), 0);
}

/** Fills lines of at most `maxWidth` em with `words`. A word wider than a line is split anywhere. */
function wrapWords(words, font, maxWidth) {
  const isTooWide = (text) => estimateWidth(text.trimEnd(), font) > maxWidth;
  const lines = [''];
  for (const token of words.flatMap((word) => (isTooWide(word) ? [...word] : word))) {
    if (isTooWide(lines.at(-1) + token)) lines.push(token);
    else lines[lines.length - 1] += token;
  }
  return { lines: lines.map((line) => line.trimEnd()), hasSplitWord: words.some(isTooWide) };
}

/**
 * Returns `[{ text, font, fontSize, x, y }]`, where `y` is the baseline. Text is never truncated:
 * the font shrinks from `maxFontSize` until all of it fits the box. It also shrinks by up to a
 * third to keep a long word on one line.
 */
export function layOutText(text, { font, maxFontSize, x, y, width, height }) {
  const singleLineText = text.normalize('NFC').replace(/\s/g, ' ');
  const words = singleLineText.match(/[^ -]*[ -]|[^ -]+/g);
  if (!words) return [];

  for (let fontSize = maxFontSize; ; fontSize -= 1) {
    const { lines, hasSplitWord } = wrapWords(words, font, width / fontSize);
    const lineHeight = fontSize * LINE_HEIGHT_RATIO;
    const isTooTall = lines.length * lineHeight > height && fontSize > MIN_FONT_SIZE;
    if (isTooTall || (hasSplitWord && fontSize > (maxFontSize * 2) / 3)) continue;
    return lines.map((line, index) => ({
      text: line,
      font,
      fontSize,
      x,
      y: y + fontSize + index * lineHeight,
    }));
  }
}
