import { randomInt } from 'node:crypto';
import { AccessError } from '../../store/access';
import { loadLockedUntil, switchToConfigurator, switchToFloor } from '../../store/pin';
import { selectIsConfigurator } from '../../store/role';
import { getLockoutMs } from '../../utils/pin';
import { createFakeServices } from '../fakes/services';
import { createTestStore } from '../support/store';

const pin = String(randomInt(100_000, 1_000_000));
const WRONG_PIN = '000000';

let now;
let services;
let store;

beforeEach(async () => {
  now = Date.UTC(2027, 0, 1);
  services = createFakeServices({ clock: { getWallTime: () => now } });
  store = await createTestStore({ services, actions: [switchToFloor(pin)] });
});

async function enterPin(enteredPin) {
  await store.dispatch(switchToConfigurator(enteredPin));
  return selectIsConfigurator(store.getState());
}

async function enterWrongPins(count) {
  for (let attempt = 0; attempt < count; attempt += 1) await enterPin(WRONG_PIN);
}

const getPinRecord = () => JSON.parse(services.secrets.values.get('role-pin'));

test('the right PIN restores the configurator role', async () => {
  expect(await enterPin(pin)).toBe(true);
});

test('a wrong PIN leaves the floor role', async () => {
  expect(await enterPin(WRONG_PIN)).toBe(false);
});

test('the same PIN is stored as a different hash each time', async () => {
  const firstHash = getPinRecord().hash;
  await enterPin(pin);
  await store.dispatch(switchToFloor(pin));
  expect(getPinRecord().hash).not.toBe(firstHash);
  expect(Object.values(getPinRecord())).not.toContain(pin);
});

test('the floor role cannot set a new PIN', async () => {
  await expect(store.dispatch(switchToFloor(WRONG_PIN))).rejects.toThrow(AccessError);
});

test('four wrong tries bring no lockout', async () => {
  await enterWrongPins(4);
  expect(await enterPin(pin)).toBe(true);
});

test('after five wrong tries the right PIN is refused, even after a restart', async () => {
  await enterWrongPins(5);
  store = await createTestStore({ services });
  expect(await enterPin(pin)).toBe(false);
});

test('the right PIN is accepted when the lockout ends', async () => {
  await enterWrongPins(5);
  now += 30_000;
  expect(await enterPin(pin)).toBe(true);
});

test('the lockout doubles with each further wrong try, up to an hour', () => {
  expect([5, 6, 7, 2000].map(getLockoutMs)).toEqual([30_000, 60_000, 120_000, 3_600_000]);
});

test('a clock that is set back does not prolong the lockout', async () => {
  await enterWrongPins(5);
  now = Date.UTC(2020, 0, 1);
  expect(await store.dispatch(loadLockedUntil())).toBe(now + 30_000);
});

test('a failing secure store leaves the floor role', async () => {
  jest.spyOn(services.secrets, 'getSecret').mockRejectedValue(new Error('Keystore error'));
  await expect(enterPin(pin)).rejects.toThrow('Keystore error');
  expect(selectIsConfigurator(store.getState())).toBe(false);
});

test('a phone restored without its secure store is not locked for good', async () => {
  services.secrets.values.clear();
  expect(await enterPin(pin)).toBe(true);
});
