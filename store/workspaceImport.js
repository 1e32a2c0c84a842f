// Reads a workspace file, and stores the result of importing it: all of it or nothing.
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../constants/workspaceFile';
import { t } from '../locales';
import { WorkspaceFileError } from '../utils/workspaceFile/WorkspaceFileError';
import { parseWorkspaceFile } from '../utils/workspaceFile/parseFile';
import { buildSecretRef, loadKeyIfReadable } from './gatewayKeys';
import { flushState } from './saveStatus';
import { selectConnections, selectDemoWorkspace, selectWorkspaces } from './selectors';
import { openWorkspace } from './settings';
import { putWorkspace, removeWorkspace } from './workspaces';

/** Resolves with the validated workspace in the file at `uri`. It changes no state. */
export function readWorkspaceFile(uri) {
  return async (dispatch, getState, { files }) => {
    if ((await files.getUriSizeBytes(uri)) > MAX_FILE_BYTES) {
      throw new WorkspaceFileError(t('workspaceFile.tooLarge', { max: MAX_FILE_MEGABYTES }));
    }
    const workspace = parseWorkspaceFile(await files.readUriBytes(uri));
    if (workspace.id === selectDemoWorkspace(getState())?.id) {
      throw new WorkspaceFileError(t('workspaceFile.demoId'), ['workspace', 'id']);
    }
    return workspace;
  };
}

function addLocalFields(workspace) {
  const now = new Date().toISOString();
  return {
    createdAt: now,
    ...workspace,
    isDemo: false,
    connections: workspace.connections.map((connection) => ({
      ...connection,
      secretRef: buildSecretRef(workspace.id, connection.id),
    })),
    pois: workspace.pois.map((poi) => (poi.updatedAt ? poi : { ...poi, updatedAt: now })),
  };
}

/** Stores and opens `workspace`. Resolves with false, and changes nothing, if the save fails. */
export function importWorkspace(workspace) {
  return async (dispatch, getState) => {
    const previous = selectWorkspaces(getState()).find(({ id }) => id === workspace.id);
    dispatch(putWorkspace({ workspace: addLocalFields(workspace) }));
    const isSaved = await dispatch(flushState());
    if (isSaved) dispatch(openWorkspace(workspace.id));
    else if (previous) dispatch(putWorkspace({ workspace: previous }));
    else dispatch(removeWorkspace({ workspaceId: workspace.id }));
    return isSaved;
  };
}

/** Resolves with whether a connection of the open workspace has no key that can be read. */
export function checkForMissingKeys() {
  return async (dispatch, getState) => {
    const keys = await Promise.all(
      selectConnections(getState()).map((connection) => dispatch(loadKeyIfReadable(connection))),
    );
    return keys.includes(undefined);
  };
}
