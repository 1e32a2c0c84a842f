// The services behind Scan and the Code Sheet.
import { Platform } from 'react-native';
import { beep } from './beep';
import { cameraAccess } from './cameraAccess';
import { printer } from './printer';
import { ScannerCamera } from './ScannerCamera';

export const scanningServices = {
  beep,
  cameraAccess,
  printer,
  ScannerCamera,
  // How long to wait for a second code in view. iOS reports all codes of a frame in consecutive
  // events; Android reports one code a frame, so it needs several frames.
  scanBatchWindowMs: Platform.select({ ios: 40, android: 200 }),
};
