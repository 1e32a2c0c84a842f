import {
  advanceTime,
  createHarness,
  openSession,
  resetFakeTimers,
  shiftWallTime,
} from './sessionHarness';

const HOUR_MS = 3_600_000;
const OFFLINE = { isConnected: false, type: 'NONE' };
const BAD_ITEM = { value: null, quality: 'bad' };

beforeEach(resetFakeTimers);

describe('before the first answer', () => {
  test('the badge says Connecting and nothing warns', () => {
    const { session, getStatus, listProblemCodes } = createHarness();
    session.setVisible(true);
    expect(getStatus()).toMatchObject({ badge: 'connecting', troubleCount: 0 });
    expect(listProblemCodes()).toEqual([]);
  });

  test('a POI with no points has no badge', async () => {
    const { getStatus } = await openSession({ points: [] });
    expect(getStatus().badge).toBeUndefined();
  });
});

describe('stale', () => {
  test('comes exactly 3 poll intervals after the last good reading, with a reason', async () => {
    const { gateway, getStatus, listProblemCodes } = await openSession();
    gateway.delayMs = 60_000;
    await advanceTime(2999);
    expect(getStatus().badge).toBe('live');
    await advanceTime(1);
    expect(getStatus().badge).toBe('stale');
    expect(listProblemCodes()).toEqual(['SLOW']);
  });

  test('keeps the last value, its time and its alarm', async () => {
    const { gateway, getTile } = await openSession({
      points: [{ address: 'units', alarmHigh: 1000 }],
    });
    gateway.errorCode = 'TIMEOUT';
    await advanceTime(3000);
    expect(getTile()).toMatchObject({
      state: 'stale',
      isCurrent: false,
      value: 1482,
      timeText: '10:00:00',
      alarm: 'high',
    });
  });

  test('does not count a past alarm as a current one', async () => {
    const { gateway, getStatus } = await openSession({
      points: [{ address: 'units', alarmHigh: 1000 }],
    });
    gateway.errorCode = 'TIMEOUT';
    await advanceTime(3000);
    expect(getStatus()).toMatchObject({ alarmCount: 0, troubleCount: 1 });
  });

  test('is not awaited to grey a failed read, even at a 300 s poll', async () => {
    const harness = await openSession({ points: [{ address: 'units', pollSeconds: 300 }] });
    harness.gateway.errorCode = 'UNREACHABLE';
    await advanceTime(300_000);
    expect(harness.getTile().state).toBe('failed');
    expect(harness.listProblemCodes()).toEqual(['UNREACHABLE']);
  });

  test('ends with the first response, which shows a limit crossed meanwhile', async () => {
    const { gateway, getTile } = await openSession({
      points: [{ address: 'units', alarmHigh: 2000 }],
    });
    gateway.errorCode = 'UNREACHABLE';
    await advanceTime(20_000);
    Object.assign(gateway, { errorCode: undefined, values: { units: 2100 } });
    await advanceTime(1000);
    expect(getTile()).toMatchObject({ state: 'live', alarm: 'high' });
  });
});

