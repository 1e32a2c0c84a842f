// Covers its parent, draws the stroke in progress, and passes each finished one to `onStroke`.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Strokes } from './Strokes';

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export function PenSurface({ color, onStroke }) {
  // Several touch events can arrive between renders, so the handlers use the ref.
  const pathRef = useRef('');
  const [path, setPath] = useState('');

  function updatePath(nextPath) {
    pathRef.current = nextPath;
    setPath(nextPath);
  }

  const gesture = Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // The short first segment makes a tap draw a dot.
    .onBegin((event) => updatePath(`M${formatPoint(event)} l0.1 0`))
    .onUpdate((event) => updatePath(`${pathRef.current} L${formatPoint(event)}`))
    .onFinalize(() => {
      if (pathRef.current) onStroke({ color, path: pathRef.current });
      updatePath('');
    });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Strokes strokes={path ? [{ color, path }] : []} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
