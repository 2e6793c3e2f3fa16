import type { LanguageCode } from '../../src/transliteration/languages';
import { extractNativeWords } from '../../src/transliteration/nativeWords';
import {
  advanceCursor,
  ROOT_NODE,
  type NgramModel,
} from '../../src/transliteration/ngramModel';
import {
  BOUNDARY_SYMBOL,
  decodeSymbols,
  encodeSymbols,
} from '../../src/transliteration/symbols';
import { EVERYDAY_CLASS } from '../../src/transliteration/wordGraph';
import { buildNgramModel } from './buildNgramModel';
import {
  readEverydayText,
  readTesseractText,
  readWordFrequencies,
} from './sources';

interface Sources {
  tesseractName: string;
  hasFrequencies: boolean;
  /** A list shared by several languages, and how many of its words to take. */
  scriptList?: { tesseractName: string; wordCount: number };
}

const SOURCES: Record<LanguageCode, Sources> = {
  ta: { tesseractName: 'tam', hasFrequencies: true },
  te: { tesseractName: 'tel', hasFrequencies: false },
  kn: { tesseractName: 'kan', hasFrequencies: false },
  ml: { tesseractName: 'mal', hasFrequencies: false },
  hi: {
    tesseractName: 'hin',
    hasFrequencies: true,
    scriptList: { tesseractName: 'Devanagari', wordCount: 290_000 },
  },
};

const LISTED_CLASS = 1;
const MAX_ESTIMATED_CLASS = 6;
const MIN_MEASURED_CLASS = 4;
const MIN_MEASURED_FREQUENCY = 1e-6;
/** Subtracted from a word's n-gram cost per symbol, so that long words compete. */
const LENGTH_ALLOWANCE = 1.5;
/** A final visarga, virama or anusvara on "a": case endings that Hindi lacks. */
const SANSKRIT_ENDING = /(?:[\u0903\u094d]|[\u0915-\u0939]\u0902)$/;

/** Returns the words of `text` that are well-formed in the language's script. */
function extractWords(text: string, language: LanguageCode): string[] {
  // The pattern is in Devanagari; each code point moves to the language's block.
  const syllables =
    '^(?:(?:[\u0905-\u0914]|[\u0915-\u0939]\u093c?[\u093e-\u094d\u0957]?)[\u0901-\u0903]?|[\u097a-\u097e])+$'.replace(
      /[\u0900-\u097f]/g,
      character => decodeSymbols(encodeSymbols(character, 'hi'), language),
    );
  const pattern = new RegExp(syllables);
  return extractNativeWords(text).filter(word => pattern.test(word));
}

/** Returns the `wordCount` of `words` that `model` finds likeliest. */
function selectSimilarWords(
  words: readonly string[],
  model: NgramModel,
  wordCount: number,
  language: LanguageCode,
): string[] {
  const scoreWord = (word: string) => {
    const cursor = { ngramNode: ROOT_NODE, cost: 0 };
    const symbols = encodeSymbols(word, language);
    for (const symbol of [BOUNDARY_SYMBOL, ...symbols, BOUNDARY_SYMBOL]) {
      advanceCursor(model, cursor, symbol, 1);
    }
    return cursor.cost - symbols.length * LENGTH_ALLOWANCE;
  };
  return [...new Set(words)]
    .map(word => ({ word, cost: scoreWord(word) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, wordCount)
    .map(({ word }) => word);
}

/**
 * Estimates frequency classes without a corpus: a common word occurs in more
 * list entries, alone, hyphenated or as the start of an inflected form.
 */
function estimateClasses(words: readonly string[]): Map<string, number> {
  const counts = new Map(words.map(word => [word, 0]));
  for (const word of words) {
    for (
      let length = Math.ceil(word.length / 2);
      length <= word.length;
      length++
    ) {
      const prefix = word.slice(0, length);
      const count = counts.get(prefix);
      if (count !== undefined) {
        counts.set(prefix, count + 1);
      }
    }
  }
  return new Map(
    [...counts].map(([word, count]) => [
      word,
      Math.min(MAX_ESTIMATED_CLASS, LISTED_CLASS + Math.round(Math.log(count))),
    ]),
  );
}

/** Returns the frequency class of each word, and a model of their spelling. */
export function collectWords(language: LanguageCode): {
  frequencyClasses: Map<string, number>;
  model: NgramModel;
} {
  const { tesseractName, hasFrequencies, scriptList } = SOURCES[language];
  const classes = estimateClasses(
    extractWords(readTesseractText(tesseractName), language),
  );
  const raiseClass = (word: string, frequencyClass: number) =>
    classes.set(word, Math.max(classes.get(word) ?? 0, frequencyClass));

  const frequencies = hasFrequencies ? readWordFrequencies(language) : {};
  for (const [text, frequency] of Object.entries(frequencies)) {
    const measuredClass = Math.min(
      EVERYDAY_CLASS - 1,
      MIN_MEASURED_CLASS +
        Math.round(Math.log(frequency / MIN_MEASURED_FREQUENCY)),
    );
    extractWords(text, language).forEach(word =>
      raiseClass(word, measuredClass),
    );
  }
  for (const word of extractWords(readEverydayText(language), language)) {
    raiseClass(word, EVERYDAY_CLASS);
  }
  // The script's list is mostly other languages, so the model does not count it.
  const model = buildNgramModel([...classes.keys()], language);
  if (scriptList) {
    selectSimilarWords(
      extractWords(
        readTesseractText(scriptList.tesseractName),
        language,
      ).filter(word => !SANSKRIT_ENDING.test(word)),
      model,
      scriptList.wordCount,
      language,
    ).forEach(word => raiseClass(word, LISTED_CLASS));
  }
  return { frequencyClasses: classes, model };
}