describe('quality', () => {
  const points = [{ address: 'units' }, { address: 'sensor', alarmHigh: 80 }];
  const openWithSensor = (sensor) => openSession({ points, values: { units: 1, sensor } });

  test('an uncertain reading shows its value and its alarm', async () => {
    const { getTile } = await openWithSensor({ value: 90, quality: 'uncertain' });
    expect(getTile(1)).toMatchObject({ state: 'uncertain', value: 90, alarm: 'high' });
  });

  test('an uncertain reading is also stale after 3 intervals', async () => {
    const { getTile } = await openWithSensor({ value: 90, quality: 'uncertain' });
    await advanceTime(3000);
    expect(getTile(1)).toMatchObject({ state: 'uncertainStale', value: 90, alarm: 'high' });
  });

  test('a bad reading replaces the last value and raises no alarm', async () => {
    const { gateway, getTile } = await openWithSensor(90);
    gateway.values.sensor = BAD_ITEM;
    await advanceTime(10_000);
    expect(getTile(1)).toMatchObject({ state: 'bad', value: null, alarm: undefined });
  });

  test.each([BAD_ITEM, { value: 5, quality: 'uncertain' }])(
    'one $quality sensor among good ones leaves the badge Live',
    async (item) => {
      const { getStatus } = await openWithSensor(item);
      await advanceTime(10_000);
      expect(getStatus()).toMatchObject({ badge: 'live', troubleCount: 1 });
    },
  );

  test('the badge is Stale when no point has a good reading', async () => {
    const { getStatus } = await openSession({ values: { units: BAD_ITEM } });
    expect(getStatus().badge).toBe('stale');
  });

  test.each([0, false, ''])('%p is a live value', async (value) => {
    const { getTile } = await openSession({ values: { units: value } });
    expect(getTile()).toMatchObject({ state: 'live', value });
  });
});

describe('network', () => {
  test('losing it shows Offline and greys the values at once', async () => {
    const { network, getStatus, getTile, listProblemCodes } = await openSession();
    network.setState(OFFLINE);
    expect(getStatus().badge).toBe('offline');
    expect(getTile()).toMatchObject({ state: 'offline', value: 1482 });
    expect(listProblemCodes()).toEqual(['OFFLINE']);
  });

  test('a read that succeeds overrides a report of no network', async () => {
    const { network, getStatus } = await openSession();
    network.setState(OFFLINE);
    await advanceTime(0);
    expect(getStatus().badge).toBe('live');
  });
});

describe('time', () => {
  test('a value is grey in the first snapshot after a resume', async () => {
    const { session, getTile } = await openSession();
    session.setVisible(false);
    session.setVisible(true);
    expect(getTile()).toMatchObject({ state: 'cached', value: 1482 });
  });

  test('a value from another day shows its date', async () => {
    const { session, getTile } = await openSession();
    session.setVisible(false);
    shiftWallTime(24 * HOUR_MS);
    session.setVisible(true);
    expect(getTile().timeText).toBe('2027-01-08 10:00');
  });

  test('a sleep that the monotonic time skips makes a value stale and starts a read', async () => {
    const { gateway, getTile } = await openSession({
      points: [{ address: 'units', pollSeconds: 300 }],
    });
    gateway.delayMs = 4000;
    shiftWallTime(HOUR_MS);
    await advanceTime(1500);
    expect(getTile().state).toBe('stale');
    expect(gateway.requests).toHaveLength(2);
  });

  test('a response that waited through a sleep is not fresh', async () => {
    const { gateway, getTile } = await openSession();
    gateway.delayMs = 100;
    await advanceTime(1000);
    shiftWallTime(HOUR_MS);
    await advanceTime(100);
    expect(getTile().state).toBe('stale');
  });

  test('setting the clock back does not delay Stale', async () => {
    const { gateway, getTile } = await openSession();
    gateway.delayMs = 60_000;
    shiftWallTime(-HOUR_MS);
    await advanceTime(3000);
    expect(getTile().state).toBe('stale');
  });
});

describe('the alarm haptic', () => {
  async function countHaptics(readings) {
    const points = [{ address: 'units', alarmHigh: 80 }];
    const { gateway, onAlarmEntry } = await openSession({ points, values: { units: 70 } });
    for (const reading of readings) {
      gateway.values.units = reading;
      await advanceTime(1000);
    }
    return onAlarmEntry.mock.calls.length;
  }

  test('fires once for a value that hovers at its limit', async () => {
    expect(await countHaptics(Array(20).fill([81, 79]).flat())).toBe(1);
  });

  test('fires again after 10 s within the limits', async () => {
    expect(await countHaptics([81, ...Array(10).fill(70), 81])).toBe(2);
  });

  test('is not repeated after bad readings', async () => {
    expect(await countHaptics([81, ...Array(15).fill(BAD_ITEM), 81])).toBe(1);
  });
});
