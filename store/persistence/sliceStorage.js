// A redux-persist storage engine for one slice: loaded up front, written one save at a time.
export const STORED_FORMAT_VERSION = 1;

export class NewerFormatError extends Error {}

function hasSameFields(savedState, state) {
  return Object.keys(state).every(
    (field) => field === '_persist' || savedState?.[field] === state[field],
  );
}

/** `setItem` resolves with whether the state is stored, and passes that to `reportResult`. */
export async function loadSliceStorage(backend, reportResult) {
  let savedState = await backend.loadState();
  let lastSave = Promise.resolve();

  const storedVersion = savedState?._persist.version;
  if (storedVersion > STORED_FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format version ${storedVersion} is newer than ${STORED_FORMAT_VERSION}`,
    );
  }

  async function saveState(state) {
    let isSaved = true;
    try {
      // redux-persist rewrites every slice after loading it, which would slow each start.
      if (!hasSameFields(savedState, state)) await backend.saveState(state);
      savedState = state;
    } catch {
      isSaved = false;
    }
    reportResult(isSaved);
    return isSaved;
  }

  return {
    getItem: async () => savedState,
    setItem(key, state) {
      // redux-persist mutates the object that it passes.
      const snapshot = { ...state };
      lastSave = lastSave.then(() => saveState(snapshot));
      return lastSave;
    },
  };
}
