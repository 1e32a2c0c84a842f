// A labelled text input, with its hint or error under it.
import { TextInput, View } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/fonts';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

export function TextField({ label, hint, error, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Text variant="noteStrong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.faint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, inputProps.multiline && styles.multiline, error && styles.invalid]}
        {...inputProps}
      />
      {Boolean(error || hint) && <FieldMessage error={error} hint={hint} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: TOUCH_TARGET,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
