const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_READABLE_ENTRY_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's limits. */
export function createFakeKeyValueStore() {
  const entries = new Map();
  const getSize = (map) =>
    [...map].reduce((total, [key, value]) => total + key.length + value.length, 0);

  function readEntry(key) {
    if (entries.get(key)?.length > MAX_READABLE_ENTRY_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return entries.get(key) ?? null;
  }

  const store = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => readEntry(key),
    multiGet: async (keys) => keys.map((key) => [key, readEntry(key)]),
    setItem: (key, value) => store.multiSet([[key, value]]),
    removeItem: (key) => store.multiRemove([key]),
    async multiSet(pairs) {
      if (store.isFull || getSize(new Map([...entries, ...pairs])) > MAX_TOTAL_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
  return store;
}
