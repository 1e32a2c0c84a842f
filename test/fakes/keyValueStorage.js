// In-memory AsyncStorage with Android's limits.
const MAX_READABLE_LENGTH = 2 * 1024 ** 2;
const MAX_TOTAL_LENGTH = 6 * 1024 ** 2;

export function createFakeKeyValueStorage() {
  const values = new Map();
  return {
    values,
    async getItem(key) {
      if (values.get(key)?.length > MAX_READABLE_LENGTH)
        throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      const totalLength = [...new Map(values).set(key, value).values()].join('').length;
      if (totalLength > MAX_TOTAL_LENGTH) throw new Error('database or disk is full');
      values.set(key, value);
    },
  };
}
