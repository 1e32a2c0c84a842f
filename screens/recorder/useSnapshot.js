// Saves a PNG of the view at `viewRef`. While `timestamp` is set, the recorder shows it in place of
// its controls.
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { saveSnapshot } from '../../store/captureFiles';
import { showSavedToast, useCaptureAction } from '../recordings/captureFeedback';

const CONFIRMATION_MS = 2500;

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

export function useSnapshot(poi, { viewRef, cameraRef, isRecorderOpen }) {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const [timestamp, setTimestamp] = useState();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  useEffect(() => {
    if (!isConfirmationVisible) return undefined;
    return clock.startTimer(() => setIsConfirmationVisible(false), CONFIRMATION_MS);
  }, [clock, isConfirmationVisible]);

  const [take, isBusy] = useCaptureAction(async () => {
    setIsConfirmationVisible(false);
    try {
      await cameraRef.current?.freezeFrame();
      await new Promise((resolve) => setTimestamp({ takenAt: new Date(), onLayout: resolve }));
      // The layout event precedes the frame that draws the timestamp.
      await waitForFrame();
      const captureId = await dispatch(saveSnapshot(poi, viewRef.current));
      // A toast would cover the pen's controls, and its action would stop a recording.
      if (isRecorderOpen) setIsConfirmationVisible(true);
      else showSavedToast({ title: t('recorder.snapshotSaved'), captureId });
    } finally {
      setTimestamp(undefined);
      cameraRef.current?.unfreezeFrame();
    }
  }, 'snapshotFailed');

  return { take, isBusy, timestamp, isConfirmationVisible };
}
