// Wraps POI Detail in the recorder. `children` never remounts or renders again for a change of
// the recorder, and the overlay's libraries load only when it opens.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PreviewDialog from './PreviewDialog';
import { RecorderContext } from './RecorderContext';
import RecorderOverlay from './RecorderOverlay';
import { useRecording } from './useRecording';
import { useSnapshot } from './useSnapshot';
import { useTools } from './useTools';

export default function Recorder({ poi, children }) {
  const viewRef = useRef(null);
  const cameraRef = useRef(null);
  const tools = useTools();
  const recording = useRecording(poi, tools);
  const snapshot = useSnapshot(poi, { viewRef, cameraRef, isRecorderOpen: tools.isOpen });

  return (
    <RecorderContext value={{ tools, recording, snapshot }}>
      <View ref={viewRef} collapsable={false} style={styles.container}>
        {children}
        {tools.isOpen && <RecorderOverlay cameraRef={cameraRef} />}
      </View>
      {recording.preview && <PreviewDialog {...recording.preview} />}
    </RecorderContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
