// An ODBC source on SQLite, whose driver ignores timeouts and cuts integers by default.
// It runs together with the PostgreSQL tests, since both need ODBC drivers.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { startGateway } from '../servers/gateway.js';
import { DATABASE_SKIP_REASON, runOdbcSql } from '../servers/postgres.js';
import { createTempDirectory, removeDirectory } from '../servers/resources.js';
import { readAddress, waitUntilConnected } from './support.js';

const SETUP_STATEMENTS = [
  'CREATE TABLE counters (units integer)',
  'INSERT INTO counters VALUES (5000000000)',
  `CREATE VIEW endless AS
     WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids) SELECT id FROM ids`,
];

describe('an ODBC source on SQLite', { skip: DATABASE_SKIP_REASON }, () => {
  let directory;
  let gateway;

  const runQuery = (sql) => readAddress(gateway, 'local', sql);

  before(async () => {
    directory = await createTempDirectory();
    const connectionString = `Driver=SQLite3;Database=${path.join(directory, 'plant.db')}`;
    for (const statement of SETUP_STATEMENTS) await runOdbcSql(connectionString, statement);
    const tables = ['counters', 'endless'];
    gateway = await startGateway({
      sources: {
        local: { protocol: 'odbc', dialect: 'sqlite', connectionString, tables, maxConnections: 1 },
      },
    });
    await waitUntilConnected(gateway, 'local');
  });
  after(async () => {
    await gateway?.stop();
    await removeDirectory(directory);
  });

  it('keeps an integer of more than 32 bits', async () => {
    assert.equal((await runQuery('SELECT units FROM counters')).value, 5_000_000_000);
  });

  it('frees its only connection from a query that never ends', async () => {
    assert.equal((await runQuery('SELECT count(*) FROM endless')).error.code, 'TIMEOUT');
    await waitUntilConnected(gateway, 'local');
    assert.equal((await runQuery('SELECT count(*) FROM counters')).value, 1);
  });
});
