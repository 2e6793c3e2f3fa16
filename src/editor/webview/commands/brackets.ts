import type { EditorState, TransactionSpec } from '@codemirror/state';

/** A bracket closes itself only where no word follows it. */
const BEFORE_CLOSING = /^[\s)\].,;:!?]?$/;

/** Returns what typing `text` at the caret does, or null for plain insertion. */
export function typeBracket(
  state: EditorState,
  text: string,
): TransactionSpec | null {
  const { empty, head } = state.selection.main;
  if (!empty) {
    return null;
  }
  const nextCharacter = state.sliceDoc(head, head + 1);
  const selection = { anchor: head + 1 };
  if ((text === ')' || text === ']') && text === nextCharacter) {
    return { selection, userEvent: 'input.type' };
  }
  const opensNote =
    text === '[' && head > 0 && state.sliceDoc(head - 1, head) === '[';
  if ((text === '(' || opensNote) && BEFORE_CLOSING.test(nextCharacter)) {
    const insert = opensNote ? '[]]' : '()';
    return {
      changes: { from: head, insert },
      selection,
      userEvent: 'input.type',
      scrollIntoView: true,
    };
  }
  return null;
}

/** Returns the deletion of the empty pair around the caret, if there is one. */
export function deleteBracketPair(state: EditorState): TransactionSpec | null {
  const { empty, head } = state.selection.main;
  for (const pair of ['()', '[[]]']) {
    const from = head - pair.length / 2;
    const to = head + pair.length / 2;
    if (empty && from >= 0 && state.sliceDoc(from, to) === pair) {
      return { changes: { from, to }, userEvent: 'delete.backward' };
    }
  }
  return null;
}
