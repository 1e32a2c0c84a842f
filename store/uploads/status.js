// Where each upload goes and how far it is. Progress is not persisted, so it causes no writes.
import { createSlice } from '@reduxjs/toolkit';
import { selectSettings } from '../settings';

const UNMETERED_NETWORK_TYPES = ['WIFI', 'ETHERNET'];

const slice = createSlice({
  name: 'uploadProgress',
  initialState: null,
  reducers: {
    /** The payload is `{ captureId, phase, percent?, retryNumber? }`, or null between uploads. */
    setUploadProgress: (state, { payload }) => payload,
  },
});

export const uploadProgressReducer = slice.reducer;
export const { setUploadProgress } = slice.actions;

/** Returns the UploadError code that says why `capture` cannot be uploaded, if any. */
export function selectUploadRestriction(state, capture) {
  if (capture.isDemo) return 'DEMO';
  const workspace = state.workspaces.byId[capture.workspaceId];
  if (!workspace) return 'NO_WORKSPACE';
  return workspace.connections.length === 0 ? 'NO_CONNECTION' : undefined;
}

/** The gateway of the capture's POI, else the first one of its workspace. Never another site's. */
export function selectUploadConnection(state, capture) {
  const { connections, pois } = state.workspaces.byId[capture.workspaceId];
  const connectionId = pois.find(({ id }) => id === capture.poiId)?.dataPoints[0]?.connectionId;
  return connections.find(({ id }) => id === connectionId) ?? connections[0];
}

export function selectIsWaitingForWifi(state, capture, networkType) {
  const needsWifi = selectSettings(state).isWifiOnly && !capture.isMobileDataAllowed;
  return needsWifi && !UNMETERED_NETWORK_TYPES.includes(networkType);
}

/** Returns `{ phase, percent?, retryNumber? }`; `phase` is a key of `uploads.phases` in the locale. */
export function selectUploadStatus(state, capture, networkType) {
  if (capture.uploadState !== 'uploading') return { phase: capture.uploadState };
  if (selectIsWaitingForWifi(state, capture, networkType)) return { phase: 'waitingForWifi' };
  return state.uploadProgress?.captureId === capture.id
    ? state.uploadProgress
    : { phase: 'queued' };
}
