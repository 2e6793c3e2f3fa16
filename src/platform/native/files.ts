import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  MainBundlePath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { Files } from '../types';

function createParentDirectory(path: string): Promise<void> {
  return mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await createParentDirectory(path);
  await writeFile(path, fromByteArray(bytes), 'base64');
}

export const nativeFiles: Files = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  readBytes,
  writeBytes,
  deletePath,
  // The library's own UTF-8 conversion is a JavaScript loop over an array of bytes.
  readText: async path => utf8toStringLoose(await readBytes(path)),
  writeText: (path, text) => writeBytes(path, utf8fromStringLoose(text)),
  createDirectory: path => mkdir(path),
  async listDirectory(path) {
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.size,
    }));
  },
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // On iOS, moveFile rejects when the destination exists.
    await deletePath(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
  async readAsset(relativePath) {
    if (Platform.OS === 'android') {
      return toByteArray(await readFileAssets(relativePath, 'base64'));
    }
    return readBytes(`${MainBundlePath}/${relativePath}`);
  },
};
