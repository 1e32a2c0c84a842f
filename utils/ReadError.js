/**
 * The failure of a whole `readItems` request. `code` is one of the gateway's codes (AUTH,
 * NOT_FOUND, TIMEOUT) or one of the app's:
 * - UNREACHABLE: no HTTP response arrived.
 * - SLOW: the request was aborted after READ_TIMEOUT_MS.
 * - INVALID_RESPONSE: the response body is not the gateway protocol.
 * - GATEWAY_ERROR: the gateway sent an error code that the app does not know.
 */
export class ReadError extends Error {
  constructor(code, message = '') {
    super(message);
    this.name = 'ReadError';
    this.code = code;
  }
}
