import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import type { Files, KeyValueStore } from '../../src/platform/types';
import { createBlobFiles } from './blobFiles';

/** Persists in the IndexedDB database `databaseName`, object store `entries`. */
export function createBrowserKeyValueStore(
  databaseName: string,
): KeyValueStore {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    async getMany(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}

async function fetchAsset(relativePath: string): Promise<Uint8Array> {
  const response = await fetch(`/assets/${relativePath}`);
  if (!response.ok) {
    throw new Error(
      `Asset "${relativePath}" returned status ${response.status}.`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserFiles(): Files {
  const store = createStore('files', 'entries');
  return createBlobFiles(
    {
      getBlob: path => get<Uint8Array>(path, store),
      setBlob: (path, bytes) => set(path, bytes, store),
      deleteBlob: path => del(path, store),
      getPaths: () => keys<string>(store),
    },
    fetchAsset,
  );
}
