// Creates an empty workspace and opens it.
import { openWorkspace } from './settings';
import { putWorkspace } from './workspaces';

export function createWorkspace(name) {
  return (dispatch, getState, { createId }) => {
    const createdAt = new Date().toISOString();
    const workspace = { id: createId(), name, isDemo: false, createdAt, connections: [], pois: [] };
    dispatch(putWorkspace({ workspace }));
    dispatch(openWorkspace(workspace.id));
  };
}
