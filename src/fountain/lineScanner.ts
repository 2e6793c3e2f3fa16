import {
  BONEYARD_END,
  maskComments,
  NO_COMMENTS,
  scanComments,
  type CommentState,
  type LineSource,
} from './comments';
import { classifyLine, getNextContext } from './syntax';
import type { LineContext, LineType } from './types';

/** A line's type, and all that the following lines need to know about it. */
export interface LineState {
  readonly type: LineType;
  readonly nextContext: LineContext;
  readonly commentState: CommentState;
}

export const INITIAL_LINE_STATE: LineState = {
  type: 'blank',
  nextContext: 'start',
  commentState: NO_COMMENTS,
};

function createPlainState(type: LineType, nextContext: LineContext): LineState {
  return { type, nextContext, commentState: NO_COMMENTS };
}

/** Nearly all lines have one of these states, so they share the objects. */
const EMPTY_LINE_STATE = createPlainState('blank', 'boundary');
const ACTION_STATE = createPlainState('action', 'paragraph');
const CUE_STATE = createPlainState('character', 'speech');
const DIALOGUE_STATE = createPlainState('dialogue', 'speech');

function getPlainState(type: LineType, context: LineContext): LineState {
  switch (type) {
    case 'action':
      return ACTION_STATE;
    case 'character':
      return CUE_STATE;
    case 'dialogue':
      return DIALOGUE_STATE;
    default:
      return createPlainState(type, getNextContext(type, context));
  }
}

export function createLineSource(lines: readonly string[]): LineSource {
  let lastBoneyardEndLine: number | undefined;
  return {
    lineCount: lines.length,
    getLineText: number => lines[number - 1],
    getLastBoneyardEndLine() {
      lastBoneyardEndLine ??=
        lines.map(text => text.includes(BONEYARD_END)).lastIndexOf(true) + 1;
      return lastBoneyardEndLine;
    },
  };
}

/**
 * Reports whether the first line after `number` that is not a comment has text.
 * After `CUT TO:`, a boneyard stands for the blank line that a transition needs.
 */
function isBeforeText(
  source: LineSource,
  number: number,
  lineText: string,
  commentState: CommentState,
): boolean {
  let state = commentState;
  for (let next = number + 1; next <= source.lineCount; next++) {
    const text = source.getLineText(next);
    state = scanComments(source, next, text, state);
    if (maskComments(text, state.comments).trim() !== '') {
      return true;
    }
    if (
      state.comments.length === 0 ||
      (state.comments[0].kind === 'boneyard' && lineText.endsWith('TO:'))
    ) {
      return false;
    }
  }
  return false;
}

export function scanLine(
  source: LineSource,
  number: number,
  previous: LineState,
): LineState {
  const text = source.getLineText(number);
  if (
    text === '' &&
    previous.nextContext !== 'start' &&
    !previous.commentState.openComment
  ) {
    return EMPTY_LINE_STATE;
  }
  return scanLineText(source, number, text, previous);
}

function scanLineText(
  source: LineSource,
  number: number,
  text: string,
  previous: LineState,
): LineState {
  const commentState = scanComments(
    source,
    number,
    text,
    previous.commentState,
  );
  const { comments } = commentState;
  const visibleText = comments.length > 0 ? maskComments(text, comments) : text;
  const type =
    comments.length > 0 && visibleText === ''
      ? comments[0].kind
      : classifyLine(visibleText, previous.nextContext, () =>
          isBeforeText(source, number, visibleText, commentState),
        );
  if (commentState === NO_COMMENTS) {
    return getPlainState(type, previous.nextContext);
  }
  const nextContext = getNextContext(type, previous.nextContext);
  return { type, nextContext, commentState };
}

/** Reports whether equal text after the two lines parses equally. */
export function haveSameContinuation(a: LineState, b: LineState): boolean {
  return (
    a.nextContext === b.nextContext &&
    a.commentState.openComment === b.commentState.openComment &&
    a.commentState.hasUnclosedNote === b.commentState.hasUnclosedNote
  );
}

/**
 * Reports whether the scan of an earlier line can have read past this line, in
 * search of a note's end or of the text that makes a cue.
 */
export function isInsideLookahead({ type, commentState }: LineState): boolean {
  return (
    type === 'note' ||
    type === 'boneyard' ||
    commentState.openComment === 'note' ||
    commentState.hasUnclosedNote
  );
}
