import { toSafeFileName } from '../../utils/fileName';

test.each([
  ['Abfüllung 2 水', 'Abfüllung 2 水'],
  ['../../state/role', 'state role'],
  ['Line A: 50% "new"?', 'Line A 50 new'],
  ['...', 'Sightglass'],
])('%p becomes the file name %p', (text, expected) => {
  expect(toSafeFileName(text)).toBe(expected);
});

test('a long name fits the 255 bytes that file systems allow', () => {
  expect(Buffer.byteLength(`${toSafeFileName('𠮷'.repeat(80))}.vds`)).toBeLessThanOrEqual(255);
});
