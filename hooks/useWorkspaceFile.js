// The file that Import shows: handed over by another app, or chosen in the picker.
import { useCallback, useEffect, useRef, useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { t } from '../locales';
import { logDiagnostic } from '../store/diagnostics';
import { readWorkspaceFile } from '../store/workspaceImport';
import { decodeFileParameter } from '../utils/incomingUrl';
import { WorkspaceFileError } from '../utils/workspaceFile/WorkspaceFileError';

/** Returns `{ chooseFile, isReading?, fileWorkspace?, error? }`; `error` is a WorkspaceFileError. */
export function useWorkspaceFile() {
  const dispatch = useDispatch();
  const { getSharedFileUri, pickFile } = useServices();
  const { file, sharedAt } = useLocalSearchParams();
  const [result, setResult] = useState({});
  const latestRequestId = useRef(0);

  // `locateFile` resolves with `{ uri }`, or with undefined when the user cancels.
  const loadFile = useCallback(
    async (locateFile) => {
      latestRequestId.current += 1;
      const requestId = latestRequestId.current;
      const showResult = (next) => requestId === latestRequestId.current && setResult(next);
      try {
        const source = await locateFile();
        if (!source) return;
        showResult({ isReading: true });
        showResult({ fileWorkspace: await dispatch(readWorkspaceFile(source.uri)) });
      } catch (error) {
        const isInvalid = error instanceof WorkspaceFileError;
        // The message for an invalid file can quote its content, so only the path is logged.
        dispatch(logDiagnostic('import', isInvalid ? `Invalid file ${error.path}` : error.message));
        showResult({
          error: isInvalid ? error : new WorkspaceFileError(t('workspaceFile.unreadable')),
        });
      }
    },
    [dispatch],
  );

  useEffect(() => {
    if (file) loadFile(() => ({ uri: decodeFileParameter(file) }));
  }, [file, loadFile]);

  useEffect(() => {
    if (sharedAt) loadFile(() => ({ uri: getSharedFileUri() }));
  }, [getSharedFileUri, loadFile, sharedAt]);

  function chooseFile() {
    loadFile(pickFile);
    // Modules are evaluated on first use. This slow one is evaluated while the picker is open.
    require('../utils/workspaceFile/recordSchemas');
  }

  return { ...result, chooseFile };
}
