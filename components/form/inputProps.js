// Keyboard settings for each kind of input.
import { Platform } from 'react-native';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

// React Native has no prop for iOS smart quotes and dashes; the ASCII keyboard disables both.
export const ADDRESS_INPUT = {
  ...VERBATIM_INPUT,
  keyboardType: Platform.select({ ios: 'ascii-capable' }),
};

export const SECRET_INPUT = { ...VERBATIM_INPUT, secureTextEntry: true };
export const URL_INPUT = { ...VERBATIM_INPUT, inputMode: 'url' };
export const EMAIL_INPUT = { ...VERBATIM_INPUT, inputMode: 'email' };
export const PHONE_INPUT = { ...VERBATIM_INPUT, inputMode: 'tel' };
export const UNIT_INPUT = VERBATIM_INPUT;
export const INTEGER_INPUT = { inputMode: 'numeric' };

// The decimal keypad of iOS has no minus sign.
export const SIGNED_NUMBER_INPUT = {
  ...VERBATIM_INPUT,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
};
