// POST /sources/<name>/read: the current reading of each requested address.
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

export async function registerReadRoute(app) {
  app.post('/read', { schema: { body: BODY_SCHEMA } }, async ({ source, body: { items } }) => {
    if (items.length === 0) await source.checkConnection();
    const readings = await source.readAddresses(items.map((item) => item.address));
    return { items: items.map(({ id }, index) => ({ id, ...readings[index] })) };
  });
}
