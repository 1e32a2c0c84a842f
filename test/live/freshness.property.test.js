// The product's promise, over random histories of responses, delays, errors, clock jumps, focus
// and network changes. The test keeps its own true time, which includes sleep.
import fc from 'fast-check';
import { ReadError } from '../../utils/ReadError';
import { advanceTime, createHarness, resetFakeTimers, shiftWallTime } from './sessionHarness';

const POINTS = [1, 2, 10].map((pollSeconds) => ({ address: `every${pollSeconds}`, pollSeconds }));
const ITEM_KINDS = ['good', 'good', 'good', 'uncertain', 'bad', 'omitted', 'timeout', 'unknown'];
const ERROR_CODES = ['AUTH', 'TIMEOUT', 'UNREACHABLE', 'INVALID_RESPONSE'];

const buildStep = (type, value) => fc.record({ type: fc.constant(type), value });

const stepArbitrary = fc.oneof(
  { weight: 6, arbitrary: buildStep('advance', fc.integer({ min: 0, max: 7000 })) },
  buildStep('delayMs', fc.constantFrom(0, 50, 900, 4000, 6000, 60_000)),
  buildStep('errorCode', fc.option(fc.constantFrom(...ERROR_CODES), { freq: 2 })),
  buildStep('itemKinds', fc.tuple(...POINTS.map(() => fc.constantFrom(...ITEM_KINDS)))),
  buildStep('isVisible', fc.constantFrom(true, true, false)),
  buildStep('isConnected', fc.boolean()),
  buildStep('clockJump', fc.integer({ min: -600_000, max: 600_000 })),
  buildStep('sleep', fc.integer({ min: 1000, max: 3_600_000 })),
);

function createSimulation() {
  const state = { delayMs: 0, itemKinds: ['good', 'good', 'good'], isVisible: true, sleptMs: 0 };
  const getTrueTime = () => performance.now() + state.sleptMs;
  const violations = [];
  let liveTileCount = 0;

  // A good value is the true time of its response, so a live tile shows its own age.
  function answerItem({ id }) {
    const kind = state.itemKinds[id];
    if (kind === 'unknown') throw new ReadError('NOT_FOUND');
    if (kind === 'omitted') return [];
    if (kind === 'timeout') return { id, value: null, quality: 'bad', error: { code: 'TIMEOUT' } };
    return { id, quality: kind, value: { good: getTrueTime(), uncertain: -1e9, bad: null }[kind] };
  }

  async function readItems(connection, items) {
    if (!state.isVisible) violations.push('request while hidden');
    await new Promise((resolve) => setTimeout(resolve, state.delayMs));
    if (state.errorCode) throw new ReadError(state.errorCode);
    return items.flatMap(answerItem);
  }

  const { session, network } = createHarness({ points: POINTS, gateway: { readItems } });

  function checkTiles() {
    session.getSnapshot().tiles.forEach((tile, index) => {
      if (tile.state !== 'live') return;
      liveTileCount += 1;
      const ageMs = getTrueTime() - (tile.value ?? -Infinity);
      if (ageMs >= 3000 * POINTS[index].pollSeconds)
        violations.push(`tile ${index} is live at age ${ageMs} ms`);
    });
  }

  async function applyStep({ type, value }) {
    if (type === 'advance') await advanceTime(value);
    else if (type === 'clockJump') shiftWallTime(value);
    else if (type === 'isConnected') network.setState({ isConnected: value });
    else if (type === 'sleep') {
      session.setVisible(false);
      state.sleptMs += value;
      shiftWallTime(value);
    } else state[type] = value;
    session.setVisible(state.isVisible);
    checkTiles();
  }

  session.subscribe(checkTiles);
  session.setVisible(true);
  return { applyStep, violations, getLiveTileCount: () => liveTileCount };
}

test('no tile is live without a good reading in 3 intervals, and nothing is read while hidden', async () => {
  let liveTileCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      resetFakeTimers();
      const simulation = createSimulation();
      for (const step of steps) await simulation.applyStep(step);
      liveTileCount += simulation.getLiveTileCount();
      expect(simulation.violations).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 200 });
  // Guards against a vacuous pass.
  expect(liveTileCount).toBeGreaterThan(5000);
});
