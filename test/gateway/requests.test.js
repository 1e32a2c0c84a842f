// The HTTP side of /read: keys, unknown sources, limits, compression and cross-origin access.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, it } from 'node:test';
import { MAX_ADDRESS_LENGTH, MAX_BODY_BYTES, MAX_ITEM_COUNT } from '../../gateway/limits.js';
import { createKey, startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { postJson, readAddresses, waitUntilConnected } from './support.js';

const ADDRESS = 'ns=2;s=Line1.Units';
const SOURCE_TIME = '2025-03-04T10:15:02.000Z';
const ALLOWED_ORIGIN = 'http://localhost:8081';
const keys = [createKey(), `${createKey()} with spaces`];

let server;
let gateway;

const getReadUrl = () => `${gateway.getBaseUrl('line')}/read`;
const postRead = (body, headers) => postJson(getReadUrl(), gateway.key, body, headers);

function openReadRequest(headers) {
  return http.request(getReadUrl(), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${gateway.key}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
}

before(async () => {
  server = await startOpcUaServer({
    variables: [{ address: ADDRESS, value: 1482, sourceTime: SOURCE_TIME }],
  });
  gateway = await startGateway({
    keys,
    sources: { line: server.sourceConfig },
    allowedOrigins: [ALLOWED_ORIGIN],
  });
  await waitUntilConnected(gateway, 'line');
});
after(() => Promise.all([gateway?.stop(), server?.stop()]));

describe('POST /read', () => {
  it('answers with the id, value, quality and source time', async () => {
    const response = await postRead({ items: [{ id: 'units', address: ADDRESS }] });
    assert.deepEqual(await response.json(), {
      items: [{ id: 'units', value: 1482, quality: 'good', sourceTime: SOURCE_TIME }],
    });
  });

  it('echoes ids unchanged', async () => {
    const ids = ['__proto__', '"},{"id":"水\\', '', 7, 7];
    const response = await postRead({ items: ids.map((id) => ({ id, address: ADDRESS })) });
    const { items } = await response.json();
    assert.deepEqual(
      items.map((item) => item.id),
      ids,
    );
  });

  it('keeps the connection open between polls', async () => {
    async function sendPoll() {
      const request = openReadRequest();
      request.on('response', (response) => response.resume()).end('{"items":[]}');
      await once(request, 'close');
      return request;
    }
    await sendPoll();
    assert.equal((await sendPoll()).reusedSocket, true);
  });

  it('answers 404 NOT_FOUND for an unknown source', async () => {
    const { status, error } = await readAddresses(gateway, 'constructor', []);
    assert.deepEqual([status, error.code], [404, 'NOT_FOUND']);
  });

  it('explains a base URL that names no source', async () => {
    const response = await postJson(`${gateway.url}/read`, gateway.key, { items: [] });
    assert.match((await response.json()).error.message, /\/sources\/<name>/);
  });

  for (const [title, body] of [
    ['invalid JSON', '{"items":'],
    ['a body without items', {}],
    ['an item without an address', { items: [{ id: 'a' }] }],
    ['too many items', { items: Array(MAX_ITEM_COUNT + 1).fill({ id: 'a', address: ADDRESS }) }],
  ]) {
    it(`answers 400 BAD_REQUEST for ${title}`, async () => {
      const response = await postRead(body);
      assert.deepEqual([response.status, (await response.json()).error.code], [400, 'BAD_REQUEST']);
    });
  }

  it('admits the largest batch of the longest addresses', async () => {
    const address = 'ns=2;s='.padEnd(MAX_ADDRESS_LENGTH - 3, '水');
    const addresses = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => address + index);
    const { items } = await readAddresses(gateway, 'line', addresses);
    assert.equal(items.length, MAX_ITEM_COUNT);
  });

  it('answers 413 TOO_LARGE before receiving a body over the limit', async () => {
    const request = openReadRequest({ 'Content-Length': MAX_BODY_BYTES + 1 });
    const [response] = await once(request.end(), 'response');
    assert.deepEqual([response.statusCode, (await json(response)).error.code], [413, 'TOO_LARGE']);
  });
});

describe('compression', () => {
  const body = { items: Array(24).fill({ id: 'units', address: ADDRESS }) };

  for (const [acceptEncoding, expectedEncoding] of [
    ['gzip, deflate, br', 'gzip'],
    ['br, gzip;q=0.5', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ]) {
    it(`uses ${expectedEncoding ?? 'none'} for Accept-Encoding: ${acceptEncoding}`, async () => {
      const response = await postRead(body, { 'Accept-Encoding': acceptEncoding });
      assert.equal(response.headers.get('Content-Encoding'), expectedEncoding);
      assert.equal((await response.json()).items.length, 24);
    });
  }
});

describe('cross-origin access', () => {
  const sendPreflight = (origin) =>
    fetch(getReadUrl(), {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
    });

  it('gives a configured origin a cacheable preflight with no key', async () => {
    const { headers } = await sendPreflight(ALLOWED_ORIGIN);
    assert.equal(headers.get('Access-Control-Allow-Origin'), ALLOWED_ORIGIN);
    assert.equal(headers.get('Access-Control-Max-Age'), '86400');
  });

  it('does not allow another origin', async () => {
    const { headers } = await sendPreflight('http://localhost:9999');
    assert.equal(headers.get('Access-Control-Allow-Origin'), null);
  });

  it('lets a configured origin read an error reply', async () => {
    const { headers } = await postJson(getReadUrl(), '', {}, { Origin: ALLOWED_ORIGIN });
    assert.equal(headers.get('Access-Control-Allow-Origin'), ALLOWED_ORIGIN);
  });
});

describe('keys', () => {
  const readWithKey = (key) => readAddresses(gateway, 'line', [ADDRESS], key);

  it('accepts every configured key', async () => {
    const replies = await Promise.all(keys.map(readWithKey));
    assert.deepEqual(
      replies.map((reply) => reply.status),
      [200, 200],
    );
  });

  for (const [title, key] of [
    ['a missing key', ''],
    ['a wrong key', createKey()],
    ['a prefix of a key', keys[0].slice(0, -1)],
  ]) {
    it(`answers 401 AUTH for ${title}`, async () => {
      const { status, error } = await readWithKey(key);
      assert.deepEqual([status, error.code], [401, 'AUTH']);
    });
  }

  it('does not reveal which sources exist without a key', async () => {
    assert.equal((await readAddresses(gateway, 'unknown', [], '')).status, 401);
  });

  it('delays repeated wrong keys, and not a valid key from the same address', async () => {
    await Promise.all(Array.from({ length: 15 }, () => readWithKey(createKey())));
    const [wrongReply, validReply] = await Promise.all([createKey(), keys[0]].map(readWithKey));
    assert.ok(wrongReply.durationMs > 1900, `answered after ${wrongReply.durationMs} ms`);
    assert.equal(validReply.status, 200);
    assert.ok(validReply.durationMs < wrongReply.durationMs);
  });
});
