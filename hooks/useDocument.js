// Looks up the stored file of a document resource.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { locateDocument } from '../store/documents';

/** `file` is `{ uri, format }`. While the look-up runs, it is undefined and `isMissing` is false. */
export function useDocument(localPath) {
  const dispatch = useDispatch();
  const [result, setResult] = useState({ isMissing: false });

  useEffect(() => {
    let isCurrent = true;
    dispatch(locateDocument(localPath))
      // An unreadable file has the same remedy as an absent one.
      .catch(() => undefined)
      .then((file) => isCurrent && setResult({ file, isMissing: !file }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, localPath]);

  return result;
}
