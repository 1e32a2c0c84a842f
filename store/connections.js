// Saves and deletes the connections of the open workspace.
import { createSelector } from '@reduxjs/toolkit';
import { t } from '../locales';
import { assertCanEdit } from './access';
import { setConnectionStatus } from './connectionStatus';
import { buildSecretRef, loadGatewayKey, saveGatewayKey } from './gatewayKeys';
import { selectActiveWorkspace, selectConnections, selectPois } from './selectors';
import { putConnection, removeConnection } from './workspaces';

export const selectConnection = (state, connectionId) =>
  selectConnections(state).find(({ id }) => id === connectionId);

/** Returns `[{ poi, dataPoints }]` for the POIs that read through `connectionId`. */
export const selectConnectionUsage = createSelector(
  [selectPois, (state, connectionId) => connectionId],
  (pois, connectionId) =>
    pois
      .map((poi) => ({
        poi,
        dataPoints: poi.dataPoints.filter((point) => point.connectionId === connectionId),
      }))
      .filter(({ dataPoints }) => dataPoints.length > 0),
);

/**
 * Resolves with the key that the draft of a connection would have once saved: the typed `key`,
 * else the stored one unless `isKeyRemoved` is set or the origin of `baseUrl` has changed.
 */
export function resolveDraftKey({ key, isKeyRemoved, secretRef, baseUrl }) {
  return async (dispatch) => {
    if (key !== undefined || isKeyRemoved || !secretRef) return key;
    return dispatch(loadGatewayKey({ secretRef, baseUrl }));
  };
}

/** Adds `draft`, or updates the connection with its `id`. Resolves with the stored connection. */
export function saveConnection(draft) {
  return async (dispatch, getState, { createId }) => {
    assertCanEdit(getState());
    const workspaceId = selectActiveWorkspace(getState()).id;
    const { id = createId(), name, baseUrl, protocol } = draft;
    const connection = { id, name, baseUrl, protocol, secretRef: buildSecretRef(workspaceId, id) };
    const isStatusOutdated =
      draft.key || draft.isKeyRemoved || baseUrl !== selectConnection(getState(), id)?.baseUrl;

    // The key is written first, so a failure of the secure store leaves the connection unchanged.
    const key = await dispatch(resolveDraftKey({ ...draft, ...connection }));
    await dispatch(saveGatewayKey(connection, key));
    dispatch(putConnection({ workspaceId, connection }));
    if (isStatusOutdated) dispatch(setConnectionStatus(connection, 'unknown'));
    return connection;
  };
}

/** Throws while a data point reads through the connection. */
export function deleteConnection(connectionId) {
  return (dispatch, getState) => {
    if (selectConnectionUsage(getState(), connectionId).length > 0) {
      throw new Error(t('connections.inUseTitle'));
    }
    dispatch(removeConnection({ workspaceId: selectActiveWorkspace(getState()).id, connectionId }));
  };
}
