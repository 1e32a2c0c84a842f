// Resolves a path in app storage for an image or a video view.
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Returns `{ uri }`, `{ isMissing: true }`, or `{}` while it loads or without a `path`. */
export function useFileUri(path) {
  const { files } = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!path) return undefined;
    let isCurrent = true;
    const findUri = async () => ((await files.hasFile(path)) ? files.getUri(path) : undefined);
    findUri()
      .catch(() => undefined)
      .then((uri) => isCurrent && setResult({ uri, isMissing: !uri }));
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return result;
}
