import { createSessionFactory } from '../../live/sessionFactory';
import { createFakeServices } from '../fakes/services';
import { buildConnection, buildDataPoint, buildPoi } from '../support/builders';
import { advanceTime, resetFakeTimers } from './sessionHarness';

function createFactory() {
  const services = createFakeServices();
  const readItems = jest.fn(async (items) =>
    items.map(({ id }) => ({ id, value: 1, quality: 'good' })),
  );
  const options = {
    poi: buildPoi({ dataPoints: [buildDataPoint()] }),
    connections: [buildConnection()],
    cacheKey: 'poi',
    createReader: () => readItems,
    onOutcomeChange: jest.fn(),
  };
  return {
    factory: createSessionFactory(services),
    appState: services.appState,
    options,
    readItems,
  };
}

beforeEach(resetFakeTimers);

test('a screen takes over a prefetch without reading again', async () => {
  const { factory, options, readItems } = createFactory();
  factory.prefetchSession(options);
  await advanceTime(100);
  const session = factory.getSession(options);
  factory.focusSession(session);
  expect(session.getSnapshot().status.badge).toBe('live');
  expect(readItems).toHaveBeenCalledTimes(1);
});

test('a prefetch that no screen takes over reads only once', async () => {
  const { factory, options, readItems } = createFactory();
  factory.prefetchSession(options);
  await advanceTime(10_000);
  expect(readItems).toHaveBeenCalledTimes(1);
});

test.each([
  ['background', 1],
  ['inactive', 4],
])('3 s in the %s state make %i requests in all', async (state, expectedCount) => {
  const { factory, appState, options, readItems } = createFactory();
  factory.focusSession(factory.getSession(options));
  appState.setState(state);
  await advanceTime(3000);
  expect(readItems).toHaveBeenCalledTimes(expectedCount);
});
