import { isolateHistory } from '@codemirror/commands';
import type {
  EditorState,
  StateEffect,
  TransactionSpec,
} from '@codemirror/state';
import { type FountainLine, getLineLayout } from '../../../fountain';
import { upperCaseLatin } from '../../../text/letterCase';
import type { SwitchableElement } from '../../protocol';
import {
  caretLineField,
  chooseElement,
  getCaretElement,
} from '../caretElement';
import { trackCueMark } from '../cueMark';
import { looksLikeCue, parsesAsCue } from '../cues';
import { getForcingMark } from '../forcingMarks';
import {
  fountainField,
  getCaretLine,
  getContextBefore,
  isBeforeText,
} from '../fountainState';

const TAB_ORDER: readonly SwitchableElement[] = [
  'action',
  'character',
  'dialogue',
  'parenthetical',
  'transition',
  'sceneHeading',
];

/** Replaces the text from `from` to the end of the caret's line. */
interface LineEdit {
  from: number;
  /** The text before and after the line's content. */
  before: string;
  content: string;
  after: string;
  /** Whether the caret moves to the empty cue in `before`. */
  isCaretInCue?: boolean;
}

/** Returns the line without its type's marks, and where that text starts. */
function stripMarks(line: FountainLine): { text: string; from: number } {
  const { prefix, suffix } = getLineLayout(line);
  let text = line.text;
  if (suffix && line.type !== 'sceneHeading') {
    text = text.slice(0, suffix.from) + text.slice(suffix.to);
  }
  if (prefix && line.type !== 'titleKey') {
    text = text.slice(0, prefix.from) + text.slice(prefix.to);
  }
  if (line.type === 'parenthetical') {
    text = text.replace(/^\s*\((.*)\)\s*$/, '$1');
  }
  text = text.trim();
  return { text, from: line.from + Math.max(0, line.text.indexOf(text)) };
}

function getBlankLineBefore(state: EditorState, line: FountainLine): string {
  const context = getContextBefore(state, line);
  return context === 'start' || context === 'boundary' ? '' : '\n';
}

/** Returns the last line with text before `line`, if a speech can follow it. */
function findSpeechEnd(
  state: EditorState,
  line: FountainLine,
): FountainLine | null {
  const script = state.field(fountainField);
  let number = line.number - 1;
  while (number > 0 && script.getLineType(number) === 'blank') {
    number -= 1;
  }
  const previous = number > 0 ? script.getLine(number) : null;
  const canContinue =
    previous?.nextContext === 'speech' ||
    (previous && looksLikeCue(state, previous) && parsesAsCue(previous.text));
  return canContinue ? previous : null;
}

function planSpeechLine(
  state: EditorState,
  line: FountainLine,
  { before, content, after }: Omit<LineEdit, 'from'>,
): LineEdit {
  const speechEnd = findSpeechEnd(state, line);
  if (speechEnd) {
    return { from: speechEnd.to + 1, before, content, after };
  }
  const separator = before + content === '' ? '' : '\n';
  return {
    from: line.from,
    before: `${getBlankLineBefore(state, line)}@${separator}${before}`,
    content,
    after,
    isCaretInCue: before === '',
  };
}

