// Runs a POI session on Jest's fake timers, against a fake gateway.
import { createPoiSession } from '../../live/poiSession';
import { createReadingCache } from '../../live/readingCache';
import { clock as systemClock } from '../../services/clock';
import { createObservable } from '../../utils/observable';
import { createFakeFiles } from '../fakes/files';
import { createFakeGateway } from '../fakes/readItems';
import { buildConnection, buildDataPoint, buildPoi } from '../support/builders';

export const START_TIME = new Date(2027, 0, 8, 10, 0, 0).getTime();

export function resetFakeTimers() {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllTimers();
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Moves only the wall time, as a clock change does, or a sleep that the monotonic time skips. */
export function shiftWallTime(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

/** `points` are overrides of buildDataPoint; a point's id defaults to its address. */
export function createHarness({
  points = [{ address: 'units' }],
  values = { units: 1482 },
  charts = [],
  connections = [buildConnection()],
  files = createFakeFiles(),
  gateway = createFakeGateway(values),
  getGateway = () => gateway,
  random = 0,
} = {}) {
  const clock = { ...systemClock, getRandom: () => random };
  const network = createObservable({ isConnected: true, type: 'WIFI' });
  const callbacks = { onAlarmEntry: jest.fn(), onOutcomeChange: jest.fn() };
  const dataPoints = points.map((point) => buildDataPoint({ id: point.address, ...point }));
  const session = createPoiSession({
    poi: buildPoi({ dataPoints, charts }),
    connections,
    clock,
    network,
    cache: createReadingCache({ files, clock }),
    cacheKey: 'poi',
    createReader: (connection) => (items, options) =>
      getGateway(connection).readItems(connection, items, options),
    ...callbacks,
  });
  return {
    session,
    gateway,
    network,
    files,
    ...callbacks,
    getTile: (pointIndex = 0) => session.getSnapshot().tiles[pointIndex],
    listStates: () => session.getSnapshot().tiles.map((tile) => tile.state),
    getStatus: () => session.getSnapshot().status,
    listProblemCodes: () => session.getSnapshot().problems.map((problem) => problem.code),
    listRequestTimes: () => gateway.requests.map(({ time }) => time - gateway.requests[0].time),
  };
}

/** Creates a harness, shows its screen and lets the first response arrive. */
export async function openSession(options) {
  const harness = createHarness(options);
  harness.session.setVisible(true);
  await advanceTime(0);
  return harness;
}
