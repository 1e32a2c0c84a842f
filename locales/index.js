// Looks up every visible string.
import { I18n } from 'i18n-js';
import en from './en';

const i18n = new I18n();
// The constructor would deep-copy every string at start-up.
i18n.translations = { en };

export function t(key, values) {
  return i18n.t(key, values);
}
