// Switches the role. The secure store holds `{ salt, hash, failureCount, lockedUntil }`, so a
// restart resets neither the PIN nor the lockout.
import { getLockoutMs, hashPin } from '../utils/pin';
import { AccessError } from './access';
import { selectIsConfigurator, setRole } from './role';
import { flushState } from './saveStatus';

const SECRET_NAME = 'role-pin';

function savePinRecord({ secrets }, record) {
  return secrets.setSecret(SECRET_NAME, JSON.stringify(record));
}

async function loadPinRecord(services) {
  const record = JSON.parse(await services.secrets.getSecret(SECRET_NAME));
  if (!record) return undefined;
  // A clock that was set back must not prolong the lockout.
  const latestEnd = services.clock.getWallTime() + getLockoutMs(record.failureCount);
  if (record.lockedUntil > latestEnd) {
    record.lockedUntil = latestEnd;
    await savePinRecord(services, record);
  }
  return record;
}

function saveRole(role) {
  return (dispatch) => {
    dispatch(setRole(role));
    return dispatch(flushState());
  };
}

/** Resolves with the wall time until which no PIN is checked. */
export function loadLockedUntil() {
  return async (dispatch, getState, services) => (await loadPinRecord(services))?.lockedUntil ?? 0;
}

export function switchToFloor(pin) {
  return async (dispatch, getState, services) => {
    if (!selectIsConfigurator(getState())) throw new AccessError('floor');
    const salt = services.createId();
    await savePinRecord(services, {
      salt,
      hash: hashPin(pin, salt),
      failureCount: 0,
      lockedUntil: 0,
    });
    await dispatch(saveRole('floor'));
  };
}

async function attemptUnlock(services, record, pin) {
  const now = services.clock.getWallTime();
  if (now < record.lockedUntil) return { isAccepted: false, lockedUntil: record.lockedUntil };

  const isAccepted = hashPin(pin, record.salt) === record.hash;
  const failureCount = isAccepted ? 0 : record.failureCount + 1;
  const lockedUntil = now + getLockoutMs(failureCount);
  await savePinRecord(services, { ...record, failureCount, lockedUntil });
  return { isAccepted, lockedUntil };
}

/** Resolves with `{ isAccepted, lockedUntil }`. */
export function switchToConfigurator(pin) {
  return async (dispatch, getState, services) => {
    const record = await loadPinRecord(services);
    // A restore to another phone can bring the role without the secure store. No PIN exists then,
    // and refusing would lock the workspace for good.
    const result = record
      ? await attemptUnlock(services, record, pin)
      : { isAccepted: true, lockedUntil: 0 };
    if (result.isAccepted) await dispatch(saveRole('configurator'));
    return result;
  };
}
