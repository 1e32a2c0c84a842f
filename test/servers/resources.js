// Free loopback ports and temporary directories for the servers that tests start.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Returns a port below the system's ephemeral range, so that no outgoing connection takes it
 * while its server is being restarted.
 */
export async function findFreePort() {
  const port = randomInt(12_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

export function createTempDirectory() {
  return mkdtemp(path.join(tmpdir(), 'sightglass-'));
}

export function removeDirectory(directory) {
  return rm(directory, { recursive: true, force: true });
}
