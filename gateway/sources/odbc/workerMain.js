// The child process behind worker.js. For each `{ config, address }` it sends `{ isStarted }` once
// the database has answered, then `{ reading }`; or `{ failure }` if the database is unreachable.
import { ItemError, toFailedReading } from '../../errors.js';
import { createDatabase, getDriverMessage } from './database.js';
import { createQueryCheck } from './queryCheck.js';
import { toReading } from './readings.js';

const FAILURE_MESSAGE = "The gateway cannot use the database. The gateway's log has the reason.";

let database;
let checkQuery;

async function runQuery({ config, address }) {
  database ??= createDatabase(config);
  checkQuery ??= await createQueryCheck(config);
  try {
    await database.ensureConnected();
    process.send({ isStarted: true });
    return { reading: toReading(await database.fetchFirstRow(checkQuery(address))) };
  } catch (error) {
    if (error instanceof ItemError) return { reading: toFailedReading(error) };
    // The driver's text may name hosts and accounts, so it goes only to the log, as `cause`.
    return { failure: { message: FAILURE_MESSAGE, cause: { message: getDriverMessage(error) } } };
  }
}

process.on('message', async (message) => process.send(await runQuery(message)));
// process.exit would wait for a driver call that may never return.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
