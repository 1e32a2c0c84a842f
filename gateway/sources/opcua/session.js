// One OPC UA session, from connecting to closing. It never reconnects, because the library
// queues reads with no timeout while it does: the source opens a new session instead.
import {
  AttributeIds,
  DataTypeExtractStrategy,
  OPCUAClient,
  UserTokenType,
  VariableIds,
} from 'node-opcua-client';
import { SOURCE_TIMEOUT_MS } from '../../limits.js';
import { withTimeout } from '../withTimeout.js';

// A small controller needs seconds for the handshake. Requests do not wait this long.
const CONNECT_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 1000;
// Controllers allow few sessions, so an abandoned one should expire soon.
const SESSION_TIMEOUT_MS = 30_000;

function getUserIdentity(user) {
  if (!user) return { type: UserTokenType.Anonymous };
  return { type: UserTokenType.UserName, userName: user.name, password: user.password };
}

/** Starts connecting. The session closes itself at its first failure or timeout. */
export function createSession(config, certificateStore) {
  const client = OPCUAClient.create({
    ...certificateStore,
    securityMode: config.security,
    securityPolicy: config.security === 'None' ? 'None' : config.securityPolicy,
    // Servers often advertise a host name that differs from the one that reaches them.
    endpointMustExist: false,
    connectionStrategy: { maxRetry: 0 },
    keepSessionAlive: true,
    requestedSessionTimeout: SESSION_TIMEOUT_MS,
    // By default, the first read of a structure downloads every type that the server has.
    dataTypeExtractStrategy: DataTypeExtractStrategy.Lazy,
  });
  let clientSession;
  let maxNodesPerRead = Infinity;
  let isClosed = false;

  async function close() {
    if (isClosed) return;
    isClosed = true;
    // A dead server cannot acknowledge the disconnection, and nothing depends on it.
    await withTimeout(client.disconnect(), CLOSE_TIMEOUT_MS).catch(() => {});
  }

  async function closeOnFailure(promise, timeoutMs) {
    try {
      return await withTimeout(promise, timeoutMs);
    } catch (error) {
      close();
      throw error;
    }
  }

  async function readInChunks(nodeIds) {
    const nodes = nodeIds.map((nodeId) => ({ nodeId, attributeId: AttributeIds.Value }));
    const dataValues = [];
    for (let start = 0; start < nodes.length; start += maxNodesPerRead) {
      dataValues.push(...(await clientSession.read(nodes.slice(start, start + maxNodesPerRead))));
    }
    return dataValues;
  }

  async function connect() {
    await client.connect(config.endpoint);
    client.once('close', close);
    clientSession = await client.createSession(getUserIdentity(config.user));
    const [limit] = await readInChunks([
      VariableIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerRead,
    ]);
    // A limit that is 0 or missing means no limit.
    maxNodesPerRead = limit.value.value || Infinity;
  }

  return {
    connected: closeOnFailure(connect(), CONNECT_TIMEOUT_MS),
    readNodes: (nodeIds) => closeOnFailure(readInChunks(nodeIds), SOURCE_TIMEOUT_MS),
    isClosed: () => isClosed,
    close,
  };
}
