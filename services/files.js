// App storage. Paths are relative to the document directory, whose location changes with iOS updates.
import { Directory, File, Paths } from 'expo-file-system';

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files = {
  async hasFile(path) {
    return getFile(path).exists;
  },
  async getUri(path) {
    return getFile(path).uri;
  },
  async getSizeBytes(path) {
    return getFile(path).size;
  },
  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async readText(path) {
    return getFile(path).text();
  },
  async readBytes(path) {
    return getFile(path).bytes();
  },
  async getUriSizeBytes(uri) {
    return new File(uri).size;
  },
  /** Reads a `file:` or `content:` URI outside app storage. */
  async readUriBytes(uri) {
    return new File(uri).bytes();
  },
  /** `content` is a string or a Uint8Array. The write is not atomic. */
  async writeFile(path, content) {
    prepareFile(path).write(content);
  },
  async moveFile(sourcePath, targetPath) {
    await getFile(sourcePath).move(prepareFile(targetPath), { overwrite: true });
  },
  /** Copies a `file:` or `content:` URI into app storage. */
  async copyFromUri(uri, path) {
    await new File(uri).copy(prepareFile(path), { overwrite: true });
  },
  /** Moves a temporary `file:` URI into app storage. */
  async moveFromUri(uri, path) {
    await new File(uri).move(prepareFile(path), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
