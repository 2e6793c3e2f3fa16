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

export const nativeFiles: Files = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  readBytes,
  deletePath,
  readText: path => readFile(path, 'utf8'),
  createDirectory: path => mkdir(path),
  async writeText(path, text) {
    await createParentDirectory(path);
    await writeFile(path, text, 'utf8');
  },
  async writeBytes(path, bytes) {
    await createParentDirectory(path);
    await writeFile(path, fromByteArray(bytes), 'base64');
  },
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
