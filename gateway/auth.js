// Checks the bearer key, and delays the replies to a client that keeps sending wrong keys.
import { hash, timingSafeEqual } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { RequestError } from './errors.js';

const UNDELAYED_FAILURE_COUNT = 5;
const DELAY_STEP_MS = 250;
// Below the app's 5 s timeout, so that the user still learns that the key is wrong.
const MAX_DELAY_MS = 2000;
const FAILURE_TTL_MS = 10 * 60 * 1000;

// Digests have equal lengths, so comparing them does not reveal the length of a key.
function hashKey(key) {
  return hash('sha256', key, 'buffer');
}

function getDelayMs(failureCount) {
  const delayedCount = Math.max(0, failureCount - UNDELAYED_FAILURE_COUNT);
  return Math.min(delayedCount * DELAY_STEP_MS, MAX_DELAY_MS);
}

/** Returns an onRequest hook. A valid key is never delayed, whatever its address sent before. */
export function createAuthHook(keys) {
  const keyDigests = keys.map(hashKey);
  const failureCountsByIp = new LRUCache({ max: 10_000, ttl: FAILURE_TTL_MS });

  return async function authenticateRequest(request) {
    const key = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const digest = hashKey(key);
    if (keyDigests.some((keyDigest) => timingSafeEqual(keyDigest, digest))) return;

    const failureCount = (failureCountsByIp.get(request.ip) ?? 0) + 1;
    failureCountsByIp.set(request.ip, failureCount);
    // Logs failures 1, 2, 4, 8 and so on, so that one client cannot fill the log.
    if (Number.isInteger(Math.log2(failureCount))) {
      request.log.warn({ ip: request.ip, failureCount }, 'Key refused');
    }
    await sleep(getDelayMs(failureCount));
    throw new RequestError(
      'AUTH',
      key ? 'The gateway refused the key.' : 'The gateway needs a key.',
    );
  };
}
