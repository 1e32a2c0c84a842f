// The protocol's limits and deadlines. docs/protocol.md states the same values.

export const MAX_ITEM_COUNT = 500;
export const MAX_ID_LENGTH = 128;
export const MAX_ADDRESS_LENGTH = 2000;
export const MAX_TEXT_LENGTH = 2000;

// Admits MAX_ITEM_COUNT items of maximum length even if JSON escapes every character.
export const MAX_BODY_BYTES = 8 * 1024 * 1024;

// Below the app's 5 s timeout, so that the app can tell a silent source from a silent gateway.
export const SOURCE_TIMEOUT_MS = 3000;

export const QUERY_TIMEOUT_SECONDS = 1;
export const RECONNECT_INTERVAL_MS = 500;
export const MAX_SHARED_READ_AGE_MS = 250;
