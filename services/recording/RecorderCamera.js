// The camera picture of the recorder's picture-in-picture.
import { useImperativeHandle, useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { CameraView } from 'expo-camera';

/**
 * Fills its parent. A view capture on iOS can omit the live picture, so `ref.freezeFrame()` covers
 * it with a photo until `ref.unfreezeFrame()`.
 */
export function RecorderCamera({ ref, facing, onError }) {
  const cameraRef = useRef(null);
  const [photo, setPhoto] = useState();

  useImperativeHandle(ref, () => ({
    async freezeFrame() {
      if (Platform.OS !== 'ios') return;
      const { uri } = await cameraRef.current.takePictureAsync({
        quality: 0.5,
        shutterSound: false,
      });
      await new Promise((resolve) => setPhoto({ uri, onLoadEnd: resolve }));
    },
    unfreezeFrame: () => setPhoto(undefined),
  }));

  return (
    <>
      <CameraView
        ref={cameraRef}
        mute
        facing={facing}
        animateShutter={false}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      {photo && (
        <Image
          source={{ uri: photo.uri }}
          onLoadEnd={photo.onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
