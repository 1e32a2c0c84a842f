// A source on a database. Each address is a SQL query, which runs in a pool of worker processes.
import { LRUCache } from 'lru-cache';
import { ConfigError, createFailedReading, RequestError } from '../../errors.js';
import { createWorkerPool } from './workerPool.js';

// A query that timed out is not run again for this long, so that it does not delay every poll
// of its batch or keep the database busy.
const SLOW_QUERY_RETRY_MS = 10_000;

export async function createOdbcSource(name, config) {
  // Only the workers use this optional package, but its absence should show at start-up.
  await import('odbc').catch((error) => {
    throw new ConfigError(
      `sources.${name}: Cannot load the odbc package; see docs/gateway.md. ${error.message}`,
    );
  });

  const pool = createWorkerPool(config);
  const pendingOutcomesByAddress = new Map();
  const slowOutcomesByAddress = new LRUCache({ max: 1000, ttl: SLOW_QUERY_RETRY_MS });

  async function startQuery(address) {
    const pendingOutcome = pool.runQuery(address);
    pendingOutcomesByAddress.set(address, pendingOutcome);
    const outcome = await pendingOutcome;
    pendingOutcomesByAddress.delete(address);
    if (outcome.reading?.error?.code === 'TIMEOUT') slowOutcomesByAddress.set(address, outcome);
    return outcome;
  }

  function getOutcome(address) {
    return (
      slowOutcomesByAddress.get(address) ??
      pendingOutcomesByAddress.get(address) ??
      startQuery(address)
    );
  }

  async function readAddresses(addresses) {
    const outcomes = await Promise.all(addresses.map(getOutcome));
    if (outcomes.every((outcome) => outcome.failure)) {
      const { message, cause } = outcomes[0].failure;
      throw new RequestError('TIMEOUT', message, { cause });
    }
    return outcomes.map(
      ({ reading, failure }) => reading ?? createFailedReading('TIMEOUT', failure.message),
    );
  }

  return { readAddresses, checkConnection: () => readAddresses(['SELECT 1']), close: pool.close };
}
