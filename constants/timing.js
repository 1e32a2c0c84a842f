// Durations and counts that govern polling.
export const READ_TIMEOUT_MS = 5000;
export const STALE_INTERVAL_COUNT = 3;
export const MAX_ITEMS_PER_REQUEST = 500;

export const INITIAL_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 10_000;
export const RETRY_BACKOFF_AFTER_MS = 60_000;
export const RETRY_JITTER_RATIO = 0.2;

// Addresses that failed with NOT_FOUND are probed one by one, at most this often.
export const MISSING_PROBE_SPACING_MS = 250;

// A point must stay within its limits this long before its next alarm vibrates.
export const ALARM_REARM_MS = 10_000;
