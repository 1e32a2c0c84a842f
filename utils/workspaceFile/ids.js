// Stable UUIDs for the records of a workspace file: the same file gives the same ids on every phone.
import { fromHex } from '@exodus/bytes/hex.js';
import { v5 as createNameBasedUuid, validate as isUuid } from 'uuid';
import { t } from '../../locales';
import { WorkspaceFileError } from './WorkspaceFileError';

/** Changing this derivation would make the records of every hand-written file look new to Merge. */
export function createIdDeriver(workspaceId) {
  // uuid's own parser refuses a GUID that lacks the version bits of RFC 9562.
  const namespace = fromHex(workspaceId.replaceAll('-', ''));
  return (name) => createNameBasedUuid(JSON.stringify(name), namespace);
}

export function createIdRegistry(workspaceId) {
  const deriveId = createIdDeriver(workspaceId);
  const assignedIds = new Set();
  const derivedIds = new Map();
  const occurrenceCounts = new Map();

  /** Returns the UUID that `fileId`, an id as the file spells it, stands for. */
  function resolveId(recordType, fileId) {
    if (isUuid(fileId)) return fileId.toLowerCase();
    // Every data point refers to a connection, and hashing is the slowest step of an import.
    const name = `${recordType} ${fileId}`;
    if (!derivedIds.has(name)) derivedIds.set(name, deriveId(name));
    return derivedIds.get(name);
  }

  // Unlike a list index, a natural key still names the same record after the file is reordered.
  function deriveMissingId(recordType, naturalKey) {
    const name = `${recordType} ${naturalKey}`;
    const occurrence = occurrenceCounts.get(name) ?? 0;
    occurrenceCounts.set(name, occurrence + 1);
    return deriveId(`${occurrence} ${name}`);
  }

  /** Returns the UUID of the record at `path`, from `fileId` or else from `naturalKey`. */
  function assignId(recordType, fileId, naturalKey, path) {
    const id = fileId ? resolveId(recordType, fileId) : deriveMissingId(recordType, naturalKey);
    if (assignedIds.has(id)) {
      throw new WorkspaceFileError(t('workspaceFile.repeatedId', { id: fileId }), [...path, 'id']);
    }
    assignedIds.add(id);
    return id;
  }

  return { assignId, resolveId };
}
