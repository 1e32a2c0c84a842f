// The gateway's kinds of failure: of a whole request, of one item in a batch, and of start-up.
import { QUERY_TIMEOUT_SECONDS } from './limits.js';

export const SILENT_SOURCE_MESSAGE = 'The source is not answering the gateway.';
export const SLOW_QUERY_MESSAGE = `The query took more than ${QUERY_TIMEOUT_SECONDS} s.`;

const HTTP_STATUS_BY_CODE = {
  BAD_REQUEST: 400,
  AUTH: 401,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  UNSUPPORTED_TYPE: 415,
  INTERNAL: 500,
  TIMEOUT: 504,
  STORAGE_FULL: 507,
};

/** Fails a whole request. `message` is sent to the client. */
export class RequestError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
    this.statusCode = HTTP_STATUS_BY_CODE[code];
  }
}

/** Fails one item of a batch. `message` is sent to the client. */
export class ItemError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** Stops the gateway from starting. `message` names the configuration field. */
export class ConfigError extends Error {}

/** Converts any error to a RequestError, hiding the details of unexpected ones. */
export function toRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error.statusCode === 413) return new RequestError('TOO_LARGE', error.message);
  if (error.statusCode < 500) return new RequestError('BAD_REQUEST', error.message);
  return new RequestError('INTERNAL', 'The gateway failed. Its log has the details.');
}

export function createFailedReading(code, message) {
  return { value: null, quality: 'bad', error: { code, message } };
}

/** Converts an ItemError to its reading, and rethrows any other error. */
export function toFailedReading(error) {
  if (!(error instanceof ItemError)) throw error;
  return createFailedReading(error.code, error.message);
}
