// Creates the real store on fake services.
import { loadStore } from '../../store';
import { openWorkspace } from '../../store/settings';
import { putWorkspace } from '../../store/workspaces';
import { createFakeServices } from '../fakes/services';

/** Adds and opens `workspace`, then dispatches `actions`. */
export async function createTestStore({
  services = createFakeServices(),
  workspace,
  actions = [],
} = {}) {
  const store = await loadStore(services);
  if (workspace) {
    store.dispatch(putWorkspace({ workspace }));
    store.dispatch(openWorkspace(workspace.id));
  }
  for (const action of actions) await store.dispatch(action);
  return store;
}
