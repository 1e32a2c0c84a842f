// The user's preferences and the open workspace.
import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_POLL_SECONDS } from '../constants/model';

const slice = createSlice({
  name: 'settings',
  initialState: {
    activeWorkspaceId: null,
    isDemoMode: false,
    defaultPollSeconds: DEFAULT_POLL_SECONDS,
    theme: 'system',
    isWifiOnly: false,
    isDiagnosticsEnabled: false,
    isSoundEnabled: true,
    isVibrationEnabled: true,
  },
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    openWorkspace(state, { payload: workspaceId }) {
      state.activeWorkspaceId = workspaceId;
      state.isDemoMode = false;
    },
  },
});

export const settingsReducer = slice.reducer;
export const { updateSettings, openWorkspace } = slice.actions;

export const selectSettings = (state) => state.settings;
