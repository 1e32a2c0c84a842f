// Gateway keys live in the secure store, never in Redux. Each is stored with the origin that it was
// entered for, so no edit or import can send it to another host.
import { getOrigin } from '../utils/urls';
import { assertCanEdit } from './access';

const SECRET_REF_PREFIX = 'gateway-key.';

/** The `secretRef` of a connection. It is always derived, never taken from a file. */
export function buildSecretRef(workspaceId, connectionId) {
  return `${SECRET_REF_PREFIX}${workspaceId}.${connectionId}`;
}

/** Wraps `secrets` so that a gateway key is read once, and a request need not wait for the keychain. */
export function cacheGatewayKeys(secrets) {
  const cachedValues = new Map();
  return {
    async getSecret(name) {
      const value = cachedValues.get(name) ?? (await secrets.getSecret(name));
      if (name.startsWith(SECRET_REF_PREFIX)) cachedValues.set(name, value);
      return value;
    },
    setSecret: (name, value) =>
      secrets.setSecret(name, value).finally(() => cachedValues.delete(name)),
    deleteSecret: (name) => secrets.deleteSecret(name).finally(() => cachedValues.delete(name)),
  };
}

/** Resolves with the key of `connection`, or undefined. */
export function loadGatewayKey(connection) {
  return async (dispatch, getState, { secrets }) => {
    const stored = JSON.parse(await secrets.getSecret(connection.secretRef));
    return stored?.origin === getOrigin(connection.baseUrl) ? stored.key : undefined;
  };
}

/** Like loadGatewayKey, but a key that cannot be read counts as none: both must be entered again. */
export function loadKeyIfReadable(connection) {
  return (dispatch) => dispatch(loadGatewayKey(connection)).catch(() => undefined);
}

/** Stores `key` for `connection`; an undefined `key` removes the stored one. */
export function saveGatewayKey(connection, key) {
  return async (dispatch, getState, { secrets }) => {
    assertCanEdit(getState());
    if (key === undefined) return secrets.deleteSecret(connection.secretRef);
    const origin = getOrigin(connection.baseUrl);
    return secrets.setSecret(connection.secretRef, JSON.stringify({ origin, key }));
  };
}
