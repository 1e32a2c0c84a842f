// Starts the real gateway in a child process, for the practice plant and the tests.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startServerProcess } from './serverProcess.js';

/** Returns the Node flags of `npm run gateway`, so that benchmarks measure what a site runs. */
async function readNodeFlags() {
  const { scripts } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  return scripts.gateway.split(' ').filter((word) => word.startsWith('--'));
}

function waitUntilReady(child) {
  return new Promise((resolve) => {
    child.stdout.on('data', (text) => text.includes('Server listening at') && resolve());
  });
}

/** Writes `config` to a file in `directory`, and resolves once the gateway is listening. */
export async function startGatewayProcess({ config, directory, env, onOutput }) {
  const configPath = path.join(directory, 'gateway.json');
  await writeFile(configPath, JSON.stringify(config, null, 2));
  return startServerProcess({
    moduleUrl: new URL('../../gateway/main.js', import.meta.url),
    args: ['--config', configPath],
    nodeFlags: await readNodeFlags(),
    env,
    onOutput,
    waitUntilReady,
  });
}
