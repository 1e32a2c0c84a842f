// Runs `findFile`, which resolves with undefined for an absent file, whenever its identity changes.
import { useEffect, useState } from 'react';

/** Returns `{ file, isMissing }`. Until there is a result, or without `findFile`, neither is set. */
export function useFileLookup(findFile) {
  const [result, setResult] = useState({ isMissing: false });

  useEffect(() => {
    if (!findFile) return undefined;
    let isCurrent = true;
    findFile()
      // An unreadable file has the same remedy as an absent one.
      .catch(() => undefined)
      .then((file) => isCurrent && setResult({ file, isMissing: !file }));
    return () => {
      isCurrent = false;
    };
  }, [findFile]);

  return result;
}
