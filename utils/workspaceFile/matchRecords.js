// Pairs the records of a file with those on the phone.

function groupByKey(records, getKey) {
  const groups = new Map(records.map((record) => [getKey(record), []]));
  for (const record of records) groups.get(getKey(record)).push(record);
  return groups;
}

/**
 * Returns `matches`, a Map from incoming to existing record, and the `unmatched` existing records.
 * Each of `keyGetters` is tried in turn on the records still unpaired, so none is paired twice.
 */
export function matchRecords(incomingRecords, existingRecords, keyGetters) {
  const matches = new Map();
  const unmatched = new Set(existingRecords);
  for (const getKey of keyGetters) {
    if (unmatched.size === 0) break;
    const candidates = groupByKey([...unmatched], getKey);
    for (const record of incomingRecords) {
      const match = !matches.has(record) && candidates.get(getKey(record))?.shift();
      if (match) {
        matches.set(record, match);
        unmatched.delete(match);
      }
    }
  }
  return { matches, unmatched: [...unmatched] };
}
