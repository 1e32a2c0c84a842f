// Keeps the last readings and trend samples of recently viewed POIs, apart from the configuration.
// A file is named `<key>_<savedAt>_<length>.json`, so eviction needs only a directory listing.
const DIRECTORY = 'cache/readings-1';
export const MAX_CACHE_LENGTH = 8 * 1024 ** 2;
const MAX_FILE_COUNT = 200;

export function createReadingCache({ files, clock }) {
  let lastOperation = Promise.resolve();

  // The cache is disposable: a failure costs the last known values and must not disturb polling.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
    return lastOperation;
  }

  async function listEntriesNewestFirst() {
    const fileNames = await files.listFileNames(DIRECTORY);
    return fileNames
      .map((fileName) => {
        const [key, savedAt, length] = fileName.split('_');
        return {
          path: `${DIRECTORY}/${fileName}`,
          key,
          savedAt: Number(savedAt),
          length: Number.parseInt(length, 10),
        };
      })
      .sort((first, second) => second.savedAt - first.savedAt);
  }

  async function readEntry(key) {
    const entry = (await listEntriesNewestFirst()).find((candidate) => candidate.key === key);
    return entry && JSON.parse(await files.readText(entry.path));
  }

  async function writeEntry(key, content) {
    let text = JSON.stringify(content);
    if (text.length > MAX_CACHE_LENGTH)
      text = JSON.stringify(content, (name, value) => (name === 'samples' ? [] : value));
    const path = `${DIRECTORY}/${key}_${clock.getWallTime()}_${text.length}.json`;
    await files.writeFile(path, text);

    let totalLength = text.length;
    let fileCount = 1;
    for (const entry of await listEntriesNewestFirst()) {
      if (entry.path === path) continue;
      if (
        entry.key === key ||
        fileCount === MAX_FILE_COUNT ||
        totalLength + entry.length > MAX_CACHE_LENGTH
      ) {
        await files.deleteFile(entry.path);
      } else {
        totalLength += entry.length;
        fileCount += 1;
      }
    }
  }

  return {
    loadEntry: (key) => enqueueOperation(() => readEntry(key)),
    saveEntry: (key, content) => enqueueOperation(() => writeEntry(key, content)),
  };
}
