// Sends a capture to the upload endpoint of a plant data gateway.
import axios from 'axios';
import { UploadError } from '../../utils/UploadError';
import { isHttpUrl } from '../../utils/urls';
import { buildAuthHeaders } from '../readItems';

const ERROR_CODES_BY_STATUS = {
  401: 'AUTH',
  404: 'NOT_FOUND',
  413: 'TOO_LARGE',
  507: 'STORAGE_FULL',
};

// The protocol does not fix the HTTP status of an error, and a proxy sends no error body.
function getErrorCode({ status, data }) {
  const bodyCode = Object.values(ERROR_CODES_BY_STATUS).find((code) => code === data?.error?.code);
  return bodyCode ?? ERROR_CODES_BY_STATUS[status] ?? 'GATEWAY_ERROR';
}

/**
 * Sends `file` (`{ uri, name, type }`) through `connection` (`{ baseUrl, key }`). Resolves with the
 * `remoteUrl` or rejects with an UploadError. `onProgress` gets 0 to 1. The caller owns the timeout.
 */
export async function upload(file, { connection, signal, onProgress }) {
  const body = new FormData();
  body.append('file', file);
  const response = await axios
    .post(`${connection.baseUrl}/upload`, body, {
      signal,
      headers: buildAuthHeaders(connection),
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    })
    .catch(() => {
      throw new UploadError('UNREACHABLE');
    });

  const remoteUrl = response.data?.remoteUrl;
  if (response.status < 300 && typeof remoteUrl === 'string' && isHttpUrl(remoteUrl))
    return remoteUrl;
  throw new UploadError(getErrorCode(response));
}
