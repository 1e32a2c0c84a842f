// A fake `readItems`. Tests change its fields between reads.
import { ReadError } from '../../utils/ReadError';

/**
 * `values` maps an address to a value, or to the fields of a response item. As in the protocol's
 * minimal form, one unknown address fails the whole request with NOT_FOUND.
 */
export function createFakeGateway(values = {}) {
  const gateway = { values, errorCode: undefined, delayMs: 0, requests: [], readItems };

  function readItem({ id, address }) {
    if (!(address in gateway.values))
      throw new ReadError('NOT_FOUND', `Unknown address ${address}`);
    const entry = gateway.values[address];
    const fields = typeof entry === 'object' ? entry : { value: entry };
    return { id, quality: 'good', sourceTime: '2025-03-04T10:15:02Z', ...fields };
  }

  async function readItems(connection, items, { signal } = {}) {
    gateway.requests.push({ connection, items, signal, time: performance.now() });
    if (gateway.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, gateway.delayMs));
    if (gateway.errorCode)
      throw new ReadError(gateway.errorCode, `Fake ${gateway.errorCode} message`);
    return items.map(readItem);
  }

  return gateway;
}
