import type { DirectoryEntry, Files } from '../../src/platform/types';

/** A flat map from absolute path to content. */
export interface BlobStore {
  getBlob(path: string): Promise<Uint8Array | undefined>;
  setBlob(path: string, bytes: Uint8Array): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  getPaths(): Promise<string[]>;
}

/** Implements `Files` on a flat store, in which a directory is a path prefix. */
export function createBlobFiles(
  store: BlobStore,
  readAsset: Files['readAsset'],
): Files {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await store.getBlob(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, "${path}"`);
    }
    return bytes;
  }

  async function getDescendantPaths(path: string): Promise<string[]> {
    return (await store.getPaths()).filter(other =>
      other.startsWith(`${path}/`),
    );
  }

  async function listDirectory(path: string): Promise<DirectoryEntry[]> {
    const entries = new Map<string, DirectoryEntry>();
    for (const descendantPath of await getDescendantPaths(path)) {
      const [name, ...rest] = descendantPath.slice(path.length + 1).split('/');
      const isDirectory = rest.length > 0;
      const bytes = isDirectory
        ? undefined
        : await store.getBlob(descendantPath);
      entries.set(name, { name, isDirectory, byteCount: bytes?.length ?? 0 });
    }
    return [...entries.values()];
  }

  return {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    readAsset,
    readBytes,
    listDirectory,
    writeBytes: store.setBlob,
    readText: async path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        await readBytes(path),
      ),
    writeText: (path, text) =>
      store.setBlob(path, new TextEncoder().encode(text)),
    createDirectory: async () => {},
    async moveFile(sourcePath, destinationPath) {
      await store.setBlob(destinationPath, await readBytes(sourcePath));
      await store.deleteBlob(sourcePath);
    },
    async deletePath(path) {
      await Promise.all(
        [path, ...(await getDescendantPaths(path))].map(store.deleteBlob),
      );
    },
  };
}
