import { utf8toString } from '@exodus/bytes/utf8.js';
import { ImportError } from './ImportError';

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch (error) {
    throw new ImportError(
      'invalidEncoding',
      `The file is not UTF-8 text; save it as UTF-8 (${error})`,
    );
  }
}

/** Decodes UTF-8, drops byte order marks and converts CRLF and CR to LF. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes.includes(0)) {
    throw new ImportError(
      'binaryFile',
      'The file contains NUL bytes: it is binary data or UTF-16, not UTF-8 text',
    );
  }
  return decodeUtf8(bytes)
    .replace(/\ufeff/g, '')
    .replace(/\r\n?/g, '\n');
}
