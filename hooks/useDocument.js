// Looks up the stored file of a document resource.
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { locateDocument } from '../store/documents';
import { useFileLookup } from './useFileLookup';

/** `file` is `{ uri, format }`. While the look-up runs, it is undefined and `isMissing` is false. */
export function useDocument(localPath) {
  const dispatch = useDispatch();
  return useFileLookup(
    useCallback(() => dispatch(locateDocument(localPath)), [dispatch, localPath]),
  );
}
