// An ODBC source on a real PostgreSQL, with a superuser's account that could do anything.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startGateway } from '../servers/gateway.js';
import { DATABASE_SKIP_REASON, startDatabase } from '../servers/postgres.js';
import {
  readAddress,
  readAddresses,
  waitForSharedReadsToExpire,
  waitUntil,
  waitUntilConnected,
} from './support.js';

const SETUP_SQL = `
  CREATE TABLE orders AS SELECT generate_series(1, 3) AS id;
  CREATE TABLE salaries AS SELECT 90000 AS amount;
  CREATE SEQUENCE order_ids;
  CREATE VIEW slow AS SELECT 1 AS id FROM pg_sleep(30);
  CREATE VIEW numbering AS SELECT nextval('order_ids') AS id;
  CREATE VIEW settings AS SELECT current_setting('work_mem') AS work_mem;
  CREATE VIEW million AS SELECT generate_series(1, 1000000) AS id`;

describe('an ODBC source on PostgreSQL', { skip: DATABASE_SKIP_REASON }, () => {
  let database;
  let gateway;

  const runQuery = (sql) => readAddress(gateway, 'mes', sql);

  async function countRows(fromClause) {
    const [{ count }] = await database.runSql(`SELECT count(*) FROM ${fromClause}`);
    return Number(count);
  }

  before(async () => {
    database = await startDatabase(SETUP_SQL);
    const tables = ['orders', 'slow', 'numbering', 'settings', 'million'];
    const source = { ...database.sourceConfig, tables };
    gateway = await startGateway({
      sources: {
        mes: source,
        single: { ...source, maxConnections: 1, functions: ['SET_CONFIG'] },
        misconfigured: { ...source, connectionString: 'Driver={No such driver}' },
      },
    });
    for (const name of ['mes', 'single']) await waitUntilConnected(gateway, name);
  });
  after(async () => {
    await gateway?.stop();
    await database?.stop();
  });

  describe('values', () => {
    for (const [sql, expectedValue] of [
      ['SELECT count(*) FROM orders', 3],
      ['SELECT id, 0 AS id FROM orders ORDER BY 1 DESC', 3],
      ['SELECT 9007199254740993', '9007199254740993'],
      ['SELECT true', true],
      ['SELECT false', false],
      ['SELECT CAST(72.1 AS real)', 72.1],
      ['SELECT 12.50', 12.5],
      ["SELECT '0042 水?'", '0042 水?'],
      ["SELECT CAST('2025-03-04 10:15:02' AS timestamp)", '2025-03-04 10:15:02'],
    ]) {
      it(`gives ${JSON.stringify(expectedValue)} for ${sql}`, async () => {
        const { value, quality } = await runQuery(sql);
        assert.deepEqual([value, quality], [expectedValue, 'good']);
      });
    }

    for (const [sql, expectedMessage] of [
      ['SELECT id FROM orders WHERE id < 0', /no row/],
      ['SELECT max(id) FROM orders WHERE id < 0', /NULL/],
      ["SELECT CAST('NaN' AS real)", /NaN/],
      ['SELECT CAST(9007199254740993 AS numeric)', /Cast it to text/],
      ['SELECT missing FROM orders', /column "missing" does not exist/],
      ['SELECT amount FROM salaries', /The table salaries is not in/],
    ]) {
      it(`marks only ${sql} as bad, with the reason`, async () => {
        const { items } = await readAddresses(gateway, 'single', [sql, 'SELECT 7']);
        assert.deepEqual([items[0].value, items[0].quality, items[1].value], [null, 'bad', 7]);
        assert.match(items[0].error.message, expectedMessage);
      });
    }

    it('fetches only the first of a million rows', async () => {
      // Computing the thousandth row would divide by zero.
      assert.equal((await runQuery('SELECT 999 / (1000 - id) FROM million')).value, 1);
    });
  });

  describe('writes', () => {
    for (const sql of [
      'SELECT 1; INSERT INTO orders VALUES (4)',
      'COMMIT; INSERT INTO orders VALUES (4)',
      'WITH a AS (INSERT INTO orders VALUES (4) RETURNING id) SELECT id FROM a',
    ]) {
      it(`changes nothing for ${sql}`, async () => {
        assert.equal((await runQuery(sql)).error.code, 'BAD_QUERY');
        assert.equal(await countRows('orders'), 3);
      });
    }

    it('stops a write that is hidden in a listed view', async () => {
      assert.match((await runQuery('SELECT id FROM numbering')).error.message, /read-only/);
      assert.equal(await countRows('order_ids WHERE is_called'), 0);
    });

    it('rolls back what a listed function changed', async () => {
      const changeSql = "SELECT set_config('work_mem', '77MB', false)";
      assert.equal((await readAddress(gateway, 'single', changeSql)).value, '77MB');
      const [expected] = await database.runSql('SELECT work_mem FROM settings');
      const item = await readAddress(gateway, 'single', 'SELECT work_mem FROM settings');
      assert.equal(item.value, expected.work_mem);
    });
  });

  describe('slow queries', () => {
    it('gives TIMEOUT to the slow item and serves the rest of its batch', async () => {
      const { items } = await readAddresses(gateway, 'single', ['SELECT id FROM slow', 'SELECT 8']);
      assert.deepEqual([items[0].error.code, items[1].value], ['TIMEOUT', 8]);
    });

    it('cancels the query on the database', async () => {
      await runQuery('SELECT id + 1 FROM slow');
      const sleepingSessions =
        "pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'";
      assert.equal(await countRows(sleepingSessions), 0);
    });

    it('does not run the query again on the next poll', async (context) => {
      await runQuery('SELECT id + 2 FROM slow');
      await waitForSharedReadsToExpire();
      // With the database frozen, running the query would fail the whole request.
      database.freeze();
      context.after(() => database.resume());
      assert.match((await runQuery('SELECT id + 2 FROM slow')).error.message, /more than 1 s/);
    });

    it('does not hold up another source while every connection is busy', async () => {
      const slowQueries = [1, 2, 3, 4].map((factor) => `SELECT id * ${factor} FROM slow`);
      const pendingReply = readAddresses(gateway, 'mes', slowQueries);
      const first = await Promise.race([pendingReply, readAddress(gateway, 'single', 'SELECT 9')]);
      await pendingReply;
      assert.equal(first.value, 9);
    });
  });

  it("logs the driver's reason for a failed connection, and does not send it", async () => {
    await waitUntil(() => gateway.getOutput().includes('No such driver'));
    const { status, error } = await readAddresses(gateway, 'misconfigured', []);
    assert.equal(status, 504);
    assert.doesNotMatch(error.message, /No such driver/);
  });
});
