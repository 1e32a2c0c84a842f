// The practice plant behind a real gateway, both on free loopback ports.
//
//   const practice = await startPracticePlant({ allowedOrigins: [new URL(baseURL).origin] });
//   practice.workspacePath;    // dev/plant/practice.vds, pointed at this gateway
//   practice.gateway.key;      // see gateway.js for its other members
//   await practice.plant.pinValue('ns=2;s=Line1.Units', 2100);
//   practice.plant.freeze();   // also resume, kill and restart, as in opcUaServer.js
//   await practice.stop();     // always, at the end
//
// The argument holds extra fields of the gateway's configuration.
import { startPlant } from '../../dev/plant/plant.js';
import { SOURCE_NAME, writeWorkspaceCopy } from '../../dev/plant/workspace.js';
import { startGateway } from './gateway.js';
import { createTempDirectory, findFreePort, removeDirectory } from './resources.js';

export async function startPracticePlant(gatewayConfig = {}) {
  const directory = await createTempDirectory();
  const plant = await startPlant({ port: await findFreePort(), pkiDirectory: directory });
  const gateway = await startGateway({
    sources: { [SOURCE_NAME]: plant.sourceConfig },
    ...gatewayConfig,
  });
  return {
    plant,
    gateway,
    workspacePath: await writeWorkspaceCopy(gateway.url, directory),
    async stop() {
      await Promise.all([gateway.stop(), plant.stop()]);
      await removeDirectory(directory);
    },
  };
}
