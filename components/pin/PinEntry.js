// A prompt, a dot for each digit and the keypad. `onSubmit` receives each complete PIN.
import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { GAP, GUTTER } from '../../constants/layout';
import { PIN_LENGTH } from '../../constants/pin';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { Text } from '../kit';
import { Keypad } from './Keypad';

export function PinEntry({ title, hint, error, disabled, onSubmit }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [digits, setDigits] = useState('');

  async function appendDigit(digit) {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    await onSubmit(pin);
    setDigits('');
  }

  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <View style={[styles.prompt, isLandscape && styles.column]}>
        <Text role="heading" aria-level={2} variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text variant="note" color="supporting" style={styles.centered}>
          {hint}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('pin.progress', { entered: digits.length, total: PIN_LENGTH })}
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </View>
        <Text
          role="alert"
          variant="noteStrong"
          color="danger"
          style={[styles.centered, styles.error]}
        >
          {error}
        </Text>
      </View>
      <Keypad
        disabled={disabled || digits.length === PIN_LENGTH}
        onDigit={appendDigit}
        onClear={() => setDigits('')}
        onBackspace={() => setDigits(digits.slice(0, -1))}
        style={isLandscape && styles.column}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, gap: GAP },
  landscape: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  column: { flex: 1 },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP },
  centered: { maxWidth: 320, textAlign: 'center' },
  dots: { flexDirection: 'row', gap: 16, paddingTop: GAP },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: colors.faint },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Two lines are reserved, so an error does not move the dots.
  error: { minHeight: 36, fontVariant: ['tabular-nums'] },
}));
