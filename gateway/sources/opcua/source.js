// A source on an OPC UA server, or on an OPC DA server behind a DA-to-UA wrapper. It holds one
// session, drops it at the first failure, and opens another when the next request arrives.
import { format } from 'node:util';
import { setErrorLogger, setWarningLogger, VariableIds } from 'node-opcua-client';
import { RequestError, toFailedReading } from '../../errors.js';
import { SOURCE_TIMEOUT_MS } from '../../limits.js';
import { checkAddressLength } from '../values.js';
import { withTimeout } from '../withTimeout.js';
import { parseTagPath } from './daWrappers.js';
import { describeFailure } from './failureMessages.js';
import { createNodeId, parseNodeId } from './nodeIds.js';
import { toReading } from './readings.js';
import { openSession } from './session.js';

const RECONNECT_DELAY_MS = 500;

/** Keeps the library's console output out of the structured log, except at debug level. */
export function redirectLibraryLog(log) {
  const logMessage = (_context, ...parts) => log.debug(format(...parts));
  setWarningLogger(logMessage);
  setErrorLogger(logMessage);
}

export function createOpcUaSource(config, certificateStore) {
  const parseAddress = config.protocol === 'opcda' ? parseTagPath : parseNodeId;
  let currentAttempt = null;

  function forgetAttempt(attempt) {
    if (currentAttempt === attempt) currentAttempt = null;
  }

  function startAttempt() {
    const attempt = openSession(config, certificateStore, () => forgetAttempt(attempt));
    attempt.catch(() => setTimeout(forgetAttempt, RECONNECT_DELAY_MS, attempt));
    return attempt;
  }

  async function withSession(operation) {
    const deadline = performance.now() + SOURCE_TIMEOUT_MS;
    const attempt = (currentAttempt ??= startAttempt());
    let session;
    try {
      session = await withTimeout(attempt, SOURCE_TIMEOUT_MS);
      return await withTimeout(operation(session), Math.round(deadline - performance.now()));
    } catch (error) {
      if (session && currentAttempt === attempt) {
        forgetAttempt(attempt);
        session.close();
      }
      if (error instanceof RequestError) throw error;
      throw new RequestError('TIMEOUT', describeFailure(error), { cause: error });
    }
  }

  function resolveAddress(address, namespaceUris) {
    try {
      checkAddressLength(address);
      return { nodeId: createNodeId(parseAddress(address, config), namespaceUris) };
    } catch (error) {
      return { reading: toFailedReading(error) };
    }
  }

  async function readAddresses(session, addresses) {
    const items = addresses.map((address) => resolveAddress(address, session.namespaceUris));
    const validItems = items.filter((item) => item.nodeId);
    const dataValues = await session.readNodes(validItems.map((item) => item.nodeId));
    validItems.forEach((item, index) => {
      item.reading = toReading(dataValues[index]);
    });
    return items.map((item) => item.reading);
  }

  return {
    readAddresses: (addresses) => withSession((session) => readAddresses(session, addresses)),
    checkConnection: () =>
      withSession((session) => session.readNodes([VariableIds.Server_ServerStatus_State])),
    close: async () =>
      currentAttempt &&
      withTimeout(
        currentAttempt.then((session) => session.close()),
        1000,
      ).catch(() => {}),
  };
}
