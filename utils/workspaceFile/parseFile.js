// Turns the bytes of a .vds or .json file into a validated workspace.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { t } from '../../locales';
import { WorkspaceFileError } from './WorkspaceFileError';
import { parseContent } from './parseContent';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new WorkspaceFileError(t('workspaceFile.badJson', { detail: error.message }));
  }
}

/** Returns `{ id, name, connections, pois }`, or throws a WorkspaceFileError. */
export function parseWorkspaceFile(bytes) {
  const text = legacyHookDecode(bytes, 'utf-8').trim();
  if (text === '') throw new WorkspaceFileError(t('workspaceFile.empty'));
  if (!text.startsWith('{')) throw new WorkspaceFileError(t('workspaceFile.notWorkspace'));
  return parseContent(parseJson(text));
}
