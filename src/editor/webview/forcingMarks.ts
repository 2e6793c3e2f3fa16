import { EditorState } from '@codemirror/state';
import { classifyLine, getLineLayout } from '../../fountain';
import { getCaretLine } from './fountainState';

const FORCING_MARKS = { sceneHeading: '.', action: '!', transition: '>' };

export type InferredElement = keyof typeof FORCING_MARKS;

/** Returns the mark that `content` needs after a blank line, or ''. */
export function getForcingMark(
  element: InferredElement,
  content: string,
  isBeforeText: boolean,
): string {
  const classify = (text: string) =>
    classifyLine(text, 'boundary', () => isBeforeText);
  const mark = FORCING_MARKS[element];
  const isNeeded = content !== '' && classify(content) !== element;
  return isNeeded && classify(mark + content) === element ? mark : '';
}

/** Text typed before a forcing mark would change the line's type. */
export const keepCaretAfterMark = EditorState.transactionFilter.of(
  transaction => {
    const { empty, head } = transaction.newSelection.main;
    if (!empty || transaction.docChanged || !transaction.selection) {
      return transaction;
    }
    const { startState } = transaction;
    const line = getCaretLine(transaction.state);
    const { prefix } = getLineLayout(line);
    if (head !== line.from || prefix?.to !== 1) {
      return transaction;
    }
    const isSteppingBack =
      startState.selection.main.head === head + 1 &&
      !transaction.isUserEvent('select.pointer');
    const anchor = isSteppingBack && head > 0 ? head - 1 : head + 1;
    return [transaction, { selection: { anchor } }];
  },
);
