// The failure of one upload attempt.
import { t } from '../locales';

const RETRYABLE_CODES = ['UNREACHABLE', 'GATEWAY_ERROR'];

/** `code` is a key of `uploadErrors` in the locale. The message is fit to show. */
export class UploadError extends Error {
  constructor(code) {
    super(t(`uploadErrors.${code}`));
    this.name = 'UploadError';
    this.code = code;
    this.isRetryable = RETRYABLE_CODES.includes(code);
  }
}
