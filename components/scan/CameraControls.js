// Buttons and captions drawn over the camera picture.
import { Platform, StyleSheet, View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BlurView } from 'expo-blur';
import { TOUCH_TARGET } from '../../constants/layout';
import { CAMERA_COLORS } from '../../constants/scanning';
import { Text, Touchable } from '../kit';

const CONTROL_SIZE = TOUCH_TARGET + 4;

function Backdrop() {
  // Android cannot blur the camera's surface.
  return Platform.OS === 'ios' && <BlurView tint="dark" style={StyleSheet.absoluteFill} />;
}

function OverlayText(props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.text} {...props} />;
}

export function RoundButton({ icon, label, isLit, ...props }) {
  const color = isLit ? CAMERA_COLORS.highlight : CAMERA_COLORS.content;
  return (
    <Touchable aria-label={label} style={[styles.surface, styles.button]} {...props}>
      <Backdrop />
      <Ionicons name={icon} size={24} color={color} aria-hidden />
    </Touchable>
  );
}

export function PillButton({ icon, label, onPress }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.surface, styles.button, styles.pill]}
    >
      <Backdrop />
      <Ionicons name={icon} size={20} color={CAMERA_COLORS.content} aria-hidden />
      <OverlayText variant="noteStrong">{label}</OverlayText>
    </Touchable>
  );
}

export function Caption(textProps) {
  return (
    <View style={[styles.surface, styles.pill]}>
      <Backdrop />
      <OverlayText {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: CAMERA_COLORS.surface,
  },
  button: {
    minWidth: CONTROL_SIZE,
    minHeight: CONTROL_SIZE,
    borderWidth: 1,
    borderColor: CAMERA_COLORS.border,
  },
  pill: { maxWidth: '100%', flexShrink: 1, gap: 6, paddingHorizontal: 13, paddingVertical: 8 },
  text: { flexShrink: 1, textAlign: 'center', color: CAMERA_COLORS.content },
});
