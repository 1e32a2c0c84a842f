// The practice plant's workspace file, and copies of it for a gateway at another address.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const WORKSPACE_PATH = path.join(import.meta.dirname, 'practice.vds');
export const SOURCE_NAME = 'practice';

/** Writes a copy whose connection uses `gatewayUrl` into `directory`, and returns its path. */
export async function writeWorkspaceCopy(gatewayUrl, directory) {
  const workspace = JSON.parse(await readFile(WORKSPACE_PATH, 'utf8'));
  workspace.connections[0].baseUrl = `${gatewayUrl}/sources/${SOURCE_NAME}`;
  const copyPath = path.join(directory, path.basename(WORKSPACE_PATH));
  await writeFile(copyPath, JSON.stringify(workspace, null, 2));
  return copyPath;
}
