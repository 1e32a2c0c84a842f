// Hashes the role PIN, and computes the lockout that follows wrong tries.
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { FAILURES_BEFORE_LOCKOUT, FIRST_LOCKOUT_MS, MAX_LOCKOUT_MS } from '../constants/pin';

// Hermes interprets this on the JavaScript thread. No affordable count protects six digits from an
// offline search: the secure store and the lockout do that.
const ITERATION_COUNT = 1000;

export function hashPin(pin, salt) {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT, dkLen: 32 }));
}

export function getLockoutMs(failureCount) {
  if (failureCount < FAILURES_BEFORE_LOCKOUT) return 0;
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - FAILURES_BEFORE_LOCKOUT), MAX_LOCKOUT_MS);
}
