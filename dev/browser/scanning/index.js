// Counterparts of services/scanning. The camera view itself runs in a browser.
import { ScannerCamera } from '../../../services/scanning/ScannerCamera';
import { beep } from './beep';
import { cameraAccess } from './cameraAccess';
import { printer } from './printer';

export const scanningServices = {
  beep,
  cameraAccess,
  printer,
  ScannerCamera,
  // The browser's decoder reports all codes of a frame in one task.
  scanBatchWindowMs: 0,
};
