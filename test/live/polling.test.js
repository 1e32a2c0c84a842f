import { createFakeGateway } from '../fakes/readItems';
import { buildConnection } from '../support/builders';
import { advanceTime, createHarness, openSession, resetFakeTimers } from './sessionHarness';

const listAddresses = (request) => request.items.map((item) => item.address);

function buildManyPoints(count) {
  const points = Array.from({ length: count }, (_, index) => ({ address: `tag${index}` }));
  return { points, values: Object.fromEntries(points.map(({ address }) => [address, 1])) };
}

function createGateway(fields) {
  return Object.assign(createFakeGateway({ units: 1482 }), fields);
}

beforeEach(resetFakeTimers);

describe('schedule', () => {
  test('points that are due together share one request', async () => {
    const points = [{ address: 'fast' }, { address: 'slow', pollSeconds: 2 }];
    const { gateway } = await openSession({ points, values: { fast: 1, slow: 2 } });
    await advanceTime(2000);
    expect(gateway.requests.map(listAddresses)).toEqual([
      ['fast', 'slow'],
      ['fast'],
      ['fast', 'slow'],
    ]);
  });

  test('response latency does not make the schedule drift', async () => {
    const { listRequestTimes } = await openSession({ gateway: createGateway({ delayMs: 370 }) });
    await advanceTime(100_000);
    expect(listRequestTimes()).toEqual(Array.from({ length: 101 }, (_, index) => index * 1000));
  });

  test('4 s responses at a 1 s poll do not pile up', async () => {
    const { listRequestTimes, getTile } = await openSession({
      gateway: createGateway({ delayMs: 4000 }),
    });
    await advanceTime(12_500);
    expect(listRequestTimes()).toEqual([0, 4000, 8000, 12_000]);
    expect(getTile()).toMatchObject({ state: 'live', value: 1482 });
  });

  test('a request is aborted after 5 s', async () => {
    const { gateway } = await openSession({ gateway: createGateway({ delayMs: 60_000 }) });
    await advanceTime(4999);
    expect(gateway.requests[0].signal.aborted).toBe(false);
    await advanceTime(1);
    expect(gateway.requests[0].signal.aborted).toBe(true);
  });

  test('a frozen connection does not delay another', async () => {
    const gateways = { frozen: createGateway({ delayMs: 60_000 }), healthy: createGateway() };
    const { listStates } = await openSession({
      connections: Object.keys(gateways).map((id) => buildConnection({ id })),
      points: Object.keys(gateways).map((id) => ({ id, address: 'units', connectionId: id })),
      getGateway: (connection) => gateways[connection.id],
    });
    await advanceTime(10_000);
    expect(gateways.healthy.requests).toHaveLength(11);
    expect(listStates()).toEqual(['stale', 'live']);
  });

  test('more than 500 points are split into requests that the gateway accepts', async () => {
    const { gateway } = await openSession(buildManyPoints(1100));
    expect(gateway.requests.map((request) => request.items.length)).toEqual([500, 500, 100]);
  });

  test.each([
    [
      'a network change',
      ({ network }) => network.setState({ isConnected: true, type: 'CELLULAR' }),
    ],
    ['a refresh', ({ session }) => session.readAllNow()],
    ['a resume', ({ session }) => [false, true].forEach(session.setVisible)],
  ])('%s reads at once', async (name, trigger) => {
    const harness = await openSession({ points: [{ address: 'units', pollSeconds: 300 }] });
    await advanceTime(700);
    trigger(harness);
    expect(harness.listRequestTimes()).toEqual([0, 700]);
  });
});

