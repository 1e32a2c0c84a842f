// The child process behind worker.js. For each `{ config, address }` it sends `{ isStarted }` once
// the database has answered, then `{ reading }`; or `{ failure }` if the database is unreachable.
import { ItemError, toFailedReading } from '../../errors.js';
import { createDatabase, getDriverMessage } from './database.js';
import { createQueryCheck } from './queryCheck.js';
import { toReading } from './readings.js';

let database;
let checkQuery;

// The driver's text may name hosts and accounts, so it goes to the log only, as `cause`.
function describeFailure(error) {
  const message = error.odbcErrors
    ? "The gateway cannot connect to the database. The gateway's log has the reason."
    : 'The gateway cannot load its odbc package. Install unixODBC, then run npm ci again.';
  return { message, cause: { message: getDriverMessage(error) } };
}

async function runQuery({ config, address }) {
  database ??= createDatabase(config);
  checkQuery ??= await createQueryCheck(config);
  try {
    await database.ensureConnected();
    process.send({ isStarted: true });
    return { reading: toReading(await database.fetchFirstRow(checkQuery(address))) };
  } catch (error) {
    if (error instanceof ItemError) return { reading: toFailedReading(error) };
    return { failure: describeFailure(error) };
  }
}

process.on('message', async (message) => process.send(await runQuery(message)));
// process.exit would wait for a driver call that may never return.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
