// In-memory `files` service. `contents` maps paths, and external URIs, to Buffers.
export function createFakeFiles() {
  const contents = new Map();

  function readBuffer(path) {
    if (!contents.has(path)) throw new Error(`No file at path "${path}"`);
    return contents.get(path);
  }

  async function moveFile(source, targetPath) {
    contents.set(targetPath, readBuffer(source));
    contents.delete(source);
  }

  return {
    contents,
    moveFile,
    moveFromUri: moveFile,
    hasFile: async (path) => contents.has(path),
    getUri: async (path) => `file:///documents/${path}`,
    getSizeBytes: async (path) => readBuffer(path).length,
    getFreeBytes: async () => 10 * 1024 ** 3,
    readText: async (path) => readBuffer(path).toString(),
    readBytes: async (path) => new Uint8Array(readBuffer(path)),
    getUriSizeBytes: async (uri) => readBuffer(uri).length,
    readUriBytes: async (uri) => new Uint8Array(readBuffer(uri)),
    writeFile: async (path, content) => void contents.set(path, Buffer.from(content)),
    copyFromUri: async (uri, path) => void contents.set(path, readBuffer(uri)),
    deleteFile: async (path) => void contents.delete(path),
    async listFileNames(directoryPath) {
      const paths = [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      return paths.map((path) => path.slice(directoryPath.length + 1));
    },
  };
}
