// One OPC UA session, from connecting to closing. It never reconnects, because the library
// queues reads with no timeout while it does: the source opens a new session instead.
import { AttributeIds, OPCUAClient, UserTokenType, VariableIds } from 'node-opcua-client';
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

/** Resolves with `{ namespaceUris, readNodes, close }`. `onClose` reports a lost connection. */
export async function openSession(config, certificateStore, onClose) {
  const client = OPCUAClient.create({
    ...certificateStore,
    securityMode: config.security,
    securityPolicy: config.security === 'None' ? 'None' : config.securityPolicy,
    // Servers often advertise a host name that differs from the one that reaches them.
    endpointMustExist: false,
    connectionStrategy: { maxRetry: 0 },
    keepSessionAlive: true,
    requestedSessionTimeout: SESSION_TIMEOUT_MS,
  });

  // A dead server cannot acknowledge the disconnection, and nothing depends on it.
  const close = () => withTimeout(client.disconnect(), CLOSE_TIMEOUT_MS).catch(() => {});

  async function connect() {
    await client.connect(config.endpoint);
    const session = await client.createSession(getUserIdentity(config.user));
    const readChunk = (nodeIds) =>
      session.read(nodeIds.map((nodeId) => ({ nodeId, attributeId: AttributeIds.Value })));

    const [namespaces, readLimit] = await readChunk([
      VariableIds.Server_NamespaceArray,
      VariableIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerRead,
    ]);
    // A limit that is 0 or missing means no limit.
    const chunkSize = readLimit.value.value || Infinity;

    async function readNodes(nodeIds) {
      const dataValues = [];
      for (let start = 0; start < nodeIds.length; start += chunkSize) {
        dataValues.push(...(await readChunk(nodeIds.slice(start, start + chunkSize))));
      }
      return dataValues;
    }

    client.once('close', onClose);
    return { namespaceUris: namespaces.value.value ?? [], readNodes, close };
  }

  try {
    return await withTimeout(connect(), CONNECT_TIMEOUT_MS);
  } catch (error) {
    close();
    throw error;
  }
}
