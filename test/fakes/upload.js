// A fake `upload`. Tests change its fields between attempts.
import { UploadError } from '../../utils/UploadError';

export const REMOTE_URL = 'http://127.0.0.1:8420/shared/capture.mp4';

/**
 * `upload` rejects with `errorCode` if that is set, else resolves with REMOTE_URL. With `isStalled`
 * it stays pending until its signal aborts.
 */
export function createFakeUploadEndpoint() {
  const endpoint = { errorCode: undefined, isStalled: false, requests: [], upload };

  async function upload(file, options) {
    endpoint.requests.push({ file, ...options, time: Date.now() });
    if (endpoint.isStalled) {
      await new Promise((resolve) => options.signal.addEventListener('abort', resolve));
      throw new UploadError('UNREACHABLE');
    }
    if (endpoint.errorCode) throw new UploadError(endpoint.errorCode);
    return REMOTE_URL;
  }

  return endpoint;
}
