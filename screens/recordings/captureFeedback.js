// Tells the user how an action on a capture ended.
import { useState } from 'react';
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { hideToast, showToast } from '../../components/kit';
import { t } from '../../locales';
import { logDiagnostic } from '../../store/diagnostics';
import { CaptureError } from '../../utils/CaptureError';

export function openCapture(captureId) {
  hideToast();
  router.navigate(`/recording/${captureId}`);
}

/** With `captureId` the toast offers to open the capture. */
export function showSavedToast({ title, message, captureId }) {
  const onAction = captureId && (() => openCapture(captureId));
  showToast({ tone: 'success', title, message, actionLabel: t('recorder.view'), onAction });
}

/** Logs `error` and returns its message for the user; `defaultCode` words an unexpected error. */
export function reportCaptureError(error, defaultCode) {
  return (dispatch) => {
    dispatch(logDiagnostic('capture', `${defaultCode}: ${error.message}`));
    return (error instanceof CaptureError ? error : new CaptureError(defaultCode)).message;
  };
}

/** Returns `[runAction, isRunning]`. A failure of `action` is shown in a toast. */
export function useCaptureAction(action, defaultErrorCode) {
  const dispatch = useDispatch();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast({ tone: 'danger', title: dispatch(reportCaptureError(error, defaultErrorCode)) });
    }
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
