/** Converts a screenplay with the app's own import and export code. */
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportScript } from '../src/formats/exportScript';
import { parseFileName } from '../src/formats/fileNames';
import { importScript } from '../src/formats/importScript';
import { EXPORT_FORMATS, type ExportOptions } from '../src/formats/types';
import { FontLibrary } from '../src/pagination/fonts/FontLibrary';
import { readProjectAsset } from './readProjectAsset';

const USAGE =
  'Usage: npm run convert:script -- INPUT OUTPUT [--paper letter|a4] [--title-page] [--scene-numbers]';

interface Conversion {
  inputPath: string;
  outputPath: string;
  options: ExportOptions;
}

function parseArguments(): Conversion {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      paper: { type: 'string', default: 'letter' },
      'title-page': { type: 'boolean', default: false },
      'scene-numbers': { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const [inputPath, outputPath] = positionals.map(filePath =>
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  if (inputPath === outputPath) {
    throw new Error('OUTPUT must differ from INPUT');
  }
  const { extension } = parseFileName(path.basename(outputPath));
  const format = EXPORT_FORMATS.find(name => name === extension);
  if (!format) {
    throw new Error(
      `The extension of OUTPUT must be one of ${EXPORT_FORMATS.join(', ')}; got "${extension}"`,
    );
  }
  const paperSize = values.paper.toLowerCase();
  if (paperSize !== 'letter' && paperSize !== 'a4') {
    throw new Error(`--paper must be letter or a4; got "${values.paper}"`);
  }
  const options: ExportOptions = {
    format,
    paperSize,
    includeTitlePage: values['title-page'],
    includeSceneNumbers: values['scene-numbers'],
  };
  return { inputPath, outputPath, options };
}

async function convertScript(): Promise<void> {
  const { inputPath, outputPath, options } = parseArguments();
  const source = await importScript({
    name: path.basename(inputPath),
    byteCount: (await stat(inputPath)).size,
    readBytes: () => readFile(inputPath),
  });
  const fonts = new FontLibrary(readProjectAsset);
  const { bytes, missingCharacters } = await exportScript(
    source,
    options,
    fonts,
  );
  await writeFile(outputPath, bytes);
  if (missingCharacters.length > 0) {
    console.warn(`No bundled font has: ${missingCharacters.join(' ')}`);
  }
}

convertScript().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
