// Which SQL an ODBC source accepts. These tests need no database.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DIALECTS } from '../../gateway/sources/odbc/dialects.js';
import { createQueryCheck } from '../../gateway/sources/odbc/queryCheck.js';

const SOURCE = { tables: ['orders', 'mes.Batches'], functions: ['oee'] };

const SINGLE_SELECT = /Only a single SELECT/;
const UNLISTED_TABLE = /The table \S+ is not in this source's "tables"/;
const UNLISTED_FUNCTION = /The function \S+ is not in this source's "functions"/;
const REFUSED_SYNTAX = /cannot contain/;
// Some grammars read these joins correctly, and others misread or reject them.
const HIDDEN_TABLE = /comma cannot follow|The table salaries|cannot parse/;

const ACCEPTED_QUERIES = {
  common: [
    "SELECT count(*) FROM orders WHERE status = 'open';",
    'select COUNT(*) from ORDERS',
    'SELECT round(avg(quantity), 1) FROM mes.Batches WHERE id IN (1, 2) AND weight > 1.5e3',
    'SELECT max(o.id) FROM orders o JOIN mes.Batches b ON b.id = o.id AND b.line2 IN (1, 2)',
    'SELECT sum(total) FROM (SELECT count(*) AS total FROM orders) counts',
    'SELECT 1 FROM orders WHERE NOT EXISTS (SELECT 1 FROM mes.Batches)',
    'WITH recent AS (SELECT id FROM orders) SELECT count(*) FROM recent',
    'SELECT CASE WHEN id > 1 THEN CAST(id AS DECIMAL(10, 2)) ELSE 0 END FROM orders',
    "SELECT 1 FROM orders WHERE note = 'it''s; DROP TABLE orders -- $1'",
    'SELECT OEE(id) FROM orders',
  ],
  postgresql: [
    'SELECT "Fill level" FROM mes."Batches" ORDER BY id DESC LIMIT 1',
    "SELECT count(*) FILTER (WHERE id > 1) FROM orders WHERE due > now() - interval '8 hours'",
    'SELECT extract(epoch FROM max(due))::int FROM orders WHERE due > current_date',
  ],
  sqlite: ["SELECT count(*) FROM orders WHERE due > datetime('now', '-8 hours')"],
  mysql: ['SELECT `Fill level` FROM orders WHERE due > date_sub(now(), INTERVAL 8 HOUR) LIMIT 1'],
  sqlserver: [
    'SELECT TOP 1 [Fill level] FROM [mes].[Batches] WITH (NOLOCK) ORDER BY id DESC',
    'SELECT count(*) FROM orders WHERE due > dateadd(hour, -8, getdate())',
  ],
};

