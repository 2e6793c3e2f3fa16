import type { EditorState, TransactionSpec } from '@codemirror/state';
import { type FountainLine, getLineLayout } from '../../../fountain';
import { upperCaseLatin } from '../../../text/letterCase';
import { caretLineField, chooseElement } from '../caretElement';
import { looksLikeCue, parsesAsCue } from '../cues';
import {
  getCaretLine,
  getContextBefore,
  isBeforeText,
  isInsideComment,
} from '../fountainState';

/** Closing brackets and markers, which Enter steps over. */
const CLOSING_MARKS = /^(?:[)*_]|\]\]|\*\/)*\s*$/;
const EMPTY_CUE_OR_PARENTHETICAL = /^\s*(?:@|\(\s*\))\s*$/;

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

function startDialogue(
  state: EditorState,
  line: FountainLine,
  offset: number,
): TransactionSpec {
  // An empty line would cut the speech off from the dialogue that follows.
  return offset === line.to && isBeforeText(state, line)
    ? { selection: { anchor: line.to + 1 } }
    : replaceText(offset, offset, '\n');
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

function planEnter(state: EditorState): TransactionSpec {
  const { from, to, empty } = state.selection.main;
  const line = getCaretLine(state);
  const isSpeechOpener =
    line.type === 'character' || line.type === 'parenthetical';
  if (!empty) {
    return replaceText(from, to, isSpeechOpener ? '\n' : '\n\n');
  }
  if (isSpeechOpener && EMPTY_CUE_OR_PARENTHETICAL.test(line.text)) {
    // An empty line left inside a speech would end it.
    const end = isBeforeText(state, line) ? line.to + 1 : line.to;
    return {
      ...replaceText(line.from, end, ''),
      effects: chooseElement.of({ chosenElement: null, reversal: null }),
    };
  }

  const { content, suffix } = getLineLayout(line);
  const column = from - line.from;
  const remainder = line.text.slice(column, suffix?.from);
  const offset = CLOSING_MARKS.test(remainder) ? line.to : from;
  if (
    line.type === 'blank' ||
    line.nextContext === 'titlePage' ||
    isInsideComment(line, offset)
  ) {
    return replaceText(from, from, '\n');
  }
  if (offset < line.to && column <= content.from) {
    const isInSpeech = getContextBefore(state, line) === 'speech';
    return isInSpeech
      ? replaceText(line.from, line.from, '\n')
      : {
          changes: { from: line.from, insert: '\n\n' },
          selection: { anchor: from + 2 },
        };
  }
  if (isSpeechOpener) {
    return startDialogue(state, line, offset);
  }
  const isChosenAction = state.field(caretLineField).chosenElement === 'action';
  if (offset === line.to && !isChosenAction && looksLikeCue(state, line)) {
    return confirmCue(line);
  }
  return replaceText(offset, offset, '\n\n');
}

/** Starts the element that follows the caret's line. */
export function pressEnter(state: EditorState): TransactionSpec {
  return { ...planEnter(state), scrollIntoView: true, userEvent: 'input' };
}

export function insertLineBreak(state: EditorState): TransactionSpec {
  return {
    ...state.replaceSelection('\n'),
    scrollIntoView: true,
    userEvent: 'input',
  };
}
