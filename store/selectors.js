// The open workspace and its content.
import { createSelector } from '@reduxjs/toolkit';
import { buildSearchIndex } from '../utils/poiSearch';

const EMPTY_LIST = [];

/** The user's own workspaces, without the demo. */
export const selectWorkspaces = createSelector([(state) => state.workspaces.byId], (byId) =>
  Object.values(byId),
);

export const selectDemoWorkspace = (state) => state.demoWorkspace;

/** The demo while demo mode is on, else the chosen workspace, else the first one, else undefined. */
export function selectActiveWorkspace(state) {
  if (state.settings.isDemoMode && state.demoWorkspace) return state.demoWorkspace;
  return state.workspaces.byId[state.settings.activeWorkspaceId] ?? selectWorkspaces(state)[0];
}

export const selectPois = (state) => selectActiveWorkspace(state)?.pois ?? EMPTY_LIST;

export const selectConnections = (state) => selectActiveWorkspace(state)?.connections ?? EMPTY_LIST;

export const selectPoisById = createSelector(
  [selectPois],
  (pois) => new Map(pois.map((poi) => [poi.id, poi])),
);

export const selectPoi = (state, poiId) => selectPoisById(state).get(poiId);

export const selectPoiSearchIndex = createSelector([selectPois], buildSearchIndex);
