// Keeps uploaded captures on disk under unguessable names, within a size limit and a quota,
// until they expire. The directory is the only record, so links survive a restart.
import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RequestError } from './errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

const FILE_NAME_PATTERN = /^[0-9a-f]{32}\.(mp4|png|part)$/;
const SIGNATURE_LENGTH = 8;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

// The content decides: the client's file name and media type are never used.
function getFileExtension(signature) {
  if (signature.equals(PNG_SIGNATURE)) return 'png';
  if (signature.toString('latin1', 4) === 'ftyp') return 'mp4';
  throw new RequestError('UNSUPPORTED_TYPE', 'Only MP4 and PNG files can be uploaded.');
}

function createStorageFullError() {
  return new RequestError('STORAGE_FULL', 'The gateway has no room for more uploads.');
}

export async function openUploadStore(directory, limits, log) {
  const { maxFileMegabytes, maxTotalMegabytes, expiryDays } = limits;
  const filesByName = new Map();
  // Includes uploads in progress, so that concurrent ones cannot exceed the quota together.
  let usedBytes = 0;

  const isExpired = (file) => Date.now() - file.storedAt > expiryDays * MS_PER_DAY;

  async function loadFiles() {
    await mkdir(directory, { recursive: true });
    const fileNames = (await readdir(directory)).filter((name) => FILE_NAME_PATTERN.test(name));
    for (const fileName of fileNames) {
      const filePath = path.join(directory, fileName);
      if (fileName.endsWith('.part')) {
        await rm(filePath);
      } else {
        const { size, mtimeMs } = await stat(filePath);
        filesByName.set(fileName, { sizeBytes: size, storedAt: mtimeMs });
        usedBytes += size;
      }
    }
  }

  async function deleteExpiredFiles() {
    for (const [fileName, file] of filesByName) {
      if (!isExpired(file)) continue;
      filesByName.delete(fileName);
      usedBytes -= file.sizeBytes;
      await rm(path.join(directory, fileName), { force: true }).catch((error) => log.error(error));
    }
  }

  /** Streams `chunks` to a new file. If it rejects, nothing is left on disk. */
  async function saveFile(chunks) {
    const token = randomBytes(16).toString('hex');
    const partialPath = path.join(directory, `${token}.part`);
    let signature = Buffer.alloc(0);
    let sizeBytes = 0;

    async function* checkChunks() {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        usedBytes += chunk.length;
        if (signature.length < SIGNATURE_LENGTH) {
          signature = Buffer.concat([signature, chunk]).subarray(0, SIGNATURE_LENGTH);
          // Refuses another type before the rest of the file is written.
          if (signature.length === SIGNATURE_LENGTH) getFileExtension(signature);
        }
        if (sizeBytes > maxFileMegabytes * BYTES_PER_MEGABYTE) {
          throw new RequestError('TOO_LARGE', `The file is over the ${maxFileMegabytes} MB limit.`);
        }
        if (usedBytes > maxTotalMegabytes * BYTES_PER_MEGABYTE) throw createStorageFullError();
        yield chunk;
      }
    }

    await deleteExpiredFiles();
    try {
      await writeFile(partialPath, checkChunks(), { flush: true });
      const fileName = `${token}.${getFileExtension(signature)}`;
      await rename(partialPath, path.join(directory, fileName));
      filesByName.set(fileName, { sizeBytes, storedAt: Date.now() });
      return { fileName, sizeBytes };
    } catch (error) {
      usedBytes -= sizeBytes;
      await rm(partialPath, { force: true });
      throw error.code === 'ENOSPC' ? createStorageFullError() : error;
    }
  }

  await loadFiles();
  await deleteExpiredFiles();
  const cleanupTimer = setInterval(deleteExpiredFiles, CLEANUP_INTERVAL_MS);

  return {
    directory,
    saveFile,
    hasFile: (fileName) => filesByName.has(fileName) && !isExpired(filesByName.get(fileName)),
    close: () => clearInterval(cleanupTimer),
  };
}
