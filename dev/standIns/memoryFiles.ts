import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Files } from '../../src/platform/types';
import { createBlobFiles } from './blobFiles';

const assetDirectory = path.join(__dirname, '../../assets');

/** Files held in `blobs`, with the real assets. For Node only. */
export function createMemoryFiles(
  blobs = new Map<string, Uint8Array>(),
): Files {
  return createBlobFiles(
    {
      getBlob: async filePath => blobs.get(filePath),
      setBlob: async (filePath, bytes) => {
        blobs.set(filePath, bytes);
      },
      deleteBlob: async filePath => {
        blobs.delete(filePath);
      },
      getPaths: async () => [...blobs.keys()],
    },
    async relativePath =>
      new Uint8Array(await readFile(path.join(assetDirectory, relativePath))),
  );
}
