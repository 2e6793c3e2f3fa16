import type { EditorState, Transaction } from '@codemirror/state';
import { findTokenStart, isLiteralToken, type LatinWord } from './latinWords';

/**
 * A word that the writer has finished. Its range holds the Latin word until
 * the replacement is applied, and the replacement afterwards.
 */
export interface CommittedWord extends LatinWord {
  /** Null until the host has sent the candidates. */
  replacement: string | null;
}

/** How many words stay restorable after their replacement was applied. */
const MAX_APPLIED_COUNT = 8;

/** Case is ignored, because the editor upper-cases cues and headings. */
export function isSameText(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

export function needsReplacement(
  { from, to, replacement }: CommittedWord,
  state: EditorState,
): boolean {
  return (
    replacement === null || !isSameText(state.sliceDoc(from, to), replacement)
  );
}

/**
 * Maps `word` over `transaction`. Returns null when its text was edited into
 * anything but `replacement`.
 */
export function mapWord<Word extends LatinWord>(
  word: Word,
  { changes, startState, newDoc }: Transaction,
  replacement: string | null,
): Word | null {
  const to = changes.mapPos(word.to, -1);
  const previousText = startState.sliceDoc(word.from, word.to);
  for (const expected of [replacement ?? previousText, previousText]) {
    const from = Math.max(0, to - expected.length);
    const text = newDoc.sliceString(from, to);
    if (isSameText(text, expected)) {
      const latin = isSameText(text, word.latin) ? text : word.latin;
      return { ...word, from, to, latin };
    }
  }
  return null;
}

export function mapCommittedWords(
  words: readonly CommittedWord[],
  transaction: Transaction,
): CommittedWord[] {
  return words
    .filter(
      (word, index) =>
        index >= words.length - MAX_APPLIED_COUNT ||
        needsReplacement(word, transaction.startState),
    )
    .flatMap(word => mapWord(word, transaction, word.replacement) ?? []);
}

/**
 * Reports whether the token that ends at `offset` is a URL or the like, as it
 * was typed: "example." is converted before "com" shows what it is.
 */
function isInLiteralToken(
  words: readonly CommittedWord[],
  state: EditorState,
  offset: number,
): boolean {
  let start = findTokenStart(state, offset);
  let token = '';
  for (const word of words) {
    if (word.from >= start && word.to <= offset) {
      token += state.sliceDoc(start, word.from) + word.latin;
      start = word.to;
    }
  }
  return isLiteralToken(token + state.sliceDoc(start, offset));
}

/** Restores the words of the token that ends at `offset`, if it is literal. */
export function restoreLiteralToken(
  words: readonly CommittedWord[],
  state: EditorState,
  offset: number,
): readonly CommittedWord[] {
  if (!isInLiteralToken(words, state, offset)) {
    return words;
  }
  const start = findTokenStart(state, offset);
  return words.map(word =>
    word.from >= start && word.to <= offset
      ? { ...word, replacement: word.latin }
      : word,
  );
}
