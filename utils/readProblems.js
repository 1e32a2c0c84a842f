// Turns a read error into one line that says which link broke and what to try.
import { t } from '../locales';

// The other codes carry a library's message, which means nothing to plant staff.
const CODES_WITH_GATEWAY_MESSAGE = [
  'AUTH',
  'NOT_FOUND',
  'TIMEOUT',
  'GATEWAY_ERROR',
  'INVALID_RESPONSE',
];

export function describeReadError({ code, message }) {
  const advice = t(`readProblems.${code}`);
  if (!message || !CODES_WITH_GATEWAY_MESSAGE.includes(code)) return advice;
  return t('readProblems.withMessage', { advice, message });
}
