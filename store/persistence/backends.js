// The two places where a slice is stored. `loadState` resolves with undefined on a new install.
export function createKeyValueBackend(keyValueStorage, sliceName) {
  const key = `persist:${sliceName}`;
  return {
    loadState: async () => JSON.parse(await keyValueStorage.getItem(key)) ?? undefined,
    saveState: (state) => keyValueStorage.setItem(key, JSON.stringify(state)),
  };
}

/**
 * Stores each save as `state/<slice>/<generation>.json` and keeps the generation before it. No
 * complete file is ever overwritten, so an interrupted save leaves the old state or the new one.
 */
export function createFileBackend(files, sliceName) {
  const directory = `state/${sliceName}`;
  const temporaryPath = `${directory}/next.tmp`;
  const getPath = (generation) => `${directory}/${generation}.json`;
  let validGeneration;

  async function listGenerationsNewestFirst() {
    const fileNames = await files.listFileNames(directory);
    return fileNames
      .filter((fileName) => /^\d+\.json$/.test(fileName))
      .map((fileName) => Number.parseInt(fileName, 10))
      .sort((first, second) => second - first);
  }

  async function loadState() {
    let parseError;
    for (const generation of await listGenerationsNewestFirst()) {
      // A read error is not caught: it may pass, and an older generation would hide newer data.
      const text = await files.readText(getPath(generation));
      try {
        const state = JSON.parse(text);
        validGeneration = generation;
        return state;
      } catch (error) {
        // A power cut can leave a renamed file without its content.
        parseError = error;
      }
    }
    if (parseError) throw parseError;
    return undefined;
  }

  async function saveState(state) {
    const generations = await listGenerationsNewestFirst();
    const nextGeneration = (generations[0] ?? 0) + 1;
    for (const generation of generations) {
      if (generation !== validGeneration) await files.deleteFile(getPath(generation));
    }
    await files.writeFile(temporaryPath, JSON.stringify(state));
    await files.moveFile(temporaryPath, getPath(nextGeneration));
    validGeneration = nextGeneration;
  }

  return { loadState, saveState };
}
