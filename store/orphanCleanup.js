// Deletes the documents and gateway keys that a change of configuration left unreferenced.
import { logDiagnostic } from './diagnostics';
import { flushState } from './saveStatus';
import { selectWorkspaces } from './selectors';
import { isWorkspaceAction } from './workspaces';

function listDocumentPaths(state) {
  const resources = selectWorkspaces(state).flatMap(({ pois }) =>
    pois.flatMap((poi) => poi.resources),
  );
  return resources.map((resource) => resource.localPath).filter(Boolean);
}

function listSecretRefs(state) {
  return selectWorkspaces(state).flatMap(({ connections }) =>
    connections.map(({ secretRef }) => secretRef),
  );
}

export function createOrphanCleanup({ files, secrets }) {
  async function deleteOrphans({ dispatch, getState }, previousState) {
    function findOrphans(listReferences) {
      const currentReferences = new Set(listReferences(getState()));
      return listReferences(previousState).filter((reference) => !currentReferences.has(reference));
    }

    // Until the new configuration is stored, a restart would bring the old references back.
    if (!(await dispatch(flushState()))) return;
    await Promise.all([
      ...findOrphans(listDocumentPaths).map((path) => files.deleteFile(path)),
      ...findOrphans(listSecretRefs).map((secretRef) => secrets.deleteSecret(secretRef)),
    ]);
  }

  return (api) => (next) => (action) => {
    const previousState = api.getState();
    const result = next(action);
    if (isWorkspaceAction(action)) {
      deleteOrphans(api, previousState).catch((error) =>
        api.dispatch(logDiagnostic('cleanup', error.message)),
      );
    }
    return result;
  };
}
