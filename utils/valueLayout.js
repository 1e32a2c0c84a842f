// Chooses a font size and line count so that a value fits a box that never changes. Widths are
// estimated, because measuring would cost a layout pass at every poll.

// Of Inter Bold's tabular digits, in em.
const CHARACTER_WIDTH = 0.66;
const UNIT_CHARACTER_WIDTH = 8;

const listLayouts = (lineCount, fontSizes) =>
  fontSizes.map((fontSize) => ({ name: `size${fontSize}x${lineCount}`, fontSize, lineCount }));

export const VALUE_LAYOUTS = [
  ...listLayouts(1, [30, 26, 22, 18, 15]),
  ...listLayouts(2, [15, 13]),
  ...listLayouts(3, [11]),
];

/** Returns the largest layout in which `text` fits `width` with no word broken. */
export function chooseValueLayout(text, unit, width) {
  function fitsLayout({ fontSize, lineCount }) {
    const characterWidth = CHARACTER_WIDTH * fontSize;
    const unitWidth = unit ? (unit.length + 1) * UNIT_CHARACTER_WIDTH : 0;
    if (text.length * characterWidth + unitWidth > width * lineCount) return false;
    return (
      lineCount === 1 || text.split(' ').every((word) => word.length * characterWidth <= width)
    );
  }
  return VALUE_LAYOUTS.find(fitsLayout) ?? VALUE_LAYOUTS.at(-1);
}
