// The outcome of the latest contact with each connection. It is not persisted, so a poll never
// causes a write.
import { createSlice } from '@reduxjs/toolkit';

const UNKNOWN_STATUS = { status: 'unknown' };

// A status belongs to one address: after `baseUrl` changes it is unknown again.
const getStatusKey = (connection) => `${connection.secretRef} ${connection.baseUrl}`;

const slice = createSlice({
  name: 'connectionStatus',
  initialState: {},
  reducers: {
    setConnectionStatus: {
      /** `status` is 'unknown', 'ok' or 'failed'; `message` says why it failed. */
      prepare: (connection, status, message) => ({
        payload: {
          key: getStatusKey(connection),
          status,
          message,
          lastCheckedAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload: { key, ...status } }) {
        state[key] = status;
      },
    },
  },
});

export const connectionStatusReducer = slice.reducer;
export const { setConnectionStatus } = slice.actions;

export const selectConnectionStatus = (state, connection) =>
  state.connectionStatus[getStatusKey(connection)] ?? UNKNOWN_STATUS;
