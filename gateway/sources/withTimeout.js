// Bounds the wait for a source, whose client library may never settle a call.
import { RequestError, SILENT_SOURCE_MESSAGE } from '../errors.js';

/** Settles as `promise` does, or rejects with a TIMEOUT RequestError after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RequestError('TIMEOUT', SILENT_SOURCE_MESSAGE)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