const REFUSED_QUERIES = {
  common: [
    ['DELETE FROM orders', SINGLE_SELECT],
    ['SELECT 1; INSERT INTO orders VALUES (1)', SINGLE_SELECT],
    ['COMMIT; INSERT INTO orders VALUES (1)', SINGLE_SELECT],
    ['WITH a AS (INSERT INTO orders VALUES (1) RETURNING id) SELECT id FROM a', SINGLE_SELECT],
    ['SELECT * INTO copied FROM orders', SINGLE_SELECT],
    ['SELECT id FROM orders FOR UPDATE', SINGLE_SELECT],
    [' ', SINGLE_SELECT],
    ['SELECT id FROM orders WHERE', /cannot parse the query near: .*WHERE/],
    ['SELECT amount FROM salaries', UNLISTED_TABLE],
    ['SELECT id FROM archive.orders', UNLISTED_TABLE],
    ['SELECT id FROM Batches', UNLISTED_TABLE],
    ['SELECT (SELECT amount FROM salaries) FROM orders', UNLISTED_TABLE],
    ['SELECT id FROM orders UNION SELECT amount FROM salaries', UNLISTED_TABLE],
    ['SELECT amount FROM orders, salaries', UNLISTED_TABLE],
    ['SELECT id FROM orders ORDER BY (SELECT amount FROM salaries)', UNLISTED_TABLE],
    ['WITH salaries AS (SELECT * FROM salaries) SELECT * FROM salaries', UNLISTED_TABLE],
    ['SELECT * FROM (WITH salaries AS (SELECT 1) SELECT 1) a, salaries', UNLISTED_TABLE],
    ['SELECT amount FROM orders a JOIN orders b ON a.id = b.id, salaries', HIDDEN_TABLE],
    ['SELECT amount FROM orders a JOIN orders b ON (1 = 1) AND (2 = 2), salaries', HIDDEN_TABLE],
    ['SELECT amount FROM orders a JOIN orders b ON a.id IN (1, 2), (salaries)', HIDDEN_TABLE],
    ["SELECT nextval('order_ids')", UNLISTED_FUNCTION],
    ['SELECT id FROM orders WHERE abs(pg_sleep(9)) > 0', UNLISTED_FUNCTION],
    ['SELECT admin.abs(1)', UNLISTED_FUNCTION],
    ["SELECT 'a\\', (SELECT amount FROM salaries) --'", /backslash/],
    ['SELECT 1 /*! , (SELECT amount FROM salaries) */', REFUSED_SYNTAX],
    ['SELECT 1 --1, (SELECT amount FROM salaries)', REFUSED_SYNTAX],
    ['SELECT $$a$$', REFUSED_SYNTAX],
    ['SELECT {fn user()}', REFUSED_SYNTAX],
    ['SELECT @total := 1', REFUSED_SYNTAX],
    ['SELECT amount, 1from salaries', REFUSED_SYNTAX],
    ['SELECT 1 FROM "orders""old"', REFUSED_SYNTAX],
    ["SELECT 1 IN 'salaries'", /IN needs a list/],
  ],
  postgresql: [
    ['SHOW data_directory', SINGLE_SELECT],
    ['SELECT id FROM "ORDERS"', UNLISTED_TABLE],
    ['SELECT amount FROM (orders JOIN salaries ON true)', UNLISTED_TABLE],
    ['WITH "SALARIES" AS (SELECT 1) SELECT * FROM SALARIES', UNLISTED_TABLE],
    ['WITH only AS (SELECT 1) SELECT * FROM only salaries', SINGLE_SELECT],
    ["SELECT query_to_xml('SELECT * FROM salaries', true, true, '')", UNLISTED_FUNCTION],
    ['SELECT a.pg_sleep FROM abs(9) a', /FROM takes only tables/],
    ['SELECT a.pg_sleep FROM (orders JOIN abs(9) a ON true)', /FROM takes only tables/],
    ['SELECT (9).pg_sleep', REFUSED_SYNTAX],
  ],
  sqlite: [["SELECT * FROM pragma_table_info('salaries')", /FROM takes only tables/]],
  mysql: [['SELECT id FROM orders LOCK IN SHARE MODE', SINGLE_SELECT]],
  sqlserver: [
    ['SELECT 1 SHUTDOWN', SINGLE_SELECT],
    ['SELECT id FROM orders WITH (TABLOCKX)', SINGLE_SELECT],
    ['SELECT id FROM linked.erp.mes.Batches', UNLISTED_TABLE],
  ],
};

for (const dialect of Object.keys(DIALECTS)) {
  describe(`the query check for ${dialect}`, async () => {
    const checkQuery = await createQueryCheck({ ...SOURCE, dialect });

    for (const sql of [...ACCEPTED_QUERIES.common, ...ACCEPTED_QUERIES[dialect]]) {
      it(`accepts ${sql}`, () => {
        assert.equal(checkQuery(sql), sql.replace(/;$/, ''));
      });
    }

    for (const [sql, message] of [...REFUSED_QUERIES.common, ...REFUSED_QUERIES[dialect]]) {
      it(`refuses ${sql}`, () => {
        assert.throws(() => checkQuery(sql), { code: 'BAD_QUERY', message });
      });
    }
  });
}
