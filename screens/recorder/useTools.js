// Whether the recorder is open, its switches, and the error that it shows.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TOUCH_TARGET } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { selectRecorder } from '../../store/recorder';
import { CaptureError } from '../../utils/CaptureError';
import { reportCaptureError } from '../recordings/captureFeedback';

const CLOSED_STATE = { isOpen: false, isCameraOn: false, isPenOn: false, errorMessage: undefined };
const INITIAL_STATE = { ...CLOSED_STATE, isMicrophoneOn: true, barHeight: TOUCH_TARGET };

export function useTools() {
  const dispatch = useDispatch();
  const { capturePermissions } = useServices();
  const isRecording = useSelector((state) => selectRecorder(state).status === 'recording');
  const [tools, setTools] = useState(INITIAL_STATE);
  const update = (changes) => setTools((current) => ({ ...current, ...changes }));

  function reportCameraError(error) {
    update({
      isCameraOn: false,
      errorMessage: dispatch(reportCaptureError(error, 'cameraFailed')),
    });
  }

  async function switchCameraOn() {
    // A permission dialog takes the app out of the foreground, which would stop the recording.
    const isGranted = isRecording
      ? await capturePermissions.checkCamera()
      : await capturePermissions.requestCamera();
    if (!isGranted) throw new CaptureError(isRecording ? 'cameraNeedsPermission' : 'cameraDenied');
    update({ isCameraOn: true, errorMessage: undefined });
  }

  function toggleCamera() {
    if (tools.isCameraOn) update({ isCameraOn: false });
    else switchCameraOn().catch(reportCameraError);
  }

  return { ...tools, update, toggleCamera, reportCameraError, close: () => update(CLOSED_STATE) };
}
