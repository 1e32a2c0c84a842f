// A minimal client of the gateway's protocol, and polling, for the gateway's tests.
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_SHARED_READ_AGE_MS } from '../../gateway/limits.js';
import { findFreePort } from '../servers/resources.js';

export function postJson(url, key, body, headers) {
  return fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(key && { Authorization: `Bearer ${key}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

/** Resolves with `{ status, durationMs }` and the reply's `items` or `error`. */
export async function readAddresses(gateway, sourceName, addresses, key = gateway.key) {
  const startTime = performance.now();
  const items = addresses.map((address, index) => ({ id: String(index), address }));
  const response = await postJson(`${gateway.getBaseUrl(sourceName)}/read`, key, { items });
  const body = await response.json();
  return { ...body, status: response.status, durationMs: performance.now() - startTime };
}

/** Calls `getResult` until `isExpected` accepts its result, and returns that result. */
export async function waitUntil(getResult, isExpected = Boolean, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await getResult();
    if (isExpected(result)) return result;
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms; last result: ${JSON.stringify(result)}`);
    }
    await sleep(50);
  }
}

export function waitUntilConnected(gateway, sourceName) {
  return waitUntil(
    () => readAddresses(gateway, sourceName, []),
    ({ status }) => status === 200,
  );
}

export function waitForSharedReadsToExpire() {
  return sleep(MAX_SHARED_READ_AGE_MS + 20);
}

/** Reads one address, and resolves with its item. */
export async function readAddress(gateway, sourceName, address) {
  const { items, error } = await readAddresses(gateway, sourceName, [address]);
  if (error) throw new Error(`The request failed with ${error.code}: ${error.message}`);
  return items[0];
}

/** Resolves with the server from `startPromise`, and stops it when the test `context` ends. */
export async function stopAfterTest(context, startPromise) {
  const server = await startPromise;
  context.after(() => server.stop());
  return server;
}

/** Returns the `sources` of a gateway whose only source, "line", has no server. */
export async function createUnreachableSources() {
  const endpoint = `opc.tcp://127.0.0.1:${await findFreePort()}`;
  return { line: { protocol: 'opcua', endpoint, security: 'None' } };
}
