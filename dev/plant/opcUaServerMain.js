// A real OPC UA server on loopback. It runs as the child of opcUaServer.js, which sends it
// `{ requestId, command, payload }` messages and gets `{ requestId, error }` back.
import path from 'node:path';
import {
  coerceNodeId,
  DataType,
  LogLevel,
  MessageSecurityMode,
  OPCUACertificateManager,
  OPCUAServer,
  setLogLevel,
  StatusCodes,
  VariantArrayType,
} from 'node-opcua';

const DATA_TYPES_BY_TYPEOF = {
  number: 'Double',
  string: 'String',
  boolean: 'Boolean',
  bigint: 'Int64',
};

let server;

async function startServer(options) {
  const { port, pkiDirectory, users, securityModes, maxNodesPerRead, namespaceUris } = options;
  const createCertificateManager = (name) =>
    new OPCUACertificateManager({
      rootFolder: path.join(pkiDirectory, name),
      automaticallyAcceptUnknownCertificate: options.trustsClients ?? true,
    });
  server = new OPCUAServer({
    host: '127.0.0.1',
    hostname: '127.0.0.1',
    port,
    serverCertificateManager: createCertificateManager('server'),
    userCertificateManager: createCertificateManager('users'),
    securityModes: securityModes?.map((mode) => MessageSecurityMode[mode]),
    allowAnonymous: !users,
    userManager: { isValidUser: (name, password) => users?.[name] === password },
    serverCapabilities: { maxSessions: 100, operationLimits: { maxNodesPerRead } },
  });
  await server.initialize();
  namespaceUris.forEach((uri) => server.engine.addressSpace.registerNamespace(uri));
  setVariables(options.variables);
  await server.start();
}

function toLibraryValue(value, dataType) {
  if (dataType === 'StatusCode') return StatusCodes[value];
  if (typeof value !== 'bigint') return value;
  return [value >> 32n, value].map((word) => Number(BigInt.asUintN(32, word)));
}

function createVariant({ value, dataType = DATA_TYPES_BY_TYPEOF[typeof value] ?? 'Null' }) {
  return {
    dataType: DataType[dataType],
    arrayType: Array.isArray(value) ? VariantArrayType.Array : VariantArrayType.Scalar,
    value: toLibraryValue(value, dataType),
  };
}

function findOrAddNode(address, dataType) {
  const { addressSpace } = server.engine;
  const namespaceArray = addressSpace.getNamespaceArray().map(({ namespaceUri }) => namespaceUri);
  const nodeId = coerceNodeId(address, { namespaceArray });
  const node = addressSpace.findNode(nodeId);
  if (node?.getBasicDataType() === dataType) return node;

  // A node cannot change its type, so a value of another type gets a new node.
  if (node) addressSpace.deleteNode(node);
  return addressSpace.getNamespace(nodeId.namespace).addVariable({
    nodeId,
    browseName: { name: address, namespaceIndex: nodeId.namespace },
    dataType: dataType === DataType.Null ? 'BaseDataType' : dataType,
    valueRank: -2, // Scalar or array.
    accessLevel: 'CurrentRead',
  });
}

function setVariables(variables) {
  for (const variable of variables) {
    const { address, status = 'Good', sourceTime } = variable;
    const variant = createVariant(variable);
    const node = findOrAddNode(address, variant.dataType);
    node.setValueFromSource(variant, StatusCodes[status], sourceTime && new Date(sourceTime));
  }
}

const COMMANDS = { startServer, setVariables };

setLogLevel(LogLevel.Error);
process.on('disconnect', () => process.exit());
process.on('message', async ({ requestId, command, payload }) => {
  try {
    await COMMANDS[command](payload);
    process.send({ requestId });
  } catch (error) {
    process.send({ requestId, error });
  }
});
