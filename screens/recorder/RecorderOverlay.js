// What the open recorder lays over POI Detail: annotations, the camera, the pen's controls and
// banners. With the pen off, touches pass through to the screen.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CameraInset } from '../../components/recorder/CameraInset';
import { PenSurface } from '../../components/recorder/PenSurface';
import { PenToolbar } from '../../components/recorder/PenToolbar';
import { Strokes } from '../../components/recorder/Strokes';
import { DEFAULT_PEN_COLOR } from '../../constants/recording';
import RecorderBanners from './RecorderBanners';
import { useRecorder } from './RecorderContext';

// The vertical padding and the border that Screen adds around its footer.
const FOOTER_FRAME_HEIGHT = 17;
// The header stays uncovered, so Back works while the pen is on.
const HEADER_HEIGHT = 57;

export default function RecorderOverlay({ cameraRef }) {
  const { tools, snapshot, recording } = useRecorder();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [strokes, setStrokes] = useState([]);
  const [penColor, setPenColor] = useState(DEFAULT_PEN_COLOR);

  // On iOS a stroke to the right would otherwise be the swipe that goes back.
  useEffect(() => {
    if (!tools.isPenOn) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, tools.isPenOn]);

  const bounds = {
    top: insets.top + HEADER_HEIGHT,
    bottom: insets.bottom + tools.barHeight + FOOTER_FRAME_HEIGHT,
  };
  const layerStyle = [styles.layer, { left: insets.left, right: insets.right }];
  return (
    <View style={[styles.overlay, bounds]}>
      {/* Only one camera view can run at a time, and another screen may need it. */}
      {tools.isCameraOn && isFocused && !recording.preview && (
        <View style={layerStyle}>
          <CameraInset
            cameraRef={cameraRef}
            hasFlipButton={!tools.isPenOn && !snapshot.isBusy}
            onError={tools.reportCameraError}
          />
        </View>
      )}
      <Strokes strokes={strokes} />
      {tools.isPenOn && (
        <PenSurface
          color={penColor}
          onStroke={(stroke) => setStrokes((current) => [...current, stroke])}
        />
      )}
      <View style={[layerStyle, styles.controls, snapshot.timestamp && styles.hidden]}>
        <RecorderBanners />
        {tools.isPenOn && (
          <PenToolbar
            color={penColor}
            hasStrokes={strokes.length > 0}
            onColorChange={setPenColor}
            onUndo={() => setStrokes((current) => current.slice(0, -1))}
            onClear={() => setStrokes([])}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  layer: { position: 'absolute', bottom: 0, gap: 8, padding: 8, pointerEvents: 'box-none' },
  controls: { maxWidth: 520 },
  hidden: { opacity: 0 },
});
