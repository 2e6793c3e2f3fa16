import { fromByteArray } from 'base64-js';

import { exportScript } from '../../src/formats/exportScript';
import { importScript } from '../../src/formats/importScript';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  type ScriptSource,
} from '../../src/formats/types';
import { parseScript, type Script } from '../../src/fountain';
import {
  type AssetReader,
  FontLibrary,
} from '../../src/pagination/fonts/FontLibrary';

export interface ConvertedFile {
  format: ExportFormat;
  base64: string;
  /** The text that importing the file gives; null for a PDF. */
  importedText: string | null;
  durationMs: number;
}

export interface Conversion {
  script: Script;
  files: ConvertedFile[];
}

async function convertToFormat(
  source: ScriptSource,
  format: ExportFormat,
  fonts: FontLibrary,
): Promise<ConvertedFile> {
  const startTime = Date.now();
  const { name, bytes } = await exportScript(
    source,
    {
      format,
      paperSize: 'letter',
      includeTitlePage: true,
      includeSceneNumbers: true,
    },
    fonts,
  );
  const durationMs = Date.now() - startTime;
  const file = { name, byteCount: bytes.length, readBytes: async () => bytes };
  const importedText =
    format === 'pdf' ? null : (await importScript(file)).text;
  return { format, base64: fromByteArray(bytes), importedText, durationMs };
}

/** Parses each source, exports it in every format and imports the result. */
export async function convertScripts(
  sources: readonly ScriptSource[],
  readAsset: AssetReader,
): Promise<Conversion[]> {
  const fonts = new FontLibrary(readAsset);
  const conversions = [];
  for (const source of sources) {
    const files = [];
    for (const format of EXPORT_FORMATS) {
      files.push(await convertToFormat(source, format, fonts));
    }
    conversions.push({ script: parseScript(source.text), files });
  }
  return conversions;
}
