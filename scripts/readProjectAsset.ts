import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** Reads a file under assets/, as `platform.files.readAsset` does on a phone. */
export function readProjectAsset(assetPath: string): Promise<Uint8Array> {
  return readFile(path.join(__dirname, '../assets', assetPath)).then(
    buffer => new Uint8Array(buffer),
  );
}
