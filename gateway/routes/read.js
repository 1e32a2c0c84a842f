// POST /sources/<name>/read: the current reading of each requested address.
import { gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { MAX_ID_LENGTH, MAX_ITEM_COUNT } from '../limits.js';

const BODY_SCHEMA = {
  type: 'object',
  required: ['items'],
  properties: {
    items: {
      type: 'array',
      maxItems: MAX_ITEM_COUNT,
      items: {
        type: 'object',
        required: ['id', 'address'],
        properties: {
          id: { type: ['string', 'number'], maxLength: MAX_ID_LENGTH },
          // The source validates the address, so that a malformed one fails only its own item.
          address: { type: 'string' },
        },
      },
    },
  },
};

// Matches gzip in Accept-Encoding, unless its weight is 0.
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;
// Below this, gzip's framing and header cost more than it saves.
const MIN_COMPRESSED_LENGTH = 256;
// Items repeat within a few hundred bytes, so small buffers compress as well and allocate less.
const GZIP_OPTIONS = { level: 1, windowBits: 10, memLevel: 4, chunkSize: 1024 };

// Phones on the same POI get identical replies, so each is compressed once.
const gzipByJson = new LRUCache({
  maxSize: 256 * 1024,
  sizeCalculation: (_gzip, json) => json.length,
  memoMethod: (json) => gzipSync(json, GZIP_OPTIONS),
});

// Many requests share a reading, so it is serialized once.
const jsonByReading = new WeakMap();

function serializeItem(id, reading) {
  if (!jsonByReading.has(reading)) jsonByReading.set(reading, JSON.stringify(reading));
  return `{"id":${JSON.stringify(id)},${jsonByReading.get(reading).slice(1)}`;
}

export async function registerReadRoute(app) {
  app.post('/read', { schema: { body: BODY_SCHEMA } }, async ({ source, body, headers }, reply) => {
    if (body.items.length === 0) await source.checkConnection();
    const readings = await source.readAddresses(body.items.map((item) => item.address));
    const items = body.items.map(({ id }, index) => serializeItem(id, readings[index]));
    const json = `{"items":[${items.join(',')}]}`;

    reply.type('application/json');
    // These are a seventh of a typical reply, and HTTP/1.1 keeps the connection open regardless.
    reply.raw.removeHeader('Date');
    reply.raw.removeHeader('Connection');
    const acceptsGzip = ACCEPTS_GZIP_PATTERN.test(headers['accept-encoding'] ?? '');
    if (!acceptsGzip || json.length < MIN_COMPRESSED_LENGTH) return json;
    reply.header('Content-Encoding', 'gzip');
    return gzipByJson.memo(json);
  });
}
