// The back-off after a failed read.
import {
  INITIAL_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  RETRY_BACKOFF_AFTER_MS,
  RETRY_JITTER_RATIO,
} from '../constants/timing';

/** `random` is in [0, 1). Jitter only shortens the delay, and keeps phones from retrying in step. */
export function getRetryDelay({ failingForMs, pollMs, random }) {
  const backoffMs =
    failingForMs < RETRY_BACKOFF_AFTER_MS ? INITIAL_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  return Math.min(backoffMs, pollMs) * (1 - RETRY_JITTER_RATIO * random);
}
