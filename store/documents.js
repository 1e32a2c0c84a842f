// Copies picked documents into app storage, and finds them again.
import { t } from '../locales';
import { buildDocumentPath, getDocumentFormat } from '../utils/documentFiles';
import { selectActiveWorkspace } from './selectors';

/**
 * Resolves with `resources`, each `pickedFile` replaced by the `localPath` of its copy. Files are
 * copied only on saving, so a discarded draft leaves none behind, and neither does a failed copy.
 */
export function copyPickedDocuments(resources) {
  return async (dispatch, getState, { createId, files }) => {
    const copiedPaths = [];

    async function copyDocument({ pickedFile, ...resource }) {
      if (!pickedFile) return resource;
      const localPath = buildDocumentPath(createId(), pickedFile);
      copiedPaths.push(localPath);
      try {
        await files.copyFromUri(pickedFile.uri, localPath);
      } catch (cause) {
        await Promise.allSettled(copiedPaths.map((path) => files.deleteFile(path)));
        throw new Error(t('resourceEditor.copyFailed', { name: pickedFile.name }), { cause });
      }
      return { ...resource, localPath };
    }

    const storedResources = [];
    for (const resource of resources) storedResources.push(await copyDocument(resource));
    return storedResources;
  };
}

/** Resolves with `{ uri, format }`, or undefined when the file is not on this phone. */
export function locateDocument(localPath) {
  return async (dispatch, getState, { demo, files }) => {
    if (selectActiveWorkspace(getState()).isDemo) {
      await files.writeFile(localPath, demo.getDocumentBytes(localPath));
    }
    if (!localPath || !(await files.hasFile(localPath))) return undefined;
    const format = getDocumentFormat(localPath, await files.getSizeBytes(localPath));
    return { uri: await files.getUri(localPath), format };
  };
}
