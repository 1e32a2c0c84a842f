import fc from 'fast-check';
import { layOutText } from '../../utils/labelText';

const BOX = { font: 'bold', maxFontSize: 17, x: 0, y: 0, width: 126, height: 52 };

const listLines = (text) => layOutText(text, BOX).map((line) => line.text);

test('text wraps between words', () => {
  expect(listLines('Chilled water pump')).toEqual(['Chilled water', 'pump']);
});

test('a long word shrinks to stay on one line', () => {
  expect(listLines('Flaschenreiniger')).toEqual(['Flaschenreiniger']);
});

test('empty text has no lines', () => {
  expect(listLines('')).toEqual([]);
});

test('any name is laid out in full inside its box', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'Wia -水🔧'),
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(name, (text) => {
    expect(listLines(text).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(layOutText(text, BOX).at(-1).y).toBeLessThanOrEqual(BOX.height);
  });
  fc.assert(property, { seed: 4 });
});
