// Bounds the wait for a source, whose client library may never settle a call.
import { RequestError } from '../errors.js';

export const SILENT_SOURCE_MESSAGE = 'The source is not answering the gateway.';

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
