// Sharing reads between requests, on a clock that the tests control.
import assert from 'node:assert/strict';
import { beforeEach, describe, it, mock } from 'node:test';
import { shareReads } from '../../gateway/sources/shareReads.js';

describe('shareReads', () => {
  let time;
  let readSource;
  let readShared;

  const getSourceReads = () => readSource.mock.calls.map((call) => call.arguments[0]);

  beforeEach(() => {
    time = 0;
    readSource = mock.fn(async (addresses) => addresses.map((address) => `${address}@${time}`));
    readShared = shareReads(readSource, () => time);
  });

  it('reads once for 200 concurrent requests', async () => {
    await Promise.all(Array.from({ length: 200 }, () => readShared(['a', 'b'])));
    assert.deepEqual(getSourceReads(), [['a', 'b']]);
  });

  it('reads only the addresses that no recent request has read', async () => {
    await readShared(['a', 'b']);
    await readShared(['b', 'c', 'c']);
    assert.deepEqual(getSourceReads(), [['a', 'b'], ['c']]);
  });

  it('returns shared and new readings in request order', async () => {
    await readShared(['a', 'b']);
    time = 250;
    assert.deepEqual(await readShared(['c', 'b', 'c', 'a']), ['c@250', 'b@0', 'c@250', 'a@0']);
  });

  it('reads again after 250 ms', async () => {
    await readShared(['a']);
    time = 251;
    assert.deepEqual(await readShared(['a']), ['a@251']);
  });

  it('does not join a pending read that started over 250 ms ago', async () => {
    readSource.mock.mockImplementationOnce(() => new Promise(() => {}));
    readShared(['a']);
    time = 251;
    assert.deepEqual(await readShared(['a']), ['a@251']);
  });

  it('rejects every request that shares a failed read', async () => {
    readSource.mock.mockImplementationOnce(() => Promise.reject(new Error('Source is down')));
    const results = await Promise.allSettled([readShared(['a']), readShared(['a', 'b'])]);
    assert.deepEqual(
      results.map((result) => result.status),
      ['rejected', 'rejected'],
    );
  });
});
