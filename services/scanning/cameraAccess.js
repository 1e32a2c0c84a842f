// The camera permission, as 'granted' or 'denied'.
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

const toStatus = (permission) => (permission.granted ? 'granted' : 'denied');

export const cameraAccess = {
  getStatus: async () => toStatus(await Camera.getCameraPermissionsAsync()),
  /** Shows the system's prompt, unless the user has already given a lasting answer. */
  async requestPermission() {
    const permission = await Camera.getCameraPermissionsAsync();
    return toStatus(permission.granted ? permission : await Camera.requestCameraPermissionsAsync());
  },
  openSettings: () => openSettings(),
};
