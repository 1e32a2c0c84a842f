// Whether Scan can use the camera: 'pending', 'granted', 'denied' or 'unavailable'.
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Requests the permission each time `isNeeded` becomes true. */
export function useCameraAccess(isNeeded) {
  const { appState, cameraAccess } = useServices();
  const [status, setStatus] = useState('pending');
  const reportFailure = useCallback(() => setStatus('unavailable'), []);
  const requestAccess = useCallback(
    () => cameraAccess.requestPermission().then(setStatus, reportFailure),
    [cameraAccess, reportFailure],
  );

  useEffect(() => {
    if (!isNeeded) return undefined;
    requestAccess();
    // Android's permission prompt also leaves and re-enters the foreground, so a request here
    // would prompt in a loop.
    return appState.subscribe((state) => {
      if (state === 'active') cameraAccess.getStatus().then(setStatus, reportFailure);
    });
  }, [appState, cameraAccess, isNeeded, reportFailure, requestAccess]);

  return { status, requestAccess, reportFailure, openSettings: cameraAccess.openSettings };
}
