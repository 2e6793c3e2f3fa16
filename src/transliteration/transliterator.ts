import { compileRules } from './compileRules';
import { getConventionalSpellings } from './conventionalSpellings';
import type { LanguageCode } from './languages';
import { searchSpellings } from './searchSpellings';
import { decodeWordList } from './wordList';

export const MAX_CANDIDATE_COUNT = 5;
export const MAX_LATIN_WORD_LENGTH = 48;

/** What is known about the writer, beyond the word list. */
export interface Preferences {
  /** The word that the writer last chose for these letters. It ranks first. */
  chosenWord?: string;
  /** Words that the writer already uses rank higher. */
  isOwnWord?: (word: string) => boolean;
}

export interface Transliterator {
  /**
   * Returns the likeliest native spellings of `latinWord`, best first, and none
   * unless it consists of the letters a to z. Letter case is ignored.
   */
  getCandidates(latinWord: string, preferences?: Preferences): string[];
}

const LATIN_WORD = new RegExp(`^[A-Za-z]{1,${MAX_LATIN_WORD_LENGTH}}$`);
const OWN_WORD_BONUS = 3.5;

export function createTransliterator(
  language: LanguageCode,
  wordListBytes: Uint8Array,
): Transliterator {
  const wordList = decodeWordList(wordListBytes);
  const rules = compileRules(language);
  const conventionalSpellings = getConventionalSpellings(language);
  return {
    getCandidates(latinWord, { chosenWord, isOwnWord } = {}) {
      if (!LATIN_WORD.test(latinWord)) {
        return [];
      }
      const latin = latinWord.toLowerCase();
      const ranked = searchSpellings(latin, rules, wordList)
        .map(({ text, cost }) => ({
          text,
          cost: isOwnWord?.(text) ? cost - OWN_WORD_BONUS : cost,
        }))
        .sort((a, b) => a.cost - b.cost)
        .map(({ text }) => text);
      const words = [
        chosenWord,
        conventionalSpellings.get(latin),
        ...ranked,
      ].filter(word => word !== undefined);
      return [...new Set(words)].slice(0, MAX_CANDIDATE_COUNT);
    },
  };
}
