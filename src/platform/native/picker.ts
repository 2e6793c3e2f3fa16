import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { Picker } from '../types';
import { nativeFiles } from './files';

/** A picked `uri` can be a `content://` address, which only a local copy makes readable. */
async function readPickedFile(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await nativeFiles.readBytes(path);
  } finally {
    await nativeFiles.deletePath(path);
  }
}

export const nativePicker: Picker = {
  async pickFile() {
    try {
      // Fountain and FDX have no registered media type, so a filter would hide them.
      const [file] = await pick({ type: [types.allFiles] });
      return {
        name: file.name ?? '',
        byteCount: file.size,
        readBytes: () => readPickedFile(file.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
