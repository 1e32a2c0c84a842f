// A labelled button. `variant` is a key of VARIANTS.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onFill' },
  secondary: { fill: 'primaryTint', content: 'primary' },
  danger: { fill: 'danger', content: 'onFill' },
  secondaryDanger: { fill: 'dangerTint', content: 'danger' },
  neutral: { fill: 'field', content: 'text' },
  plain: { content: 'primary' },
};

export function Button({ label, icon, variant = 'primary', isBusy, disabled, style, ...props }) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
