import {
  Annotation,
  type ChangeSpec,
  type EditorState,
  StateField,
  Transaction,
} from '@codemirror/state';
import {
  CONTINUATION_LINE,
  type FountainLine,
  getLineLayout,
} from '../../fountain';
import { upperCaseLatin } from '../../text/letterCase';
import type { TextRange } from '../protocol';
import { caretLineField } from './caretElement';
import { findRedundantCueMark } from './cueMark';
import { getForcingMark } from './forcingMarks';
import { getCaretLine, isBeforeText, isInsideComment } from './fountainState';

/** Marks a follow-up edit, which joins the undo step that caused it. */
export const autoFormatted = Annotation.define<true>();

/** False for most action and dialogue, so a key there is one transaction. */
function canNeedFormatting(state: EditorState, line: FountainLine): boolean {
  return (
    isUpperCaseLine(state, line) ||
    line.text.endsWith(CONTINUATION_LINE) ||
    state.field(caretLineField).separatorContext !== null
  );
}

/** Returns the range to format that a keystroke or a suggestion added to one line. */
function getTypedRange(transaction: Transaction): TextRange | null {
  const { changes, startState, state } = transaction;
  const isTyped =
    transaction.isUserEvent('input.type') ||
    transaction.isUserEvent('input.complete');
  if (!isTyped || changes.empty || state.doc.lines !== startState.doc.lines) {
    return null;
  }
  const line = getCaretLine(state);
  if (!canNeedFormatting(state, line)) {
    return null;
  }
  if (
    line.type === 'sceneHeading' &&
    getCaretLine(startState).type !== line.type
  ) {
    return line;
  }
  const range = { from: state.doc.length, to: 0 };
  changes.iterChangedRanges((_fromA, _toA, from, to) => {
    range.from = Math.min(range.from, from);
    range.to = to;
  });
  return range;
}

/** Typed text that is not formatted yet. It grows during a composition. */
export const typedRangeField = StateField.define<TextRange | null>({
  create: () => null,
  update(range, transaction) {
    if (transaction.annotation(autoFormatted)) {
      return null;
    }
    const typed = getTypedRange(transaction);
    if (range === null) {
      return typed;
    }
    const from = transaction.changes.mapPos(range.from, -1);
    const to = transaction.changes.mapPos(range.to, 1);
    return {
      from: Math.min(from, typed?.from ?? from),
      to: Math.max(to, typed?.to ?? to),
    };
  },
});

function isUpperCaseLine(state: EditorState, line: FountainLine): boolean {
  const { chosenElement, wasCue } = state.field(caretLineField);
  return (
    line.type === 'sceneHeading' ||
    chosenElement === 'sceneHeading' ||
    chosenElement === 'transition' ||
    // One capital above other text parses as a cue, but may start a sentence.
    (line.type === 'character' && getLineLayout(line).prefix !== null) ||
    (wasCue && isBeforeText(state, line))
  );
}

function formatTypedText(state: EditorState, range: TextRange): ChangeSpec[] {
  const line = getCaretLine(state);
  const from = Math.max(range.from, line.from);
  const to = Math.min(range.to, line.to);
  if (from > to || !isUpperCaseLine(state, line) || isInsideComment(line, to)) {
    return [];
  }
  const changes: ChangeSpec[] = [];
  const { chosenElement } = state.field(caretLineField);
  if (chosenElement === 'sceneHeading' || chosenElement === 'transition') {
    const markLength = getLineLayout(line).prefix?.to ?? 0;
    const content = upperCaseLatin(line.text.slice(markLength));
    const insert = getForcingMark(chosenElement, content, false);
    const isOwnMark = markLength === 0 || line.type === chosenElement;
    if (isOwnMark && insert !== line.text.slice(0, markLength)) {
      changes.push({ from: line.from, to: line.from + markLength, insert });
    }
  }
  for (const match of state.sliceDoc(from, to).matchAll(/\p{Ll}+/gu)) {
    const insert = upperCaseLatin(match[0]);
    if (insert !== match[0]) {
      const start = from + match.index;
      changes.push({ from: start, to: start + match[0].length, insert });
    }
  }
  return changes;
}

/** Keeps text typed on an empty line from joining the elements around it. */
function formatLineBreaks(state: EditorState, range: TextRange): ChangeSpec[] {
  const line = getCaretLine(state);
  const fillsContinuationLine =
    range.from === line.from &&
    range.to > range.from &&
    range.to === state.selection.main.head &&
    state.sliceDoc(range.to, line.to) === CONTINUATION_LINE;
  if (fillsContinuationLine) {
    return [{ from: range.to, to: line.to }];
  }
  const { separatorContext } = state.field(caretLineField);
  if (separatorContext === null || !isBeforeText(state, line)) {
    return [];
  }
  const isAfterParagraph = separatorContext === 'paragraph';
  return [
    isAfterParagraph ? { from: line.from - 1, insert: '\n' } : [],
    { from: line.to + 1, insert: '\n' },
  ];
}

/**
 * Returns the follow-up that upper-cases typed letters, keeps elements apart
 * and keeps forcing marks minimal, or null. It must not be applied during a composition.
 */
export function autoFormat(state: EditorState): Transaction | null {
  const typedRange = state.field(typedRangeField);
  const cueMark = findRedundantCueMark(state);
  if (typedRange === null && cueMark === null) {
    return null;
  }
  const changes = state.changes([
    typedRange ? formatTypedText(state, typedRange) : [],
    typedRange ? formatLineBreaks(state, typedRange) : [],
    cueMark ?? [],
  ]);
  return state.update({
    changes,
    annotations: [
      autoFormatted.of(true),
      // Moving the caret is not an undo step, so neither is its follow-up.
      Transaction.addToHistory.of(typedRange !== null),
    ],
  });
}
