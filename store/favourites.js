// The starred POI ids of each workspace, in the user's order. They are kept apart from the
// configuration, so the floor role and the demo can star, and an import leaves them alone.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectActiveWorkspace, selectPoisById } from './selectors';
import { removeWorkspace } from './workspaces';

const NO_IDS = [];

const slice = createSlice({
  name: 'favourites',
  initialState: { poiIdsByWorkspace: {} },
  reducers: {
    setFavourites(state, { payload: { workspaceId, poiIds } }) {
      state.poiIdsByWorkspace[workspaceId] = poiIds;
    },
  },
  extraReducers(builder) {
    builder.addCase(removeWorkspace, (state, { payload: { workspaceId } }) => {
      delete state.poiIdsByWorkspace[workspaceId];
    });
  },
});

export const favouritesReducer = slice.reducer;
export const { setFavourites } = slice.actions;

export const selectFavouriteIds = (state) =>
  state.favourites.poiIdsByWorkspace[selectActiveWorkspace(state)?.id] ?? NO_IDS;

export const selectFavouritePois = createSelector(
  [selectFavouriteIds, selectPoisById],
  (poiIds, poisById) => poiIds.map((poiId) => poisById.get(poiId)).filter(Boolean),
);

export function toggleFavourite(poiId) {
  return (dispatch, getState) => {
    const currentIds = selectFavouriteIds(getState());
    const poiIds = currentIds.includes(poiId)
      ? currentIds.filter((id) => id !== poiId)
      : [...currentIds, poiId];
    dispatch(setFavourites({ workspaceId: selectActiveWorkspace(getState()).id, poiIds }));
  };
}

/** The indexes refer to `selectFavouritePois`. */
export function moveFavourite(fromIndex, toIndex) {
  return (dispatch, getState) => {
    const poiIds = selectFavouritePois(getState()).map((poi) => poi.id);
    if (toIndex < 0 || toIndex >= poiIds.length) return;
    const [movedId] = poiIds.splice(fromIndex, 1);
    poiIds.splice(toIndex, 0, movedId);
    dispatch(setFavourites({ workspaceId: selectActiveWorkspace(getState()).id, poiIds }));
  };
}
