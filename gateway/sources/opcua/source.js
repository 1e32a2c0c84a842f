// A source on an OPC UA server, or on an OPC DA server behind a DA-to-UA wrapper. It holds one
// session, drops it at the first failure, and opens another when the next request arrives.
import { format } from 'node:util';
import { setErrorLogger, setWarningLogger, VariableIds } from 'node-opcua-client';
import { RequestError, SILENT_SOURCE_MESSAGE, toFailedReading } from '../../errors.js';
import { RECONNECT_INTERVAL_MS, SOURCE_TIMEOUT_MS } from '../../limits.js';
import { checkAddressLength } from '../values.js';
import { withTimeout } from '../withTimeout.js';
import { parseTagPath } from './daWrappers.js';
import { describeFailure } from './failureMessages.js';
import { createNodeId, parseNodeId } from './nodeIds.js';
import { toReading } from './readings.js';
import { createSession } from './session.js';

/** Keeps the library's console output out of the structured log, except at debug level. */
export function redirectLibraryLog(log) {
  const logMessage = (_context, ...parts) => log.debug(format(...parts));
  setWarningLogger(logMessage);
  setErrorLogger(logMessage);
}

export function createOpcUaSource(config, certificateStore) {
  const parseAddress = config.protocol === 'opcda' ? parseTagPath : parseNodeId;
  const hasNamespaceUri = (address) =>
    typeof config.namespace === 'string' || address.startsWith('nsu=');
  let session;
  let sessionStartTime = -Infinity;

  // Within RECONNECT_INTERVAL_MS of a failed attempt, requests get that attempt's error.
  function getSession() {
    const canReconnect = performance.now() - sessionStartTime >= RECONNECT_INTERVAL_MS;
    if (!session || (session.isClosed() && canReconnect)) {
      session = createSession(config, certificateStore);
      sessionStartTime = performance.now();
    }
    return session;
  }

  /** Calls `operation(readNodes)` once connected, all within SOURCE_TIMEOUT_MS. */
  async function runOperation(operation) {
    const deadline = performance.now() + SOURCE_TIMEOUT_MS;
    const { connected, readNodes } = getSession();
    const result = connected.then(() => {
      // Requests that gave up during an outage must not reach the server when it returns.
      if (performance.now() > deadline) throw new RequestError('TIMEOUT', SILENT_SOURCE_MESSAGE);
      return operation(readNodes);
    });
    try {
      return await withTimeout(result, SOURCE_TIMEOUT_MS);
    } catch (error) {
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

  async function readAddresses(readNodes, addresses) {
    // Never cached: a download to the controller can add a namespace or renumber them.
    const [namespaces] = addresses.some(hasNamespaceUri)
      ? await readNodes([VariableIds.Server_NamespaceArray])
      : [];
    const items = addresses.map((address) =>
      resolveAddress(address, namespaces?.value.value ?? []),
    );
    const validItems = items.filter((item) => item.nodeId);
    const dataValues = await readNodes(validItems.map((item) => item.nodeId));
    validItems.forEach((item, index) => {
      item.reading = toReading(dataValues[index]);
    });
    return items.map((item) => item.reading);
  }

  return {
    readAddresses: (addresses) => runOperation((readNodes) => readAddresses(readNodes, addresses)),
    checkConnection: () =>
      runOperation((readNodes) => readNodes([VariableIds.Server_ServerStatus_State])),
    close: () => session?.close(),
  };
}
