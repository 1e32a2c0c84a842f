// An expected failure to record, save or share a capture.
import { t } from '../locales';

/** `code` is a key of `captureErrors` in the locale. The message is fit to show. */
export class CaptureError extends Error {
  constructor(code) {
    super(t(`captureErrors.${code}`));
    this.name = 'CaptureError';
    this.code = code;
  }
}
