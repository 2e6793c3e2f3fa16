import type { EditorState } from '@codemirror/state';
import {
  isSpokenElement,
  type PhoneticScope,
} from '../../../phonetic/protocol';
import type { TextRange } from '../../protocol';
import { getCaretElement } from '../caretElement';

export interface LatinWord extends TextRange {
  latin: string;
}

/**
 * Digits and accented letters belong to a word, and rule it out. A mark before
 * the word, such as a vowel sign, belongs to the preceding letter.
 */
const WORD = /(?:[\p{Script=Latin}\d]\p{M}*)+/gu;
const CONVERTIBLE_WORD = /^[a-z]+$/i;
const DELIMITER = /^[\s\p{P}\p{S}]/u;
/** A URL, an e-mail address, an abbreviation or an English contraction. */
const LITERAL_TOKEN = /\b(?:https?:|www\.)|:\/|\w@|\w\.[a-z]|[a-z]['’][a-z]/i;
/** Limits the text that a keystroke reads, however long its line is. */
const MAX_TOKEN_LENGTH = 200;

// Each pattern matches a line up to the end of a word that Fountain or
// screenplay convention needs in English.
const SCENE_PREFIX = /^(?:int|ext|est|int\.?\/ext|i\/e)$/i;
const TIME_OF_DAY =
  / - (?:DAY|NIGHT|CONTINUOUS|LATER|MORNING|EVENING|DAWN|DUSK|AFTERNOON)$/i;
const TITLE_KEY =
  /^(?:title|credit|authors?|source|draft(?: date)?|contact|copyright|notes)$/i;
const TRANSITION = /^(?:CUT|FADE|DISSOLVE|SMASH|MATCH)(?: [A-Z]+)*$/;
const OPEN_PARENTHESIS = /\([^)]*$/;
const OPEN_PARENTHETICAL = /^\s*\([^)]*$/;

export function startsWithDelimiter(text: string): boolean {
  return DELIMITER.test(text);
}

export function isLiteralToken(token: string): boolean {
  return LITERAL_TOKEN.test(token);
}

/** Returns the start of the run of non-space characters that ends at `offset`. */
export function findTokenStart(state: EditorState, offset: number): number {
  const text = state.sliceDoc(Math.max(0, offset - MAX_TOKEN_LENGTH), offset);
  return offset - (text.split(/\s/).pop() ?? '').length;
}

function isInScope(
  state: EditorState,
  word: LatinWord,
  scope: PhoneticScope,
): boolean {
  const element = getCaretElement(state);
  const lineStart = state.sliceDoc(state.doc.lineAt(word.from).from, word.to);
  if (scope === 'dialogue') {
    return isSpokenElement(element) && !OPEN_PARENTHETICAL.test(lineStart);
  }
  switch (element) {
    case 'dialogue':
    case 'lyric':
      return true;
    case 'transition':
      return false;
    case 'character':
      return !OPEN_PARENTHESIS.test(lineStart);
    default:
      return ![SCENE_PREFIX, TIME_OF_DAY, TRANSITION, TITLE_KEY].some(pattern =>
        pattern.test(lineStart.replace(/^\./, '')),
      );
  }
}

/** Returns the words to convert that end inside `range`, on the caret's line. */
export function findLatinWords(
  state: EditorState,
  range: TextRange,
  scope: PhoneticScope,
): LatinWord[] {
  const from = findTokenStart(state, range.from);
  // One more character shows whether the last word continues after `range`.
  const text = state.sliceDoc(from, range.to + 1);
  return [...text.matchAll(WORD)]
    .map(({ 0: latin, index }) => ({
      from: from + index,
      to: from + index + latin.length,
      latin,
    }))
    .filter(
      word =>
        word.to >= range.from &&
        word.to <= range.to &&
        CONVERTIBLE_WORD.test(word.latin) &&
        isInScope(state, word, scope),
    );
}
