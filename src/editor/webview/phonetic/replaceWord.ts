import type { EditorState, TransactionSpec } from '@codemirror/state';
import { getLineLayout, type FountainLine } from '../../../fountain';
import type { TextRange } from '../../protocol';
import { caretLineField } from '../caretElement';
import { looksLikeCue, parsesAsCue } from '../cues';
import { fountainField, getCaretLine } from '../fountainState';
import { needsReplacement, type CommittedWord } from './committedWords';
import { phoneticField } from './phoneticField';
import { REPLACE_EVENT } from './trackTyping';

export interface ReplaceableWord extends TextRange {
  replacement: string;
}

/** Returns the first committed word whose replacement is known and not applied. */
export function findReplaceableWord(
  state: EditorState,
): ReplaceableWord | undefined {
  return state
    .field(phoneticField)
    .committedWords.find(
      (word): word is CommittedWord & ReplaceableWord =>
        word.replacement !== null && needsReplacement(word, state),
    );
}

/** Whether `line` is a cue by its capitals alone, with or without dialogue yet. */
function isUnmarkedCue(state: EditorState, line: FountainLine): boolean {
  if (getLineLayout(line).prefix !== null) {
    return false;
  }
  const caretLineNumber = getCaretLine(state).number;
  if (caretLineNumber === line.number) {
    return line.type === 'character' && state.field(caretLineField).wasCue;
  }
  return (
    line.type === 'character' ||
    (caretLineNumber === line.number + 1 && looksLikeCue(state, line))
  );
}

/** Replaces the word, and adds the `@` that a cue in a caseless script needs. */
export function replaceWord(
  state: EditorState,
  { from, to, replacement: insert }: ReplaceableWord,
): TransactionSpec {
  const line = state.field(fountainField).getLineAt(from);
  const newText =
    line.text.slice(0, from - line.from) +
    insert +
    line.text.slice(to - line.from);
  const needsMark = isUnmarkedCue(state, line) && !parsesAsCue(newText);
  const changes = state.changes([
    needsMark ? { from: line.from, insert: '@' } : [],
    { from, to, insert },
  ]);
  return { changes, userEvent: REPLACE_EVENT };
}