function planEdit(
  state: EditorState,
  line: FountainLine,
  element: SwitchableElement,
): LineEdit {
  const { text } = stripMarks(line);
  const hasNextLine = isBeforeText(state, line);
  const blankBefore = getBlankLineBefore(state, line);
  const blankAfter = hasNextLine ? '\n' : '';
  // An empty line before text separates two elements, and must stay.
  const separator = text === '' && line.type === 'blank' ? blankAfter : '';
  const edit = { from: line.from, content: text, after: separator };
  const upperCaseText = upperCaseLatin(text);

  switch (element) {
    case 'sceneHeading':
    case 'transition':
      return {
        ...edit,
        before: blankBefore + getForcingMark(element, upperCaseText, false),
        content: upperCaseText,
        after: blankAfter,
      };
    case 'action': {
      const mark = getForcingMark(element, text, hasNextLine);
      return { ...edit, before: blankBefore + mark };
    }
    case 'character':
      return { ...edit, before: `${blankBefore}@`, content: upperCaseText };
    case 'dialogue':
      return planSpeechLine(state, line, { ...edit, before: '' });
    case 'parenthetical':
      return planSpeechLine(state, line, {
        before: '(',
        content: text,
        after: `)${separator}`,
      });
    case 'centered':
      return { ...edit, before: `${blankBefore}>`, after: `<${separator}` };
    case 'lyric':
      return { ...edit, before: '~' };
    case 'section':
      return { ...edit, before: `${blankBefore}# `, after: blankAfter };
    case 'synopsis':
      return { ...edit, before: `${blankBefore}= `, after: blankAfter };
  }
}

function convertCaretLine(
  state: EditorState,
  element: SwitchableElement,
): { spec: TransactionSpec; effects: StateEffect<unknown>[] } {
  const line = getCaretLine(state);
  if (line.type === element) {
    return { spec: {}, effects: [] };
  }
  const { from, before, content, after, isCaretInCue } = planEdit(
    state,
    line,
    element,
  );
  const column = state.selection.main.head - stripMarks(line).from;
  const cueMarkIndex = before.indexOf('@');
  const caretIndex = isCaretInCue
    ? cueMarkIndex + 1
    : before.length + Math.max(0, Math.min(column, content.length));
  return {
    spec: {
      changes: { from, to: line.to, insert: before + content + after },
      selection: { anchor: from + caretIndex },
    },
    effects: cueMarkIndex < 0 ? [] : [trackCueMark.of(from + cueMarkIndex)],
  };
}

/** Dialogue or Parenthetical on a cue that was just typed starts its speech. */
function startSpeech(
  state: EditorState,
  element: SwitchableElement,
): TransactionSpec | null {
  const line = getCaretLine(state);
  const isWaitingCue =
    line.type === 'character' &&
    stripMarks(line).text !== '' &&
    !isBeforeText(state, line);
  if (
    !isWaitingCue ||
    (element !== 'dialogue' && element !== 'parenthetical')
  ) {
    return null;
  }
  const [opening, closing] = element === 'dialogue' ? ['', ''] : ['(', ')'];
  return {
    changes: { from: line.to, insert: `\n${opening}${closing}` },
    selection: { anchor: line.to + 1 + opening.length },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}

/**
 * Gives the caret's line the type `element`, as one undo step. Each switch in a
 * run starts from the original line, which restores its case and blank lines.
 */
export function setElement(
  state: EditorState,
  element: SwitchableElement,
): TransactionSpec {
  const { reversal } = state.field(caretLineField);
  const speechStart = reversal === null && startSpeech(state, element);
  if (speechStart) {
    return speechStart;
  }
  const revert = state.update({ ...reversal, filter: false });
  const original = revert.state;
  const { spec, effects } = convertCaretLine(original, element);
  const conversion = original.update({ ...spec, filter: false });
  const isEmptyAction =
    element === 'action' && getCaretLine(conversion.state).type === 'blank';
  const choice = chooseElement.of({
    chosenElement: isEmptyAction ? null : element,
    reversal: {
      changes: conversion.changes.invert(original.doc),
      selection: original.selection,
    },
  });
  return {
    changes: conversion.newDoc.eq(state.doc)
      ? []
      : revert.changes.compose(conversion.changes),
    selection: conversion.newSelection,
    effects: [choice, ...effects],
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}

export function cycleElement(
  state: EditorState,
  step: 1 | -1,
): TransactionSpec {
  const current =
    state.field(caretLineField).chosenElement ?? getCaretElement(state);
  const index = TAB_ORDER.indexOf(current ?? 'action');
  const nextIndex = (index + step + TAB_ORDER.length) % TAB_ORDER.length;
  return setElement(state, TAB_ORDER[nextIndex]);
}
