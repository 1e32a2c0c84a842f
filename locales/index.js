// Looks up every visible string.
import { I18n } from 'i18n-js';
import en from './en';

const i18n = new I18n({ en });

export function t(key, values) {
  return i18n.t(key, values);
}
