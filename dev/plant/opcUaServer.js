// Starts an OPC UA server in a child process and controls its variables. The practice plant and
// the tests share it; test/servers/opcUaServer.js documents the options and methods.
import { on } from 'node:events';
import { startServerProcess } from './serverProcess.js';

// Namespaces 0 and 1 belong to the server, so these are ns=2 and ns=3.
const DEFAULT_NAMESPACE_URIS = ['urn:sightglass:plant', 'urn:sightglass:utilities'];

let lastRequestId = 0;

async function sendCommand(child, command, payload) {
  const requestId = ++lastRequestId;
  // A send fails only if the child has just died, which ends the loop below.
  child.send({ requestId, command, payload }, () => {});
  for await (const [reply] of on(child.setMaxListeners(0), 'message', { close: ['close'] })) {
    if (reply.requestId !== requestId) continue;
    if (reply.error) throw reply.error;
    return;
  }
}

export async function startOpcUaServerProcess({ variables = [], ...options }) {
  // Kept in this process, so that a restarted server has the latest values.
  const variablesByAddress = new Map(variables.map((variable) => [variable.address, variable]));

  const serverProcess = await startServerProcess({
    moduleUrl: new URL('./opcUaServerMain.js', import.meta.url),
    waitUntilReady: (child) =>
      sendCommand(child, 'startServer', {
        namespaceUris: DEFAULT_NAMESPACE_URIS,
        ...options,
        variables: [...variablesByAddress.values()],
      }),
  });

  async function setVariables(changes) {
    const updatedVariables = changes.map((change) => ({
      dataType: variablesByAddress.get(change.address)?.dataType,
      ...change,
    }));
    updatedVariables.forEach((variable) => variablesByAddress.set(variable.address, variable));

    const child = serverProcess.getChild();
    if (!child.connected) return;
    const completion = sendCommand(child, 'setVariables', updatedVariables);
    // A frozen server applies the change when it resumes.
    if (serverProcess.isRunning()) await completion;
  }

  const endpoint = `opc.tcp://127.0.0.1:${options.port}`;
  return {
    ...serverProcess,
    endpoint,
    sourceConfig: { protocol: 'opcua', endpoint, security: 'None' },
    setVariables,
    addVariable: (variable) => setVariables([variable]),
    writeValue: (address, value, details) => setVariables([{ address, value, ...details }]),
  };
}
