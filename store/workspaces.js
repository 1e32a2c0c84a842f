// The configuration. A workspace holds `connections` and `pois`; a POI holds its `dataPoints`,
// `charts` and `resources` in display order. store/access.js guards every action of this slice.
import { createSlice, original } from '@reduxjs/toolkit';

// Searching the original array avoids creating an Immer draft for each of thousands of POIs.
function findIndexById(draftList, id) {
  return original(draftList).findIndex((entry) => entry.id === id);
}

function upsertById(draftList, entry) {
  const index = findIndexById(draftList, entry.id);
  draftList[index === -1 ? draftList.length : index] = entry;
}

function omitById(draftList, id) {
  return original(draftList).filter((entry) => entry.id !== id);
}

const slice = createSlice({
  name: 'workspaces',
  initialState: { byId: {} },
  reducers: {
    putWorkspace(state, { payload: { workspace } }) {
      state.byId[workspace.id] = workspace;
    },
    renameWorkspace(state, { payload: { workspaceId, name } }) {
      state.byId[workspaceId].name = name;
    },
    removeWorkspace(state, { payload: { workspaceId } }) {
      delete state.byId[workspaceId];
    },
    putPoi(state, { payload: { workspaceId, poi } }) {
      upsertById(state.byId[workspaceId].pois, poi);
    },
    removePoi(state, { payload: { workspaceId, poiId } }) {
      const workspace = state.byId[workspaceId];
      workspace.pois = omitById(workspace.pois, poiId);
    },
    putConnection(state, { payload: { workspaceId, connection } }) {
      upsertById(state.byId[workspaceId].connections, connection);
    },
    removeConnection(state, { payload: { workspaceId, connectionId } }) {
      const workspace = state.byId[workspaceId];
      workspace.connections = omitById(workspace.connections, connectionId);
    },
  },
});

export const workspacesReducer = slice.reducer;
export const {
  putWorkspace,
  renameWorkspace,
  removeWorkspace,
  putPoi,
  removePoi,
  putConnection,
  removeConnection,
} = slice.actions;

export function isWorkspaceAction(action) {
  return action.type.startsWith(`${slice.name}/`);
}
