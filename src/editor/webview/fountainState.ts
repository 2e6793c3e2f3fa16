import { type EditorState, StateField } from '@codemirror/state';
import {
  FountainDocument,
  type FountainLine,
  type LineContext,
} from '../../fountain';

export const fountainField = StateField.define<FountainDocument>({
  create: state => FountainDocument.parse(state.doc),
  update: (script, { changes, newDoc }) => script.update(changes, newDoc),
});

export function getCaretLine(state: EditorState): FountainLine {
  return state.field(fountainField).getLineAt(state.selection.main.head);
}

export function getContextBefore(
  state: EditorState,
  line: FountainLine,
): LineContext {
  return line.number === 1
    ? 'start'
    : state.field(fountainField).getLine(line.number - 1).nextContext;
}

export function isBeforeText(state: EditorState, line: FountainLine): boolean {
  return (
    line.number < state.doc.lines &&
    state.doc.line(line.number + 1).text.trim() !== ''
  );
}

export function isInsideComment(line: FountainLine, offset: number): boolean {
  const column = offset - line.from;
  return line.comments.some(
    ({ from, to, hasOpeningDelimiter, hasClosingDelimiter }) =>
      (column > from || !hasOpeningDelimiter) &&
      (column < to || !hasClosingDelimiter),
  );
}
