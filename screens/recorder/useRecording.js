// Starts and stops the recording of a POI Detail screen, and presents its outcome. Leaving the
// screen in any way stops and saves, so nothing is recorded without the Stop button in view.
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hideToast, showToast } from '../../components/kit';
import { useEffectWhileFocused } from '../../hooks/useEffectWhileFocused';
import { t } from '../../locales';
import { recordScreen } from '../../store/recorder';
import { reportCaptureError, showSavedToast } from '../recordings/captureFeedback';

function showNotSavedToast(message) {
  showToast({ tone: 'danger', title: t('recorder.notSavedTitle'), message });
}

function showOutcomeToast({ captureId, isSaved }) {
  const message = t('recorder.stopReasons.screenLeft');
  if (isSaved) showSavedToast({ title: t('recorder.recordingSaved'), message, captureId });
  else showNotSavedToast(t('recorder.retryInRecordings'));
}

export function useRecording(poi, tools) {
  const dispatch = useDispatch();
  const controllerRef = useRef(null);
  const isFocusedRef = useRef(false);
  const [preview, setPreview] = useState();
  const stop = useCallback(() => controllerRef.current?.abort(), []);
  const closePreview = useCallback(() => setPreview(undefined), []);

  useEffectWhileFocused(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        stop();
        closePreview();
      };
    }, [stop, closePreview]),
  );

  async function start() {
    // A second tap can arrive before the button is rendered as busy.
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    hideToast();
    tools.update({ errorMessage: undefined });
    try {
      const outcome = await dispatch(
        recordScreen({ poi, isMicrophoneOn: tools.isMicrophoneOn, signal }),
      );
      if (!isFocusedRef.current) showOutcomeToast(outcome);
      else if (outcome.isSaved) setPreview(outcome);
    } catch (error) {
      const errorMessage = dispatch(reportCaptureError(error, 'startFailed'));
      if (isFocusedRef.current) tools.update({ errorMessage });
      else showNotSavedToast(errorMessage);
    }
    controllerRef.current = null;
  }

  return { start, stop, preview, closePreview };
}
