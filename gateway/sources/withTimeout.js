// Bounds the wait for a source, whose client library may never settle a call.
import { RequestError } from '../errors.js';

/** Settles as `promise` does, or rejects with a TIMEOUT RequestError after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RequestError('TIMEOUT', 'The source is not answering the gateway.')),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
