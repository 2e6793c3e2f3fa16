// Rebuilds assets/word-lists/*.bin. docs/languages.md names the source packages.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  LANGUAGE_CODES,
  getWordListPath,
} from '../src/transliteration/languages';
import { encodeWordList } from '../src/transliteration/wordList';
import { buildWordGraph } from './wordLists/buildWordGraph';
import { collectWords } from './wordLists/collectWords';

const requestedCodes = process.argv.slice(2);
const languages = LANGUAGE_CODES.filter(
  code => requestedCodes.length === 0 || requestedCodes.includes(code),
);

for (const language of languages) {
  const { frequencyClasses, model } = collectWords(language);
  const bytes = encodeWordList({
    graph: buildWordGraph(frequencyClasses, language),
    model,
  });
  writeFileSync(
    path.join(__dirname, '../assets', getWordListPath(language)),
    bytes,
  );
  console.log(
    `${language}: ${frequencyClasses.size} words, ${bytes.length} bytes`,
  );
}