describe('visibility', () => {
  test('a session makes no request before it is visible', async () => {
    const { gateway, session } = createHarness();
    session.readAllNow();
    await advanceTime(5000);
    expect(gateway.requests).toEqual([]);
  });

  test('hiding leaves no timer running', async () => {
    const { session } = await openSession();
    session.setVisible(false);
    await advanceTime(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the response to an abandoned request is dropped', async () => {
    const { session, gateway, getTile } = await openSession({
      gateway: createGateway({ delayMs: 500 }),
    });
    session.setVisible(false);
    gateway.delayMs = 60_000;
    session.setVisible(true);
    await advanceTime(1000);
    expect(getTile().state).toBe('waiting');
  });
});

describe('retries', () => {
  const openFailingSession = (pollSeconds, options) =>
    openSession({
      points: [{ address: 'units', pollSeconds }],
      gateway: createGateway({ errorCode: 'UNREACHABLE' }),
      ...options,
    });

  test('come every 2 s, then every 10 s after a minute', async () => {
    const { listRequestTimes } = await openFailingSession(300);
    await advanceTime(80_000);
    expect(listRequestTimes().slice(-5)).toEqual([56_000, 58_000, 60_000, 70_000, 80_000]);
  });

  test('come at the poll interval where that is shorter', async () => {
    const { listRequestTimes } = await openFailingSession(1);
    await advanceTime(90_000);
    expect(listRequestTimes().slice(-2)).toEqual([89_000, 90_000]);
  });

  test('are shortened by jitter', async () => {
    const { listRequestTimes } = await openFailingSession(300, { random: 0.5 });
    await advanceTime(2000);
    expect(listRequestTimes()).toEqual([0, 1800]);
  });

  test('apply to an item that timed out alone', async () => {
    const values = { units: { value: null, quality: 'bad', error: { code: 'TIMEOUT' } } };
    const { getTile } = await openSession({
      points: [{ address: 'units', pollSeconds: 300 }],
      values,
    });
    values.units = 7;
    await advanceTime(2000);
    expect(getTile()).toMatchObject({ state: 'live', value: 7 });
  });
});

describe('a refused key', () => {
  const openRefusedSession = () => openSession({ gateway: createGateway({ errorCode: 'AUTH' }) });

  test('stops the polling', async () => {
    const { gateway } = await openRefusedSession();
    await advanceTime(60_000);
    expect(gateway.requests).toHaveLength(1);
  });

  test('is reported with the message of the gateway', async () => {
    const { session } = await openRefusedSession();
    expect(session.getSnapshot().problems).toMatchObject([
      { code: 'AUTH', message: 'Fake AUTH message' },
    ]);
  });

  test('is tried again on Retry', async () => {
    const { gateway, session, getTile } = await openRefusedSession();
    gateway.errorCode = undefined;
    session.readAllNow();
    await advanceTime(0);
    expect(getTile().state).toBe('live');
  });
});

describe('a gateway that fails the whole request for one unknown address', () => {
  function openWithMissingAddresses(pointCount, missingIndexes) {
    const { points, values } = buildManyPoints(pointCount);
    for (const index of missingIndexes) delete values[`tag${index}`];
    return openSession({ points, values });
  }

  test('leaves nine of ten points live', async () => {
    const { getStatus, getTile } = await openWithMissingAddresses(10, [6]);
    await advanceTime(120_000);
    expect(getTile(6).state).toBe('notFound');
    expect(getStatus()).toMatchObject({ badge: 'live', liveCount: 9, troubleCount: 1 });
  });

  test('is asked for that address only on its own', async () => {
    const { gateway } = await openWithMissingAddresses(10, [6]);
    gateway.requests.length = 0;
    await advanceTime(2000);
    const batches = gateway.requests.map(listAddresses).filter((batch) => batch.includes('tag6'));
    expect(batches).toEqual([['tag6'], ['tag6']]);
  });

  test('makes the tile live again when the address returns', async () => {
    const { gateway, getTile } = await openWithMissingAddresses(10, [6]);
    gateway.values.tag6 = 5;
    await advanceTime(3000);
    expect(getTile(6)).toMatchObject({ state: 'live', value: 5 });
    expect(gateway.requests.at(-1).items).toHaveLength(10);
  });

  test('keeps the rest live when half of 100 addresses are unknown', async () => {
    const evenIndexes = Array.from({ length: 50 }, (_, index) => index * 2);
    const { gateway, getStatus } = await openWithMissingAddresses(100, evenIndexes);
    gateway.delayMs = 400;
    await advanceTime(30_000);
    expect(getStatus()).toMatchObject({ badge: 'live', liveCount: 50 });
  });

  test('is reported as a problem when it knows no address at all', async () => {
    const { listProblemCodes } = await openWithMissingAddresses(2, [0, 1]);
    expect(listProblemCodes()).toEqual(['NOT_FOUND']);
  });
});

describe('responses', () => {
  function openWithResponseFilter(filterItems) {
    const gateway = createFakeGateway({ first: 1, second: 2 });
    const readItems = async (...parameters) => filterItems(await gateway.readItems(...parameters));
    return openSession({
      points: [{ address: 'first' }, { address: 'second' }],
      gateway: { readItems },
    });
  }

  test('are matched by id, not by order', async () => {
    const { getTile } = await openWithResponseFilter((items) => items.reverse());
    expect([getTile(0).value, getTile(1).value]).toEqual([1, 2]);
  });

  test('that omit an item leave its tile unanswered', async () => {
    const { listStates, listProblemCodes } = await openWithResponseFilter((items) =>
      items.slice(1),
    );
    expect(listStates()).toEqual(['failed', 'live']);
    expect(listProblemCodes()).toEqual(['UNANSWERED']);
  });

  test('report the outcome of a connection only when it changes', async () => {
    const { onOutcomeChange } = await openSession();
    await advanceTime(10_000);
    expect(onOutcomeChange).toHaveBeenCalledTimes(1);
  });
});
