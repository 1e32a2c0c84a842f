import { abbreviateText } from '../../utils/abbreviateText';

test('a short query is put on one line', () => {
  expect(abbreviateText('SELECT 1\n  FROM orders')).toBe('SELECT 1 FROM orders');
});

test('a long address keeps both ends', () => {
  expect(abbreviateText(`ns=2;s=${'x'.repeat(200)}.Speed`)).toMatch(/^ns=2;s=x{25}…x{26}\.Speed$/);
});
