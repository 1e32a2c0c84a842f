// Counterpart of services/files.js: one Blob per path in IndexedDB.
import { createStore, del, get, keys, set } from 'idb-keyval';

const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
};

const blobStore = createStore('sightglass-files', 'files');
const objectUrls = new Map();

async function readBlob(path) {
  const blob = await get(path, blobStore);
  if (!blob) throw new Error(`No file at path "${path}"`);
  return blob;
}

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

async function writeFile(path, content) {
  // The type follows the extension, so a stored HTML file never runs in the app's origin.
  const type = MIME_TYPES[path.split('.').pop()] ?? 'application/octet-stream';
  await set(path, new Blob([content], { type }), blobStore);
  revokeObjectUrl(path);
}

async function deleteFile(path) {
  await del(path, blobStore);
  revokeObjectUrl(path);
}

async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function convertToBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

async function copyFromUri(uri, path) {
  await writeFile(path, await fetchBlob(uri));
}

export const files = {
  writeFile,
  deleteFile,
  copyFromUri,
  hasFile: async (path) => (await get(path, blobStore)) !== undefined,
  getSizeBytes: async (path) => (await readBlob(path)).size,
  readText: async (path) => (await readBlob(path)).text(),
  readBytes: async (path) => convertToBytes(await readBlob(path)),
  readUriBytes: async (uri) => convertToBytes(await fetchBlob(uri)),
  async getUriSizeBytes(uri) {
    const response = await fetch(uri);
    await response.body.cancel();
    return Number(response.headers.get('Content-Length'));
  },
  async getUri(path) {
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(await readBlob(path)));
    return objectUrls.get(path);
  },
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  async listFileNames(directoryPath) {
    const prefix = `${directoryPath}/`;
    const paths = await keys(blobStore);
    return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  },
  async moveFile(sourcePath, targetPath) {
    await writeFile(targetPath, await readBlob(sourcePath));
    await deleteFile(sourcePath);
  },
  async moveFromUri(uri, path) {
    await copyFromUri(uri, path);
    URL.revokeObjectURL(uri);
  },
};
