// Renders a view to a PNG.
import { captureRef } from 'react-native-view-shot';
import { toFileUri } from './fileUri';

/** Resolves with the URI of a temporary file. */
export async function captureView(view) {
  // Android draws the camera on a SurfaceView, which is captured only with this option.
  return toFileUri(await captureRef(view, { format: 'png', handleGLSurfaceViewOnAndroid: true }));
}
