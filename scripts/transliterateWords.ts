// Reads one Latin word per line and prints its candidates, tab-separated.
import { createInterface } from 'node:readline';

import {
  LANGUAGE_CODES,
  getWordListPath,
} from '../src/transliteration/languages';
import { createTransliterator } from '../src/transliteration/transliterator';
import { readProjectAsset } from './readProjectAsset';

async function transliterateLines(code: string | undefined): Promise<void> {
  const language = LANGUAGE_CODES.find(knownCode => knownCode === code);
  if (!language) {
    console.error(
      `Usage: npm run transliterate:words -- ${LANGUAGE_CODES.join('|')} < WORDS`,
    );
    process.exitCode = 2;
    return;
  }
  const transliterator = createTransliterator(
    language,
    await readProjectAsset(getWordListPath(language)),
  );
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    const word = line.trim();
    const candidates = transliterator.getCandidates(word);
    console.log(candidates.length > 0 ? candidates.join('\t') : word);
  }
}

void transliterateLines(process.argv[2]);
