/**
 * Takes pathological scripts through every writer, importer and the paginator,
 * and prints the name of each that completes. The optional argument is their
 * length.
 */
import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { readProjectAsset } from '../../../scripts/readProjectAsset';
import { createPagination } from '../../pages/paginateIncrementally';
import { FontLibrary } from '../../pagination/fonts/FontLibrary';
import { exportScript } from '../exportScript';
import { EXPORT_FORMATS } from '../types';
import { importFile } from './conversion';

const SCRIPT_LENGTH = Number(process.argv[2] ?? 30_000);
const RANDOM_SETTINGS = { seed: 11, numRuns: 8 };
const TOKENS = [
  ...'*_\\@^~#=>.()-<&\t\f\u0301\u0bcd\u200d\u202e\ud83d',
  ...['[[', ']]', '/*', '*/', '\n', '\n', '\n\n', ' ', '  ', 'INT. '],
  ...['ANU', 'go.', 'மீனா', 'क्षमा', 'কেউ', 'سلام', 'דנה', 'ไป', '雨', '🙂'],
];

function repeatText(text: string): string {
  return text.repeat(Math.ceil(SCRIPT_LENGTH / text.length));
}

function createScripts(): Record<string, string> {
  const patterns = fc.sample(
    fc
      .array(fc.constantFrom(...TOKENS), { minLength: 4, maxLength: 12 })
      .map(tokens => tokens.join('')),
    RANDOM_SETTINGS,
  );
  return {
    'one line of dense emphasis': repeatText('*a* b. '),
    'unspaced Tamil': repeatText('கொடு'),
    'unspaced Arabic': repeatText('سلام'),
    'one letter with endless marks': `a${repeatText('\u0301\u0323')}`,
    'a long cue over a long speech': `@${repeatText('A ')}\n${repeatText('Go. ')}`,
    'long dual dialogue': `A\n${repeatText('No no.\n')}\nB ^\nYes.`,
    'a long title page': `Title:\n${repeatText('   Salt\n')}`,
    'nothing but notes': repeatText('[[a]]\n'),
    'unclosed delimiters': repeatText('[[ /* _a '),
    ...Object.fromEntries(
      patterns.map(pattern => [JSON.stringify(pattern), repeatText(pattern)]),
    ),
  };
}

async function convertScript(text: string, fonts: FontLibrary): Promise<void> {
  const paperSize = 'letter';
  await createPagination(Text.of(text.split('\n')), { paperSize, fonts });
  for (const format of EXPORT_FORMATS) {
    const { name, bytes } = await exportScript(
      { title: 'Salt', text },
      { format, paperSize, includeTitlePage: true, includeSceneNumbers: true },
      fonts,
    );
    if (format !== 'pdf') {
      await importFile(name, bytes);
    }
  }
}

async function convertScripts(): Promise<void> {
  const fonts = new FontLibrary(readProjectAsset);
  for (const [name, text] of Object.entries(createScripts())) {
    await convertScript(text, fonts);
    console.log(name);
  }
}

convertScripts().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
