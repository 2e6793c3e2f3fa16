import type { KeyValueStore } from '../../src/platform/types';

/** Two stores that share `entries` behave as two launches on one device. */
export function createMemoryKeyValueStore(
  entries = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async newEntries =>
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      ),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
