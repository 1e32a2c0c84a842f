// Which persisted slices failed to save.
import { createAction, createSlice } from '@reduxjs/toolkit';

/** Writes pending changes now. Dispatching it resolves with whether everything is stored. */
export const flushState = createAction('persistence/flushState');

const slice = createSlice({
  name: 'saveStatus',
  initialState: {},
  reducers: {
    setSaveResult(failedSlices, { payload: { sliceName, isSaved } }) {
      if (isSaved) delete failedSlices[sliceName];
      else failedSlices[sliceName] = true;
    },
  },
});

export const saveStatusReducer = slice.reducer;
export const { setSaveResult } = slice.actions;

export const selectHasSaveFailure = (state) => Object.keys(state.saveStatus).length > 0;
