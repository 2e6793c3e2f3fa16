import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { LanguageCode } from '../../src/transliteration/languages';

const TESSDATA_DIRECTORY =
  process.env.TESSDATA_PREFIX ?? '/usr/share/tesseract-ocr/5/tessdata';

/** Returns the word list of Tesseract's `name`.traineddata, one entry per line. */
export function readTesseractText(name: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'word-list-'));
  const run = (command: string, args: string[]) =>
    execFileSync(command, args, { cwd: directory, stdio: 'pipe' });
  try {
    const dataPath = path.join(TESSDATA_DIRECTORY, `${name}.traineddata`);
    run('combine_tessdata', ['-u', dataPath, 'data.']);
    run('dawg2wordlist', [
      'data.lstm-unicharset',
      'data.lstm-word-dawg',
      'words.txt',
    ]);
    return readFileSync(path.join(directory, 'words.txt'), 'utf8');
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns each word's share of running text, from the wordfreq package. */
export function readWordFrequencies(
  language: LanguageCode,
): Record<string, number> {
  const program =
    'import json, sys, wordfreq; json.dump(wordfreq.get_frequency_dict(sys.argv[1]), sys.stdout)';
  return JSON.parse(
    execFileSync('python3', ['-c', program, language], {
      encoding: 'utf8',
      maxBuffer: 64 * 1024 * 1024,
    }),
  );
}

/** Returns the project's own list of words that are common in conversation. */
export function readEverydayText(language: LanguageCode): string {
  return readFileSync(
    path.join(__dirname, 'everydayWords', `${language}.txt`),
    'utf8',
  );
}
