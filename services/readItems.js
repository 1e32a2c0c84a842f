// Reads values from a plant data gateway over HTTP.
import axios from 'axios';
import { QUALITIES } from '../constants/model';
import { ReadError } from '../utils/ReadError';

const GATEWAY_ERROR_CODES = ['AUTH', 'NOT_FOUND', 'TIMEOUT'];
const MAX_MESSAGE_LENGTH = 300;

export function buildAuthHeaders(connection) {
  return connection.key ? { Authorization: `Bearer ${connection.key}` } : {};
}

function parseError(error) {
  return {
    code: GATEWAY_ERROR_CODES.includes(error.code) ? error.code : 'GATEWAY_ERROR',
    message: typeof error.message === 'string' ? error.message.slice(0, MAX_MESSAGE_LENGTH) : '',
  };
}

function isScalar(value) {
  return Number.isFinite(value) || typeof value === 'string' || typeof value === 'boolean';
}

/** Returns undefined for a malformed item, which then counts as unanswered. */
function parseItem(item) {
  if (!isScalar(item?.id)) return undefined;
  const id = String(item.id);
  if (item.error) return { id, value: null, quality: 'bad', error: parseError(item.error) };

  const quality = typeof item.quality === 'string' ? item.quality.toLowerCase() : undefined;
  if (!QUALITIES.includes(quality)) return undefined;
  const sourceTime = typeof item.sourceTime === 'string' ? item.sourceTime : undefined;
  if (quality === 'bad' || item.value === null)
    return { id, value: null, quality: 'bad', sourceTime };
  return isScalar(item.value) ? { id, value: item.value, quality, sourceTime } : undefined;
}

/**
 * Reads `items` (`[{ id, address }]`) through `connection` (`{ baseUrl, key }`). Resolves with
 * `[{ id, value, quality, sourceTime?, error? }]` or rejects with a ReadError. The caller owns the
 * timeout and aborts through `signal`, because the native XHR timeout differs between platforms.
 */
export async function readItems(connection, items, { signal } = {}) {
  // Axios's default Accept header would add 30 bytes to every poll.
  const headers = { Accept: '*/*', ...buildAuthHeaders(connection) };
  const options = { signal, headers, validateStatus: null };
  const { status, data } = await axios
    .post(`${connection.baseUrl}/read`, { items }, options)
    .catch((error) => {
      throw new ReadError('UNREACHABLE', error.message);
    });

  // The protocol does not fix the HTTP status of an error, so the body decides.
  if (typeof data?.error?.code === 'string') {
    const { code, message } = parseError(data.error);
    throw new ReadError(code, message);
  }
  if (status >= 300 || !Array.isArray(data?.items))
    throw new ReadError('INVALID_RESPONSE', `HTTP ${status}`);
  return data.items.map(parseItem).filter(Boolean);
}
