// A real OPC UA server in a child process on a free loopback port, for tests and benchmarks.
//
//   const server = await startOpcUaServer({
//     variables: [{ address: 'ns=2;s=Line1.Units', value: 1482 }],
//   });
//   const gateway = await startGateway({ sources: { 'line-a': server.sourceConfig } });
//
//   await server.writeValue('ns=2;s=Line1.Units', 2100);
//   await server.writeValue('ns=2;s=Line1.Units', 7, { status: 'UncertainLastUsableValue' });
//   await server.addVariable({ address: 'ns=2;s=Line1.Speed', value: 72.1, dataType: 'Float' });
//   await server.setVariables([variable, ...]);   // writes or adds many at once
//   server.freeze();  server.resume();            // SIGSTOP and SIGCONT
//   await server.kill();  await server.restart(); // same port, certificate and latest values
//   await server.stop();                          // always, at the end
//
// A variable is `{ address, value, dataType?, status?, sourceTime? }`. `dataType` and `status`
// are OPC UA names; by default a number is a Double and the status is Good. A value written
// while the server is frozen or killed is served once it is back.
//
// Other options: `namespaceUris` (from ns=2; two by default), `users` ({ name: password }, which
// also refuses anonymous sessions), `securityModes`, `trustsClients` and `maxNodesPerRead`.
import { startOpcUaServerProcess } from '../../dev/plant/opcUaServer.js';
import { createTempDirectory, findFreePort, removeDirectory } from './resources.js';

export async function startOpcUaServer(options = {}) {
  const pkiDirectory = await createTempDirectory();
  const server = await startOpcUaServerProcess({
    port: await findFreePort(),
    pkiDirectory,
    ...options,
  });
  return {
    ...server,
    async stop() {
      await server.kill();
      await removeDirectory(pkiDirectory);
    },
  };
}
