// The role of this phone: 'configurator' or 'floor'. Only the thunks of store/pin.js change it.
import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'role',
  initialState: { current: 'configurator' },
  reducers: {
    setRole(state, { payload: role }) {
      state.current = role;
    },
  },
});

export const roleReducer = slice.reducer;
export const { setRole } = slice.actions;

export const selectIsConfigurator = (state) => state.role.current === 'configurator';
