import type { EditorState, TransactionSpec } from '@codemirror/state';
import {
  CONTINUATION_LINE,
  type FountainLine,
  getLineLayout,
  type LineType,
} from '../../../fountain';
import { upperCaseLatin } from '../../../text/letterCase';
import { caretLineField, chooseElement } from '../caretElement';
import { trackCueMark } from '../cueMark';
import { looksLikeCue, parsesAsCue } from '../cues';
import {
  fountainField,
  getCaretLine,
  getContextBefore,
  isBeforeText,
  isInsideComment,
} from '../fountainState';

/** Closing brackets and markers, which Enter steps over. */
const CLOSING_MARKS = /^(?:[)*_]|\]\]|\*\/)*\s*$/;
/** The marks of an element that has no text. */
const ONLY_MARKS = /^\s*(?:[@~=.]|#+|>\s*<?|\(\s*\))\s*$/;
/** Left by a completed location when no time of day follows it. */
const TRAILING_DASH = /\s+-\s*$/;
/** Splitting one of these would leave two broken elements. */
const UNSPLITTABLE_TYPES: readonly LineType[] = [
  'character',
  'parenthetical',
  'centered',
];

const clearChoice = chooseElement.of({ chosenElement: null, reversal: null });

function replaceText(
  from: number,
  to: number,
  insert: string,
): TransactionSpec {
  return {
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
  };
}

/** Replaces the spaces after `offset`, which would indent the new line. */
function splitLine(
  line: FountainLine,
  offset: number,
  lineBreak: string,
): TransactionSpec {
  const remainder = line.text.slice(offset - line.from);
  return replaceText(offset, line.to - remainder.trimStart().length, lineBreak);
}

/** An empty line would turn the rest of the speech into action. */
function openLineInSpeech(previous: FountainLine): TransactionSpec {
  // Until the new line has text, only a forced cue is a cue.
  const needsMark =
    previous.type === 'character' && getLineLayout(previous).prefix === null;
  const mark = needsMark ? '@' : '';
  return {
    changes: [
      { from: previous.from, insert: mark },
      { from: previous.to, insert: `\n${CONTINUATION_LINE}` },
    ],
    selection: { anchor: previous.to + mark.length + 1 },
    effects: needsMark ? trackCueMark.of(previous.from) : [],
  };
}

function isSpeechOpener({ type }: FountainLine): boolean {
  return type === 'character' || type === 'parenthetical';
}

function confirmCue(line: FountainLine): TransactionSpec {
  const name = upperCaseLatin(line.text);
  const cue = parsesAsCue(name) ? name : `@${name}`;
  return {
    ...(cue === line.text
      ? replaceText(line.to, line.to, '\n')
      : replaceText(line.from, line.to, `${cue}\n`)),
    effects: chooseElement.of({ chosenElement: 'dialogue', reversal: null }),
  };
}

function removeEmptyElement(
  state: EditorState,
  line: FountainLine,
): TransactionSpec {
  const isInsideSpeech =
    line.nextContext === 'speech' && isBeforeText(state, line);
  return {
    ...replaceText(line.from, isInsideSpeech ? line.to + 1 : line.to, ''),
    effects: clearChoice,
  };
}

function planEnterAtLineStart(
  state: EditorState,
  line: FountainLine,
): TransactionSpec {
  if (getContextBefore(state, line) !== 'speech') {
    return {
      changes: { from: line.from, insert: '\n\n' },
      selection: { anchor: state.selection.main.head + 2 },
    };
  }
  const previous = state.field(fountainField).getLine(line.number - 1);
  return line.type === 'dialogue' && !isSpeechOpener(previous)
    ? replaceText(line.from, line.from, '\n')
    : openLineInSpeech(previous);
}

function planEnterAtLineEnd(
  state: EditorState,
  line: FountainLine,
): TransactionSpec {
  const hasNextLine = isBeforeText(state, line);
  if (isSpeechOpener(line)) {
    return hasNextLine
      ? { selection: { anchor: line.to + 1 } }
      : replaceText(line.to, line.to, '\n');
  }
  if (line.nextContext === 'speech' && hasNextLine) {
    return openLineInSpeech(line);
  }
  const isChosenAction = state.field(caretLineField).chosenElement === 'action';
  if (!isChosenAction && looksLikeCue(state, line)) {
    return confirmCue(line);
  }
  const dash = line.type === 'sceneHeading' && TRAILING_DASH.exec(line.text);
  return replaceText(dash ? line.from + dash.index : line.to, line.to, '\n\n');
}

function planEnter(state: EditorState): TransactionSpec {
  const { from, to, empty } = state.selection.main;
  const line = getCaretLine(state);
  if (!empty) {
    return replaceText(from, to, isSpeechOpener(line) ? '\n' : '\n\n');
  }
  if (line.text === CONTINUATION_LINE && line.type === 'dialogue') {
    return replaceText(line.from, line.to, '\n');
  }

  const { content, suffix } = getLineLayout(line);
  const column = from - line.from;
  const isAtEnd = CLOSING_MARKS.test(line.text.slice(column, suffix?.from));
  if (
    line.type === 'blank' ||
    line.nextContext === 'titlePage' ||
    isInsideComment(line, isAtEnd ? line.to : from)
  ) {
    return replaceText(from, from, '\n');
  }
  if (line.type !== 'dialogue' && ONLY_MARKS.test(line.text)) {
    return removeEmptyElement(state, line);
  }
  if (!isAtEnd && column <= content.from) {
    return planEnterAtLineStart(state, line);
  }
  if (isAtEnd || UNSPLITTABLE_TYPES.includes(line.type)) {
    return planEnterAtLineEnd(state, line);
  }
  return splitLine(line, from, line.nextContext === 'speech' ? '\n' : '\n\n');
}

/** Starts the element that follows the caret's line. */
export function pressEnter(state: EditorState): TransactionSpec {
  return { ...planEnter(state), scrollIntoView: true, userEvent: 'input' };
}

function planLineBreak(state: EditorState): TransactionSpec {
  const { from, empty } = state.selection.main;
  const line = getCaretLine(state);
  if (empty && line.text === '' && getContextBefore(state, line) === 'speech') {
    return replaceText(from, from, `${CONTINUATION_LINE}\n`);
  }
  const isInsideSpeech =
    line.nextContext === 'speech' && isBeforeText(state, line);
  return empty && from === line.to && isInsideSpeech
    ? openLineInSpeech(line)
    : { ...state.replaceSelection('\n'), effects: clearChoice };
}

/** Starts a line in the same element. */
export function insertLineBreak(state: EditorState): TransactionSpec {
  return { ...planLineBreak(state), scrollIntoView: true, userEvent: 'input' };
}
