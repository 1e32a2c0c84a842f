// A numeric keypad whose digits are shuffled, so that marks on the screen do not reveal a PIN.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { KEYPAD_COLORS } from '../../constants/pin';
import { t } from '../../locales';
import { Text, Touchable } from '../kit';

function shuffleDigits() {
  return Array.from('0123456789', (digit) => ({ digit, rank: Math.random() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ digit }) => digit);
}

export function Keypad({ disabled, onDigit, onClear, onBackspace, style }) {
  const [digits] = useState(shuffleDigits);
  const digitKeys = digits.map((digit) => (
    <Touchable key={digit} disabled={disabled} onPress={() => onDigit(digit)} style={styles.key}>
      <Text variant="header" maxFontSizeMultiplier={1.4} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  ));

  return (
    <View style={[styles.panel, style]}>
      {digitKeys.slice(0, 9)}
      <Touchable disabled={disabled} onPress={onClear} style={styles.key}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.word}>
          {t('pin.clear')}
        </Text>
      </Touchable>
      {digitKeys[9]}
      <Touchable
        aria-label={t('pin.backspace')}
        disabled={disabled}
        onPress={onBackspace}
        style={styles.key}
      >
        <Ionicons name="backspace-outline" size={28} color={KEYPAD_COLORS.key} aria-hidden />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 10,
    borderRadius: 30,
    backgroundColor: KEYPAD_COLORS.panel,
  },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { fontSize: 28, color: KEYPAD_COLORS.key },
  word: { color: KEYPAD_COLORS.key },
});
