// Lets requests share recent reads, so that the load on a source does not grow with the number
// of phones.
import { MAX_SHARED_READ_AGE_MS } from '../limits.js';

/**
 * Wraps `readAddresses` so that each address is read once in a window of MAX_SHARED_READ_AGE_MS.
 * Age counts from the start of a read, and comes from the clock and not from a timer, which
 * would fire late in a process that was suspended.
 */
export function shareReads(readAddresses, getTime = () => performance.now()) {
  let windowStartTime = -Infinity;
  let entriesByAddress;

  return async function readSharedAddresses(addresses) {
    if (getTime() - windowStartTime > MAX_SHARED_READ_AGE_MS) {
      windowStartTime = getTime();
      entriesByAddress = new Map();
    }

    const newBatch = { addresses: [], readings: null, completion: null };
    const entries = addresses.map((address) => {
      let entry = entriesByAddress.get(address);
      if (!entry) {
        entry = { batch: newBatch, index: newBatch.addresses.length };
        newBatch.addresses.push(address);
        entriesByAddress.set(address, entry);
      }
      return entry;
    });
    if (newBatch.addresses.length > 0) {
      newBatch.completion = readAddresses(newBatch.addresses).then((readings) => {
        newBatch.readings = readings;
      });
    }

    await Promise.all(new Set(entries.map(({ batch }) => batch.completion)));
    return entries.map(({ batch, index }) => batch.readings[index]);
  };
}
