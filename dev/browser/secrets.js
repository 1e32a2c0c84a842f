// Counterpart of services/secrets.js. A browser has no keychain, so secrets get a database of
// their own, apart from the app's state and files.
import { createStore, del, get, set } from 'idb-keyval';

const secretStore = createStore('sightglass-secrets', 'secrets');

export const secrets = {
  getSecret: async (name) => (await get(name, secretStore)) ?? null,
  setSecret: (name, value) => set(name, value, secretStore),
  deleteSecret: (name) => del(name, secretStore),
};
