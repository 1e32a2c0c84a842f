// Decorative Ionicons, hidden from screen readers. `color` and `tone` are palette keys.
import { StyleSheet, Text, View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../contexts/ThemeContext';
import { useTextColorStyles } from './Text';

export function Icon({ name, size = 22, color = 'text' }) {
  const colorStyles = useTextColorStyles();
  // The font is loaded at start-up, so a glyph needs none of the library's three wrapper components.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, colorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export function IconDisc({ name, size = 40, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
