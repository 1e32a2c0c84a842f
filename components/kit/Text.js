// Text in one of TEXT_VARIANTS. `color` is a palette key.
import { Text as NativeText, StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/fonts';
import { useTheme } from '../../contexts/ThemeContext';

export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return <NativeText style={[styles[variant], { color: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create(TEXT_VARIANTS);
