// Counterpart of services/scanning/cameraAccess.js. A computer may have no camera: 'unavailable'.
import { CameraView } from 'expo-camera';
import { showToast } from '../../../components/kit';
import { cameraAccess as phoneCameraAccess } from '../../../services/scanning/cameraAccess';

// expo-camera's decoder would otherwise fetch its WebAssembly from a CDN.
const DECODER_OVERRIDES = { locateFile: (fileName) => `/vendor/${fileName}` };

async function loadDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
}

async function prepareCamera(getPermissionStatus) {
  if (!(await CameraView.isAvailableAsync())) return 'unavailable';
  const [status] = await Promise.all([getPermissionStatus(), loadDecoder()]);
  return status;
}

export const cameraAccess = {
  getStatus: () => prepareCamera(phoneCameraAccess.getStatus),
  requestPermission: () => prepareCamera(phoneCameraAccess.requestPermission),
  // A page cannot open the browser's settings, so it says where they are.
  async openSettings() {
    showToast({
      title: 'Allow the camera in your browser',
      message: 'Select the icon beside the address, allow the camera, then reload this page.',
    });
  },
};
