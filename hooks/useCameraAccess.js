// Whether Scan can use the camera: 'pending', 'granted', 'denied' or 'unavailable'.
import { useCallback, useState } from 'react';
import { useFocusEffect } from 'expo-router';
import { useServices } from '../contexts/ServicesContext';

export function useCameraAccess() {
  const { appState, cameraAccess } = useServices();
  const [status, setStatus] = useState('pending');
  const reportFailure = useCallback(() => setStatus('unavailable'), []);
  const requestAccess = useCallback(
    () => cameraAccess.requestPermission().then(setStatus, reportFailure),
    [cameraAccess, reportFailure],
  );

  useFocusEffect(
    useCallback(() => {
      requestAccess();
      // Android's permission prompt also leaves and re-enters the foreground, so a request here
      // would prompt in a loop.
      return appState.subscribe((state) => {
        if (state === 'active') cameraAccess.getStatus().then(setStatus, reportFailure);
      });
    }, [appState, cameraAccess, reportFailure, requestAccess]),
  );

  return { status, requestAccess, reportFailure, openSettings: cameraAccess.openSettings };
}
