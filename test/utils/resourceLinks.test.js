import { buildResourceUrl } from '../../utils/resourceLinks';
import { buildPoi } from '../support/builders';

const poi = buildPoi({ name: 'Füller & Co', codeValue: 'F#2' });

test.each([
  ['+1 (202) 555-0143', 'tel:+12025550143'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(0)20 7946 0000', 'tel:02079460000'],
  ['202.555.0143 ext. 12', 'tel:2025550143,12'],
  ['\u202a+1 202\u2011555\u20110143\u202c', 'tel:+12025550143'],
  ['*71#', 'tel:*71%23'],
])('the phone number "%s" is dialled as %s', (value, expected) => {
  expect(buildResourceUrl({ kind: 'phone', value }, poi)).toBe(expected);
});

test('an e-mail draft has the POI as its subject, encoded as text', () => {
  expect(buildResourceUrl({ kind: 'email', value: 'r&d@example.com' }, poi)).toBe(
    'mailto:r%26d@example.com?subject=F%C3%BCller%20%26%20Co%20(F%232)',
  );
});

test('a link gets a lower-case scheme and encoded spaces, which Android and iOS need', () => {
  const resource = { kind: 'url', value: 'HTTP://intranet/Line A/Plan.pdf' };
  expect(buildResourceUrl(resource, poi)).toBe('http://intranet/Line%20A/Plan.pdf');
});

test.each(['file:///documents/state.json', 'intent://scan', 'javascript:void(0)'])(
  'the stored link "%s" gives no URL',
  (value) => {
    expect(buildResourceUrl({ kind: 'url', value }, poi)).toBeUndefined();
  },
);
