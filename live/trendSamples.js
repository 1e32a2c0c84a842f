// The trend samples of one point: `{ t, v, isAfterGap }`, oldest first, with `t` in wall time.
import { STALE_INTERVAL_COUNT } from '../constants/timing';

export const MAX_SAMPLE_COUNT = 2000;

// Thinning keeps at most 4 samples per bucket, so 4 × 401 + 300 stays under MAX_SAMPLE_COUNT.
const BUCKET_COUNT = 400;
const UNTHINNED_SAMPLE_COUNT = 300;

/** Selects a bucket's low and high, and the outer edges of its gaps. */
function selectIndexes(samples, indexes) {
  const lowIndex = indexes.reduce((best, index) =>
    samples[index].v < samples[best].v ? index : best,
  );
  const highIndex = indexes.reduce((best, index) =>
    samples[index].v >= samples[best].v ? index : best,
  );
  const beforeGapIndex = indexes.find((index) => samples[index + 1].isAfterGap);
  const afterGapIndex = indexes.findLast((index) => samples[index].isAfterGap);
  return [lowIndex, highIndex, beforeGapIndex, afterGapIndex];
}

function thinSamples(samples, windowMs) {
  const thinnedCount = samples.length - UNTHINNED_SAMPLE_COUNT;
  // Buckets are aligned to absolute time, so thinning again loses nothing more.
  const buckets = new Map();
  for (let index = 0; index < thinnedCount; index += 1) {
    const bucketNumber = Math.floor(samples[index].t / (windowMs / BUCKET_COUNT));
    if (!buckets.has(bucketNumber)) buckets.set(bucketNumber, []);
    buckets.get(bucketNumber).push(index);
  }
  const keptIndexes = new Set(
    [...buckets.values()].flatMap((indexes) => selectIndexes(samples, indexes)),
  );

  const keptSamples = [];
  let isAfterGap = false;
  samples.forEach((sample, index) => {
    // A dropped sample passes its gap on, so that no line is drawn across it.
    isAfterGap ||= sample.isAfterGap;
    if (index < thinnedCount && !keptIndexes.has(index)) return;
    keptSamples.push({ t: sample.t, v: sample.v, isAfterGap });
    isAfterGap = false;
  });
  return keptSamples;
}

/** Returns the samples inside `windowMs`, ending with `sample`. May modify `samples`. */
export function appendSample(samples, sample, { windowMs, pollSeconds }) {
  // After the clock is set back, the newest samples lie in the future.
  const wasClockSetBack = samples.at(-1)?.t > sample.t;
  while (samples.at(-1)?.t > sample.t) samples.pop();

  const elapsedMs = sample.t - (samples.at(-1)?.t ?? -Infinity);
  const isAfterGap =
    sample.isAfterGap || wasClockSetBack || elapsedMs > STALE_INTERVAL_COUNT * pollSeconds * 1000;
  samples.push({ t: sample.t, v: sample.v, isAfterGap });
  samples.splice(
    0,
    samples.findIndex(({ t }) => t >= sample.t - windowMs),
  );
  return samples.length > MAX_SAMPLE_COUNT ? thinSamples(samples, windowMs) : samples;
}
