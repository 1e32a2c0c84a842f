// Recordings and snapshots, newest first. Each holds its POI's name, so it outlives the POI.
import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { selectActiveWorkspace } from './selectors';

const adapter = createEntityAdapter({
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

const slice = createSlice({
  name: 'captures',
  initialState: adapter.getInitialState(),
  reducers: {
    addCapture: adapter.addOne,
    removeCapture: adapter.removeOne,
    /** Ignores an unknown `id`: a capture can be deleted while its upload runs. */
    updateCapture(state, { payload: { id, ...changes } }) {
      if (state.entities[id]) Object.assign(state.entities[id], changes);
    },
  },
});

export const capturesReducer = slice.reducer;
export const { addCapture, removeCapture, updateCapture } = slice.actions;

export const { selectAll: selectAllCaptures, selectById: selectCapture } = adapter.getSelectors(
  (state) => state.captures,
);

/** The demo's captures in the demo. Otherwise those of all workspaces, deleted ones included. */
export const selectVisibleCaptures = createSelector(
  [selectAllCaptures, (state) => Boolean(selectActiveWorkspace(state)?.isDemo)],
  (captures, isDemo) => captures.filter((capture) => capture.isDemo === isDemo),
);
