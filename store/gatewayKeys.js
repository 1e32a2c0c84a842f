// Gateway keys live in the secure store, never in Redux. Each is stored with the origin that it was
// entered for, so no edit or import can send it to another host.
import { getOrigin } from '../utils/urls';
import { assertCanEdit } from './access';

/** The `secretRef` of a connection. It is always derived, never taken from a file. */
export function buildSecretRef(workspaceId, connectionId) {
  return `gateway-key.${workspaceId}.${connectionId}`;
}

/** Resolves with the key of `connection`, or undefined. */
export function loadGatewayKey(connection) {
  return async (dispatch, getState, { secrets }) => {
    const stored = JSON.parse(await secrets.getSecret(connection.secretRef));
    return stored?.origin === getOrigin(connection.baseUrl) ? stored.key : undefined;
  };
}

/** Stores `key` for `connection`; an undefined `key` removes the stored one. */
export function saveGatewayKey(connection, key) {
  return async (dispatch, getState, { secrets }) => {
    assertCanEdit(getState());
    if (key === undefined) await secrets.deleteSecret(connection.secretRef);
    else
      await secrets.setSecret(
        connection.secretRef,
        JSON.stringify({ origin: getOrigin(connection.baseUrl), key }),
      );
  };
}
