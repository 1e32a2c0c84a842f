// One ODBC connection, used for one query at a time by a worker process.
import odbc from 'odbc';
import { ItemError, SLOW_QUERY_MESSAGE } from '../../errors.js';
import { QUERY_TIMEOUT_SECONDS, RECONNECT_INTERVAL_MS } from '../../limits.js';
import { DIALECTS } from './dialects.js';

const TIMEOUT_STATES = ['HYT00', '57014'];

export function getDriverMessage(error) {
  return (error.odbcErrors?.[0]?.message ?? error.message).split('\n')[0];
}

async function openConnection({ connectionString, dialect }) {
  const { driverOptions, setupStatements } = DIALECTS[dialect];
  const connection = await odbc.connect({
    connectionString: `${connectionString.replace(/;$/, '')};${driverOptions}`,
    // Rows as objects would lose the first of two columns with the same name.
    fetchArray: true,
  });
  try {
    for (const statement of setupStatements) await connection.query(statement);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function createDatabase(config) {
  let connection;
  let lastAttempt;
  let lastAttemptTime = -Infinity;

  /** Resolves once the database has answered, replacing a connection that was lost. */
  async function ensureConnected() {
    try {
      if (connection) return await connection.query('SELECT 1');
    } catch {
      await connection.close().catch(() => {});
      connection = undefined;
      lastAttemptTime = -Infinity;
    }
    if (performance.now() - lastAttemptTime >= RECONNECT_INTERVAL_MS) {
      lastAttemptTime = performance.now();
      lastAttempt = openConnection(config);
    }
    connection = await lastAttempt;
  }

  async function fetchInTransaction(sql) {
    await connection.beginTransaction();
    try {
      const options = { cursor: true, fetchSize: 1, timeout: QUERY_TIMEOUT_SECONDS };
      const cursor = await connection.query(sql, options);
      return await cursor.fetch().finally(() => cursor.close());
    } finally {
      await connection.rollback();
    }
  }

  /** Resolves with at most one row. An ItemError means that the query, not the database, failed. */
  async function fetchFirstRow(sql) {
    try {
      return await fetchInTransaction(sql);
    } catch (error) {
      if (TIMEOUT_STATES.includes(error.odbcErrors?.[0]?.state)) {
        throw new ItemError('TIMEOUT', SLOW_QUERY_MESSAGE);
      }
      // Drivers report a lost connection in many ways; this throws if that was the cause.
      await connection.query('SELECT 1');
      throw new ItemError(
        'BAD_QUERY',
        `The database refused the query: ${getDriverMessage(error)}`,
      );
    }
  }

  return { ensureConnected, fetchFirstRow };
}
