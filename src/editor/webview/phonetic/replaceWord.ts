import type { EditorState, TransactionSpec } from '@codemirror/state';
import { getLineLayout, type FountainLine } from '../../../fountain';
import { caretLineField } from '../caretElement';
import { looksLikeCue, parsesAsCue } from '../cues';
import { fountainField, getCaretLine } from '../fountainState';
import type { TextRange } from '../../protocol';
import { REPLACE_EVENT } from './trackTyping';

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

/** Replaces `range`, and adds the `@` that a cue in a caseless script needs. */
export function replaceWord(
  state: EditorState,
  { from, to }: TextRange,
  insert: string,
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
