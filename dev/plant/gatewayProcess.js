// Starts the real gateway in a child process, for the practice plant and the tests.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startServerProcess } from './serverProcess.js';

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
    env,
    onOutput,
    waitUntilReady,
  });
}
