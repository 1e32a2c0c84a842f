// Recordings and snapshots, newest first.
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

const adapter = createEntityAdapter({
  sortComparer: (first, second) => second.createdAt.localeCompare(first.createdAt),
});

const slice = createSlice({
  name: 'captures',
  initialState: adapter.getInitialState(),
  reducers: { addCapture: adapter.addOne },
});

export const capturesReducer = slice.reducer;
export const { addCapture } = slice.actions;
