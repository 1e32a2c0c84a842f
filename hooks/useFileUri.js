// Resolves a path in app storage for an image or a video view.
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useFileLookup } from './useFileLookup';

/** Returns `{ uri, isMissing }`. While it loads, or without a `path`, neither is set. */
export function useFileUri(path) {
  const { files } = useServices();
  const findUri = useCallback(
    async () => ((await files.hasFile(path)) ? files.getUri(path) : undefined),
    [files, path],
  );
  const { file: uri, isMissing } = useFileLookup(path ? findUri : undefined);
  return { uri, isMissing };
}
