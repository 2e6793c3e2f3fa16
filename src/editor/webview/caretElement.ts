import {
  type ChangeSet,
  type EditorSelection,
  type EditorState,
  StateEffect,
  StateField,
  type Transaction,
} from '@codemirror/state';
import type { LineContext } from '../../fountain';
import type { SwitchableElement } from '../protocol';
import { getCaretLine, getContextBefore, isBeforeText } from './fountainState';

/** What the text alone does not say about the caret's line. */
export interface CaretLineState {
  /** The type that the writer chose. An empty line displays as this type. */
  chosenElement: SwitchableElement | null;
  /** Whether the line was a cue when the caret arrived. */
  wasCue: boolean;
  /** What preceded the line, if it was the blank one before an element on arrival. */
  separatorContext: LineContext | null;
  /** Reverts the latest run of type switches. Any other edit drops it. */
  reversal: { changes: ChangeSet; selection: EditorSelection } | null;
}

export const chooseElement =
  StateEffect.define<Pick<CaretLineState, 'chosenElement' | 'reversal'>>();

function describeArrival(state: EditorState): CaretLineState {
  const line = getCaretLine(state);
  const isSeparator = line.type === 'blank' && isBeforeText(state, line);
  return {
    chosenElement: null,
    wasCue: line.type === 'character',
    separatorContext: isSeparator ? getContextBefore(state, line) : null,
    reversal: null,
  };
}

function isOnSameLine({ startState, state, changes }: Transaction): boolean {
  const previous = getCaretLine(startState);
  const current = getCaretLine(state);
  return (
    changes.mapPos(previous.from, -1) === current.from &&
    changes.mapPos(previous.to, 1) === current.to &&
    changes.touchesRange(previous.from, previous.to) !== 'cover'
  );
}

export const caretLineField = StateField.define<CaretLineState>({
  create: describeArrival,
  update(caretLine, transaction) {
    const { startState, state, effects, docChanged } = transaction;
    const choice = effects.find(effect => effect.is(chooseElement));
    if (choice) {
      return { ...choice.value, wasCue: false, separatorContext: null };
    }
    const isHistoryStep =
      transaction.isUserEvent('undo') || transaction.isUserEvent('redo');
    if (isHistoryStep || !isOnSameLine(transaction)) {
      return describeArrival(state);
    }
    if (!docChanged) {
      return caretLine;
    }
    const isMarkDeleted =
      transaction.isUserEvent('delete') &&
      getCaretLine(startState).type !== getCaretLine(state).type;
    return {
      ...caretLine,
      chosenElement: isMarkDeleted ? null : caretLine.chosenElement,
      reversal: null,
    };
  },
});

/** Returns the type of the caret's line, or the pending type if it is empty. */
export function getCaretElement(state: EditorState): SwitchableElement | null {
  const line = getCaretLine(state);
  switch (line.type) {
    case 'blank':
      return (
        state.field(caretLineField).chosenElement ??
        (getContextBefore(state, line) === 'speech' ? 'dialogue' : 'action')
      );
    case 'titleKey':
    case 'titleValue':
    case 'pageBreak':
    case 'note':
    case 'boneyard':
      return null;
    default:
      return line.type;
  }
}
