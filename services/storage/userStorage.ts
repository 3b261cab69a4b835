import type { KeyValueStore } from '@/services/device/keyValueStore';

/** JSON values under one key prefix. Android cannot read an entry above 2 MB, so keep them small. */
export interface StorageArea<Value> {
  listKeys: () => Promise<string[]>;
  read: (key: string) => Promise<Value | null>;
  readAll: () => Promise<Record<string, Value>>;
  write: (entries: Record<string, Value>) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
}

/** Opens the keys `user.<userId>.<areaName>.*`. */
export function openUserStorage<Value>(
  storage: KeyValueStore,
  userId: string,
  areaName: string,
): StorageArea<Value> {
  const prefix = `user.${userId}.${areaName}.`;

  async function listStorageKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  // AsyncStorage rejects an empty batch.
  async function removeStorageKeys(storageKeys: string[]): Promise<void> {
    if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
  }

  return {
    listKeys: async () => (await listStorageKeys()).map((key) => key.slice(prefix.length)),
    async read(key) {
      const json = await storage.getItem(prefix + key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    async readAll() {
      const values: Record<string, Value> = {};
      for (const [storageKey, json] of await storage.multiGet(await listStorageKeys())) {
        if (json !== null) values[storageKey.slice(prefix.length)] = JSON.parse(json) as Value;
      }
      return values;
    },
    async write(entries) {
      const pairs = Object.entries(entries).map(([key, value]): [string, string] => [
        prefix + key,
        JSON.stringify(value),
      ]);
      if (pairs.length > 0) await storage.multiSet(pairs);
    },
    remove: (keys) => removeStorageKeys(keys.map((key) => prefix + key)),
    clear: async () => removeStorageKeys(await listStorageKeys()),
  };
}
