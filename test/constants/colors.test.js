import { PALETTES } from '../../constants/colors';

const TONES = ['supporting', 'primary', 'success', 'danger', 'warning'];

const TEXT_ON_SURFACE_PAIRS = [
  ...['text', 'faint', ...TONES].flatMap((text) =>
    ['page', 'card', 'field'].map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['supporting', 'warningTint'],
  ['onFill', 'primary'],
  ['onFill', 'danger'],
  ['bannerText', 'bannerFill'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = Number.parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasEnoughContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= 4.5;
}

describe.each(Object.entries(PALETTES))('the %s palette', (name, colors) => {
  test('gives text a contrast of 4.5:1 on its surfaces', () => {
    expect(
      TEXT_ON_SURFACE_PAIRS.filter(
        ([text, surface]) => !hasEnoughContrast(colors[text], colors[surface]),
      ),
    ).toEqual([]);
  });

  test('gives series numbers a contrast of 4.5:1 on their swatches', () => {
    expect(colors.series.filter((color) => !hasEnoughContrast(color, colors.onFill))).toEqual([]);
  });
});
