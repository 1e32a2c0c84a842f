// Text in one of TEXT_VARIANTS. `color` is a palette key.
import { Text as NativeText, StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/fonts';
import { createThemedStyles } from '../../contexts/ThemeContext';

const TEXT_COLORS = [
  'text',
  'supporting',
  'faint',
  'primary',
  'success',
  'danger',
  'warning',
  'onFill',
  'bannerText',
];

export const useTextColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(TEXT_COLORS.map((name) => [name, { color: colors[name] }])),
);

export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const colorStyles = useTextColorStyles();
  return <NativeText style={[styles[variant], colorStyles[color], style]} {...props} />;
}

const styles = StyleSheet.create(TEXT_VARIANTS);
