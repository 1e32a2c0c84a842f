import { buildTrendPath, createValueScale, findSampleAt } from '../../utils/trendGeometry';

const IDENTITY_SCALES = { getX: (time) => time, getY: (value) => value };
const SAMPLES = [
  { t: 0, v: 1 },
  { t: 10, v: 2 },
  { t: 100, v: 3, isAfterGap: true },
];

test('a path draws no line across a gap', () => {
  expect(buildTrendPath(SAMPLES, IDENTITY_SCALES)).toBe('M0 1h0L10 2M100 3h0');
});

test('a stepped path holds each value until the next sample', () => {
  expect(buildTrendPath(SAMPLES.slice(0, 2), { ...IDENTITY_SCALES, isStepped: true })).toBe(
    'M0 1h0H10V2',
  );
});

test('a spike inside one pixel column is drawn', () => {
  const samples = [5, 99, 6].map((v, index) => ({ t: index / 10, v }));
  expect(buildTrendPath(samples, IDENTITY_SCALES)).toContain('V99');
});

test('a value scale covers the limits as well as the samples', () => {
  const [low, high] = createValueScale(
    [{ point: { alarmHigh: 50 }, samples: SAMPLES }],
    [100, 0],
    3,
  ).domain();
  expect(low).toBeLessThanOrEqual(1);
  expect(high).toBeGreaterThanOrEqual(50);
});

test('the cursor reads the nearest sample on a line', () => {
  expect(findSampleAt(SAMPLES, 7, 1).v).toBe(2);
});

test('the cursor reads nothing inside a gap', () => {
  expect(findSampleAt(SAMPLES, 50, 5)).toBeUndefined();
});
