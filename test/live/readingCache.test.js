import { MAX_CACHE_LENGTH, createReadingCache } from '../../live/readingCache';
import { clock } from '../../services/clock';
import { createFakeFiles } from '../fakes/files';
import { buildConnection } from '../support/builders';
import { advanceTime, createHarness, openSession, resetFakeTimers } from './sessionHarness';

const charts = [{ kind: 'trend', pointIds: ['units'], windowMinutes: 5 }];

/** Polls for 2 s, closes the POI for a minute, and opens it with a gateway that takes 1 s. */
async function reopenAfterRestart(options) {
  const { session, files } = await openSession({ charts });
  await advanceTime(2000);
  session.setVisible(false);
  await advanceTime(60_000);
  const harness = createHarness({ charts, files, ...options });
  harness.gateway.delayMs = 1000;
  harness.session.setVisible(true);
  await advanceTime(0);
  return harness;
}

beforeEach(resetFakeTimers);

test('a reading survives a restart as a grey value with its time', async () => {
  const { getTile } = await reopenAfterRestart();
  expect(getTile()).toMatchObject({ state: 'cached', value: 1482, timeText: '10:00:02' });
});

test('samples survive a restart, with a gap for the time off screen', async () => {
  const { session } = await reopenAfterRestart();
  await advanceTime(1000);
  expect(session.getRecord(0).samples.map((sample) => sample.isAfterGap)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test.each([
  ['address', { points: [{ id: 'units', address: 'other' }] }],
  ['baseUrl', { connections: [buildConnection({ baseUrl: 'http://127.0.0.1:1/other' })] }],
  [
    'connection',
    {
      connections: [buildConnection({ id: 'other' })],
      points: [{ address: 'units', connectionId: 'other' }],
    },
  ],
])('changing the %s drops the old reading and samples', async (name, options) => {
  const { session, getTile } = await reopenAfterRestart(options);
  expect(getTile()).toMatchObject({ state: 'waiting', value: null });
  expect(session.getRecord(0).samples).toEqual([]);
});

test('the least recently saved entry is evicted at the size cap', async () => {
  const cache = createReadingCache({ files: createFakeFiles(), clock });
  for (const key of ['first', 'second', 'third']) {
    await cache.saveEntry(key, { text: 'x'.repeat(MAX_CACHE_LENGTH * 0.4) });
    await advanceTime(1);
  }
  const entries = await Promise.all(['first', 'second', 'third'].map(cache.loadEntry));
  expect(entries.map(Boolean)).toEqual([false, true, true]);
});

test('a truncated cache file counts as no cache', async () => {
  const files = createFakeFiles();
  const cache = createReadingCache({ files, clock });
  await cache.saveEntry('poi', { value: 1 });
  await files.writeFile([...files.contents.keys()][0], '{"val');
  expect(await cache.loadEntry('poi')).toBeUndefined();
});
