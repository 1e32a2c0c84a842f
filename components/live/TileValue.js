// The value and unit of a tile, sized to fit a box that never changes.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/fonts';
import { Text } from '../kit';

export const VALUE_HEIGHT = 40;

const FONT_SIZES = [30, 26, 22, 18, 15, 13, 11];
const MAX_WRAPPED_FONT_SIZE = 15;
// Inter Bold's tabular digits, in em. Measuring would cost a layout pass at every poll.
const CHARACTER_WIDTH = 0.66;
const UNIT_CHARACTER_WIDTH = 9;

/** Prefers one line. On two lines, the longest word still fits unbroken where a size allows it. */
function chooseLayout(text, unit, width) {
  const fitsWidth = (characterCount, fontSize, available) =>
    characterCount * CHARACTER_WIDTH * fontSize <= available;
  const unitWidth = unit ? (unit.length + 0.5) * UNIT_CHARACTER_WIDTH : 0;
  const singleLineSize = FONT_SIZES.find((size) => fitsWidth(text.length, size, width - unitWidth));
  if (singleLineSize >= MAX_WRAPPED_FONT_SIZE) return { fontSize: singleLineSize, lineCount: 1 };

  const longestWordLength = Math.max(...text.split(' ', 20).map((word) => word.length));
  const wrappedSize = FONT_SIZES.find(
    (size) =>
      size <= MAX_WRAPPED_FONT_SIZE &&
      fitsWidth(longestWordLength, size, width) &&
      fitsWidth(text.length, size, 2 * width),
  );
  return wrappedSize
    ? { fontSize: wrappedSize, lineCount: 2 }
    : { fontSize: FONT_SIZES.at(-1), lineCount: 3 };
}

const Unit = memo(function Unit({ unit, color, isSmall }) {
  return (
    <Text variant="note" color={color} style={isSmall && styles.smallUnit}>
      {` ${unit}`}
    </Text>
  );
});

export function TileValue({ text, unit, appearance, width, fontScale }) {
  const { fontSize, lineCount } = chooseLayout(text, unit, width / fontScale);
  const size = {
    fontSize,
    lineHeight: Math.floor(VALUE_HEIGHT / lineCount),
    height: VALUE_HEIGHT * fontScale,
  };
  return (
    <Text color={appearance.valueColor} numberOfLines={lineCount} style={[styles.value, size]}>
      {text}
      {Boolean(unit) && <Unit unit={unit} color={appearance.detailColor} isSmall={lineCount > 1} />}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] },
  smallUnit: { fontSize: 11 },
});
