// Returns a function that signals a scan's result by sound and vibration, as Settings allows.
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { selectSettings } from '../store/settings';

export function useScanFeedback() {
  const { beep, haptics } = useServices();
  const { isSoundEnabled, isVibrationEnabled } = useSelector(selectSettings);

  useEffect(() => {
    if (isSoundEnabled) beep.load();
  }, [beep, isSoundEnabled]);

  return function signalResult(isSuccess) {
    if (isSoundEnabled && isSuccess) beep.play();
    if (!isVibrationEnabled) return;
    if (isSuccess) haptics.signalSuccess();
    else haptics.signalWarning();
  };
}
