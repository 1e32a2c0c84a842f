// Connects the persisted slices to redux-persist. Each slice is stored on its own, so starring a
// POI does not rewrite the configuration.
import { persistReducer, persistStore } from 'redux-persist';
import { flushState, setSaveResult } from '../saveStatus';
import { createFileBackend, createKeyValueBackend } from './backends';
import { STORED_FORMAT_VERSION, loadSliceStorage } from './sliceStorage';

// AsyncStorage on Android cannot read back a value over 2 MB, and deletes its database when it
// fails to open. It holds only what is small and can be set again.
const KEY_VALUE_SLICES = ['settings'];

export async function loadPersistence(services, sliceReducers) {
  const sliceNames = Object.keys(sliceReducers);
  const storages = {};
  const reducers = {};
  let store;

  async function loadSlice(sliceName) {
    const backend = KEY_VALUE_SLICES.includes(sliceName)
      ? createKeyValueBackend(services.keyValueStorage, sliceName)
      : createFileBackend(services.files, sliceName);
    const reportResult = (isSaved) => store.dispatch(setSaveResult({ sliceName, isSaved }));
    storages[sliceName] = await loadSliceStorage(backend, reportResult);
    reducers[sliceName] = persistReducer(
      {
        key: sliceName,
        version: STORED_FORMAT_VERSION,
        storage: storages[sliceName],
        serialize: false,
        deserialize: false,
        // With a timeout, redux-persist replaces slowly loading data with the initial state.
        timeout: 0,
      },
      sliceReducers[sliceName],
    );
  }

  async function saveSlices(state) {
    const results = await Promise.all(
      sliceNames.map((name) => storages[name].setItem(name, state[name])),
    );
    return results.every(Boolean);
  }

  await Promise.all(sliceNames.map(loadSlice));

  return {
    reducers,
    middleware: (api) => (next) => (action) =>
      flushState.match(action) ? saveSlices(api.getState()) : next(action),
    async attachStore(createdStore) {
      store = createdStore;
      await new Promise((resolve) => persistStore(store, null, resolve));
      // redux-persist writes on a timer, and Android halts timers in the background.
      services.appState.subscribe((state) => state !== 'active' && store.dispatch(flushState()));
    },
  };
}
