// `npm run dev`: starts the practice plant, the gateway, and Expo on the dev entry.
// Everything listens on loopback, unless --lan opens the gateway and Expo to a phone.
import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { copyBrowserAssets } from './copyBrowserAssets.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { FAULT_ACTIONS, startFaultControl } from './plant/faultControl.js';
import { startGatewayProcess } from './plant/gatewayProcess.js';
import { startPlant } from './plant/plant.js';
import {
  APP_PORT,
  DATA_DIRECTORY,
  FAULT_CONTROL_PORT,
  GATEWAY_KEY,
  GATEWAY_PORT,
  PLANT_PORT,
} from './plant/settings.js';
import { SOURCE_NAME, WORKSPACE_PATH, writeWorkspaceCopy } from './plant/workspace.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

/** Returns the address at which clients reach this computer. --address picks among several. */
function getHostAddress() {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, address: { type: 'string' } },
  });
  return values.address ?? (values.lan ? findLanAddress() : LOOPBACK_ADDRESS);
}

async function startServers(host) {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const plant = await startPlant({
    port: PLANT_PORT,
    pkiDirectory: path.join(DATA_DIRECTORY, 'plant'),
  });
  const gateway = await startGatewayProcess({
    directory: DATA_DIRECTORY,
    config: {
      listen: { host: host === LOOPBACK_ADDRESS ? host : '0.0.0.0', port: GATEWAY_PORT },
      keys: [GATEWAY_KEY],
      dataDir: 'gateway',
      sources: { [SOURCE_NAME]: plant.sourceConfig },
      allowedOrigins: ['localhost', LOOPBACK_ADDRESS, host].map(
        (name) => `http://${name}:${APP_PORT}`,
      ),
    },
    onOutput: (text) => process.stdout.write(text),
  });
  await startFaultControl({ plant, gateway }, FAULT_CONTROL_PORT);
}

function startExpo(host) {
  const hostFlag = host === LOOPBACK_ADDRESS ? '--localhost' : '--lan';
  const startArguments = ['start', '--dev-client', hostFlag, '--port', APP_PORT, 'dev'];
  const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', ...startArguments], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => expo.kill());
}

async function printSummary(host) {
  const gatewayUrl = `http://${host}:${GATEWAY_PORT}`;
  const isLoopback = host === LOOPBACK_ADDRESS;
  const workspacePath = isLoopback
    ? WORKSPACE_PATH
    : await writeWorkspaceCopy(gatewayUrl, DATA_DIRECTORY);
  console.log(`
  App        http://${isLoopback ? 'localhost' : host}:${APP_PORT}
  Gateway    ${gatewayUrl}/sources/${SOURCE_NAME}
  Key        ${GATEWAY_KEY}
  Workspace  ${workspacePath}
  Faults     node dev/plant/fault.js ${FAULT_ACTIONS.join('|')} plant|gateway
  Phone      ${isLoopback ? 'npm run dev -- --lan' : "open the app's address in a development build"}

  Ctrl-C stops everything.
`);
}

// An explicit exit runs the 'exit' handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

try {
  const host = getHostAddress();
  await copyBrowserAssets();
  await startServers(host);
  startExpo(host);
  await printSummary(host);
} catch (error) {
  console.error(`Cannot start: ${error.message}`);
  process.exit(1);
}
