// The real gateway in a child process on a free loopback port, for tests and benchmarks.
//
//   const gateway = await startGateway({
//     sources: { 'line-a': opcUaServer.sourceConfig },
//     allowedOrigins: [new URL(baseURL).origin],    // needed by a browser
//   });
//   gateway.getBaseUrl('line-a');                   // a connection's base URL
//   gateway.key;                                    // random, made for this gateway
//   gateway.freeze();  gateway.resume();            // SIGSTOP and SIGCONT
//   await gateway.kill();  await gateway.restart(); // same port, key and dataDir
//   await gateway.stop();                           // always, at the end
//
// Options are fields of the configuration file, plus `env` for the process's environment.
// The result also has `url`, `dataDir` and `getOutput()`, which returns the log so far.
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { startGatewayProcess } from '../../dev/plant/gatewayProcess.js';
import { createTempDirectory, findFreePort, removeDirectory } from './resources.js';

export function createKey() {
  return randomBytes(24).toString('base64url');
}

export async function startGateway({ env, ...overrides }) {
  const directory = await createTempDirectory();
  const config = {
    listen: { host: '127.0.0.1', port: await findFreePort() },
    keys: [createKey()],
    dataDir: path.join(directory, 'data'),
    ...overrides,
  };
  const gateway = await startGatewayProcess({ config, directory, env });
  const url = `${config.tls ? 'https' : 'http'}://127.0.0.1:${config.listen.port}`;
  return {
    ...gateway,
    key: config.keys[0],
    url,
    dataDir: config.dataDir,
    getBaseUrl: (sourceName) => `${url}/sources/${sourceName}`,
    async stop() {
      await gateway.kill();
      await removeDirectory(directory);
    },
  };
}
