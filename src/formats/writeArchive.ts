import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { zipSync, type Zippable } from 'fflate';
import { createFileName, createUniqueFileNames } from './fileNames';
import type { OutputFile, ScriptSource } from './types';
import { writeText } from './writeText';

/** Returns a zip file that holds one Fountain file for each script. */
export async function writeArchive(
  archiveTitle: string,
  sources: readonly ScriptSource[],
): Promise<OutputFile> {
  const titles = sources.map(source => source.title);
  const names = createUniqueFileNames(titles, 'fountain');
  const entries: Zippable = {};
  for (const [index, source] of sources.entries()) {
    const text = await writeText(source, {
      format: 'fountain',
      includeTitlePage: true,
      includeSceneNumbers: false,
    });
    entries[names[index]] = utf8fromStringLoose(text);
  }
  return {
    name: createFileName(archiveTitle, 'zip'),
    mimeType: 'application/zip',
    // Scripts are small, and compressing them would block the UI thread.
    bytes: zipSync(entries, { level: 0 }),
  };
}
