// Shows where a value stands between its limits: a band for the allowed range, and a marker.
import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getLimitPosition } from '../../utils/alarms';

// The share of the width beyond each limit.
const MARGIN = 0.12;
const MARKER_WIDTH = 4;

const getMargins = (point) => ({
  low: point.alarmLow == null ? 0 : MARGIN,
  high: point.alarmHigh == null ? 0 : MARGIN,
});

/** In whole points, so that a small change of value does not redraw the gauge. */
export function getMarkerOffset(point, number, width) {
  const { low, high } = getMargins(point);
  const fraction = low + getLimitPosition(point, number) * (1 - low - high);
  return Math.round(Math.min(1, Math.max(0, fraction)) * (width - MARKER_WIDTH));
}

const Scale = memo(function Scale({ point, width, height, isAlarm }) {
  const styles = useStyles();
  const { low, high } = getMargins(point);
  return (
    <View style={[styles.scale, { height }]}>
      <View style={[styles.track, isAlarm && styles.onAlarm]} />
      <View
        style={[
          styles.band,
          isAlarm && styles.onAlarm,
          { marginLeft: low * width, marginRight: high * width },
        ]}
      />
    </View>
  );
});

export const LimitGauge = memo(function LimitGauge({ markerOffset, ...scaleProps }) {
  const styles = useStyles();
  const { height, isAlarm } = scaleProps;
  const position = {
    height: height - 6,
    marginTop: 3 - height,
    transform: [{ translateX: markerOffset }],
  };
  return (
    <>
      <Scale {...scaleProps} />
      <View style={[styles.marker, isAlarm && styles.onAlarm, position]} />
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scale: { justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.4,
    backgroundColor: colors.faint,
  },
  band: { height: 5, borderRadius: 2, opacity: 0.4, backgroundColor: colors.faint },
  marker: { width: MARKER_WIDTH, marginBottom: 3, borderRadius: 2, backgroundColor: colors.text },
  onAlarm: { backgroundColor: colors.onFill },
}));
