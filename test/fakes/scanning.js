// Fakes of services/scanning. A test fires the camera's events on the test id 'scanner-camera'.
import { View } from 'react-native';

export const BATCH_WINDOW_MS = 40;

/** Tests change `cameraAccess.status` to grant or deny the camera. */
export function createFakeScanningServices(status = 'granted') {
  const cameraAccess = {
    status,
    getStatus: async () => cameraAccess.status,
    requestPermission: jest.fn(async () => cameraAccess.status),
    openSettings: jest.fn(),
  };
  return {
    beep: { load: jest.fn(), play: jest.fn() },
    cameraAccess,
    printer: { writeCodeSheet: jest.fn(async () => {}), printFile: jest.fn(async () => {}) },
    ScannerCamera: (props) => <View testID="scanner-camera" {...props} />,
    scanBatchWindowMs: BATCH_WINDOW_MS,
  };
}
