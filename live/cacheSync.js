// Restores the records of one POI from the reading cache, and saves them while it is polled.
import { restoreRecord, serializeRecord } from './pointRecord';

// The system can end the app without notice, so saving does not wait for the screen to close.
const FIRST_SAVE_DELAY_MS = 2000;
const SAVE_INTERVAL_MS = 30_000;

export function createCacheSync({ cache, cacheKey, records, clock, onRestored }) {
  let restoration;
  let cancelTimer;

  async function restoreRecords() {
    const content = await cache.loadEntry(cacheKey);
    if (!content) return;
    for (const record of records) restoreRecord(record, content[record.point.id]);
    onRestored();
  }

  async function saveRecords() {
    // Saving before the restoration would overwrite the cached samples.
    await restoration;
    const entries = records.map((record) => [record.point.id, serializeRecord(record)]);
    await cache.saveEntry(cacheKey, Object.fromEntries(entries));
  }

  function savePeriodically() {
    saveRecords();
    cancelTimer = clock.startTimer(savePeriodically, SAVE_INTERVAL_MS);
  }

  return {
    start() {
      restoration ??= restoreRecords();
      cancelTimer = clock.startTimer(savePeriodically, FIRST_SAVE_DELAY_MS);
    },
    stop() {
      cancelTimer();
      saveRecords();
    },
  };
}
