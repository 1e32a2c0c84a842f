// The back camera's picture, decoding every format that expo-camera reads.
import { Platform, StyleSheet } from 'react-native';
import { CameraView } from 'expo-camera';

const SCANNER_SETTINGS = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
  ],
};

// The camera's `zoom` is exponential on iOS and linear on Android, up to a digital maximum at
// which nothing decodes. These limits give about 5x on common phones.
const MAX_CAMERA_ZOOM = Platform.select({ ios: 0.35, default: 0.6 });

/** `zoom` is 0 to 1. `onDecode(value)` repeats for as long as a code is in view. */
export function ScannerCamera({ isTorchOn, zoom, onDecode, onReady, onError }) {
  function reportBarcode({ raw, data }) {
    // On Android `data` is display text, which drops parts of structured codes.
    const value = raw ?? data;
    if (value) onDecode(value);
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      zoom={zoom * MAX_CAMERA_ZOOM}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={reportBarcode}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
