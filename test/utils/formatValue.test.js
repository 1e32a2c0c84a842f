import { formatValue } from '../../utils/formatValue';

test.each([
  [1482, 0, '1482'],
  [-0.04, 1, '0.0'],
  [0, 2, '0.00'],
  [2.675, 2, '2.68'],
  [-2.5, 0, '-3'],
  [1e-7, 6, '0.000000'],
  [Number.MAX_SAFE_INTEGER, 0, '9007199254740991'],
  ['9007199254740993', 0, '9007199254740993'],
  ['0042', 2, '0042'],
  [false, 0, 'False'],
  ['', 0, '(empty)'],
  [null, 0, '—'],
])('%p at %i decimals shows as %p', (value, decimals, expected) => {
  expect(formatValue(value, decimals)).toBe(expected);
});
