import { REPEAT_TIMEOUT_MS } from '../../constants/scanning';
import { clock } from '../../services/clock';
import { createScanFilter } from '../../utils/scanFilter';

const BATCH_WINDOW_MS = 200;
const FRAME_MS = 50;

let filter;
let scans;

beforeEach(() => {
  jest.useFakeTimers();
  scans = [];
  filter = createScanFilter({
    clock,
    batchWindowMs: BATCH_WINDOW_MS,
    onNewValue: jest.fn(),
    onScan: (values) => scans.push(values),
  });
  filter.resume();
});

function showValues(values, durationMs = BATCH_WINDOW_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    values.forEach(filter.addValue);
    jest.advanceTimersByTime(FRAME_MS);
  }
}

test('a value that stays in view is reported once', () => {
  showValues(['A'], 5 * REPEAT_TIMEOUT_MS);
  expect(scans).toEqual([['A']]);
});

test('a value is reported again after it has been out of view', () => {
  showValues(['A']);
  showValues([], REPEAT_TIMEOUT_MS);
  showValues(['A']);
  expect(scans).toEqual([['A'], ['A']]);
});

test('values from consecutive frames are reported together', () => {
  showValues(['A'], FRAME_MS);
  showValues(['B']);
  expect(scans).toEqual([['A', 'B']]);
});

test('a new value is reported together with an earlier one that is still in view', () => {
  showValues(['A']);
  showValues(['A', 'B']);
  expect(scans).toEqual([['A'], ['A', 'B']]);
});

test('pausing discards the pending batch and later values', () => {
  filter.addValue('A');
  filter.pause();
  showValues(['B']);
  expect(scans).toEqual([]);
});

test('a slow camera start does not count as time out of view', () => {
  showValues(['A']);
  filter.pause();
  filter.resume();
  jest.advanceTimersByTime(2 * REPEAT_TIMEOUT_MS);
  filter.restartTimeouts();
  showValues(['A']);
  expect(scans).toEqual([['A']]);
});

test('a value that left the view before a pause is new after it', () => {
  showValues(['A']);
  showValues([], REPEAT_TIMEOUT_MS);
  filter.pause();
  filter.resume();
  showValues(['A']);
  expect(scans).toEqual([['A'], ['A']]);
});
