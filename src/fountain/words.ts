import { getComparisonKey } from '../text/comparison';
import type { TextRange } from './types';

// Chinese and Japanese have no spaces, so each of their characters is a word.
const WORD =
  /[\u3040-\u30ff\u3400-\u9fff]|(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}]|\u200c|\u200d)+/gu;
const WORD_JOINING_PUNCTUATION = /(\S)['’.,-](?=[\p{L}\p{N}])/gu;

/** `don't`, `ten-year-old` and `1,200` are one word each. */
export function countWords(text: string): number {
  return text.replace(WORD_JOINING_PUNCTUATION, '$1').match(WORD)?.length ?? 0;
}

function findWords(text: string): TextRange[] {
  return [...text.matchAll(WORD)].map(match => ({
    from: match.index,
    to: match.index + match[0].length,
  }));
}

/** Finds `phrase` as whole words, in any letter case and normalization form. */
export function findPhrase(text: string, phrase: string): TextRange[] {
  const key = getComparisonKey(phrase);
  if (!getComparisonKey(text).includes(key)) {
    return [];
  }
  const phraseWords = findWords(phrase);
  if (phraseWords.length === 0) {
    return [];
  }
  const leadingLength = phraseWords[0].from;
  const trailingLength = phrase.length - phraseWords[phraseWords.length - 1].to;
  const words = findWords(text);
  const ranges: TextRange[] = [];
  for (let index = 0; index + phraseWords.length <= words.length; index++) {
    const from = words[index].from - leadingLength;
    const to = words[index + phraseWords.length - 1].to + trailingLength;
    if (getComparisonKey(text.slice(from, to)) === key) {
      ranges.push({ from, to });
      index += phraseWords.length - 1;
    }
  }
  return ranges;
}
