import fc from 'fast-check';
import { MAX_SAMPLE_COUNT, appendSample } from '../../live/trendSamples';
import { START_TIME, advanceTime, openSession, resetFakeTimers } from './sessionHarness';

const FOUR_HOURS_SECONDS = 240 * 60;
const TREND = { kind: 'trend', pointIds: ['units'], windowMinutes: 5 };

/** `getValue(second)` returns undefined for a second without a sample. */
function collectSamples(secondCount, getValue, windowMinutes = 240) {
  let samples = [];
  for (let second = 0; second < secondCount; second += 1) {
    const v = getValue(second);
    if (v !== undefined)
      samples = appendSample(
        samples,
        { t: second * 1000, v },
        { windowMs: windowMinutes * 60_000, pollSeconds: 1 },
      );
  }
  return samples;
}

beforeEach(resetFakeTimers);

test('after 6 minutes a 5-minute trend holds only the last 5', async () => {
  const { session } = await openSession({ charts: [TREND] });
  await advanceTime(6 * 60_000);
  const { samples } = session.getRecord(0);
  expect([samples[0].t - START_TIME, samples.length]).toEqual([60_000, 301]);
});

test('one bad reading leaves a gap', async () => {
  const { session, gateway } = await openSession({ charts: [TREND] });
  for (const reading of [2, { value: null, quality: 'bad' }, 3, 4]) {
    gateway.values.units = reading;
    await advanceTime(1000);
  }
  expect(session.getRecord(0).samples.map((sample) => sample.isAfterGap)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('only a span of over 3 intervals without a sample leaves a gap', () => {
  const samples = collectSamples(8, (second) => ([0, 3, 7].includes(second) ? 1 : undefined));
  expect(samples.map((sample) => sample.isAfterGap)).toEqual([true, false, true]);
});

test('240 minutes at 1 s keep a one-sample spike and a one-sample dip', () => {
  const samples = collectSamples(
    FOUR_HOURS_SECONDS,
    (second) => ({ 1000: 99, 1001: -99 })[second] ?? Math.sin(second),
  );
  expect(samples.filter(({ v }) => Math.abs(v) === 99)).toMatchObject([
    { t: 1_000_000 },
    { t: 1_001_000 },
  ]);
});

test('thinning keeps both edges of a gap', () => {
  const samples = collectSamples(FOUR_HOURS_SECONDS, (second) =>
    second > 500 && second < 510 ? undefined : Math.sin(second),
  );
  const gapIndex = samples.findLastIndex((sample) => sample.isAfterGap);
  expect([samples[gapIndex - 1].t, samples[gapIndex].t]).toEqual([500_000, 510_000]);
});

test('no pattern of outages exceeds 2,000 samples', () => {
  const property = fc.property(
    fc.integer({ min: 5, max: 40 }),
    fc.integer({ min: 30, max: 240 }),
    (period, windowMinutes) => {
      const getValue = (second) => (second % period < 4 ? undefined : Math.sin(second));
      return collectSamples(FOUR_HOURS_SECONDS, getValue, windowMinutes).length <= MAX_SAMPLE_COUNT;
    },
  );
  expect(fc.check(property, { seed: 1, numRuns: 10 }).counterexample).toBeNull();
});

test('setting the clock back drops the samples that now lie in the future', () => {
  const samples = appendSample(
    collectSamples(10, () => 1),
    { t: 1500, v: 2 },
    { windowMs: 60_000, pollSeconds: 1 },
  );
  expect(samples).toMatchObject([{ t: 0 }, { t: 1000 }, { t: 1500, isAfterGap: true }]);
});
