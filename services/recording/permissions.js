// The recorder's permissions. Each function resolves with whether the permission is granted.
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

export const capturePermissions = {
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  /** Never opens a system dialog. */
  checkCamera: async () => (await Camera.getCameraPermissionsAsync()).granted,
};
