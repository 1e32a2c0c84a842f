// Draws pen strokes over its parent. A stroke is `{ color, path }`, with SVG path data.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const STROKE_WIDTH = 5;

export const Strokes = memo(function Strokes({ strokes }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%">
        {strokes.map(({ color, path }, index) => (
          <Path
            key={index}
            testID="pen-stroke"
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
