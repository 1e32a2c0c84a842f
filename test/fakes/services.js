// Fakes of the services that every screen needs. A test passes further ones as `overrides`.
import { randomUUID } from 'node:crypto';
import { clock } from '../../services/clock';
import { createObservable } from '../../utils/observable';
import { createFakeFiles } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeGateway } from './readItems';

function createFakeSecrets() {
  const values = new Map();
  return {
    values,
    getSecret: async (name) => values.get(name) ?? null,
    deleteSecret: async (name) => void values.delete(name),
    async setSecret(name, value) {
      if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid secure store key "${name}"`);
      values.set(name, value);
    },
  };
}

export function createFakeServices(overrides) {
  return {
    acquireWakeLock: jest.fn(() => jest.fn()),
    appState: createObservable('active'),
    clock,
    createId: randomUUID,
    files: createFakeFiles(),
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn(), signalError: jest.fn() },
    keyValueStorage: createFakeKeyValueStorage(),
    network: createObservable({ isConnected: true, type: 'WIFI' }),
    pickFile: jest.fn(),
    readItems: createFakeGateway().readItems,
    secrets: createFakeSecrets(),
    shareFile: jest.fn(async () => {}),
    ...overrides,
  };
}
