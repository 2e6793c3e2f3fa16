/** Finds notes and boneyard. An opening delimiter that never closes is text. */
import { CONTINUATION_LINE } from './syntax';
import type { CommentKind, CommentRange } from './types';

export const BONEYARD_END = '*/';
export const DELIMITER_LENGTH = 2;

const OPENING_DELIMITER = /\[\[|\/\*/;
const NOTE_END = ']]';
const CLOSING_DELIMITERS = { note: NOTE_END, boneyard: BONEYARD_END };

export interface LineSource {
  readonly lineCount: number;
  /** Returns the last line that contains a closing boneyard delimiter, or 0. */
  getLastBoneyardEndLine(): number;
  getLineText(number: number): string;
}

export interface CommentState {
  readonly comments: readonly CommentRange[];
  /** The comment that continues on the next line. */
  readonly openComment: CommentKind | null;
  /** True from a `[[` that never closes to the end of its paragraph. */
  readonly hasUnclosedNote: boolean;
}

export const NO_COMMENTS: CommentState = {
  comments: [],
  openComment: null,
  hasUnclosedNote: false,
};

function endsNote(text: string): boolean {
  return text.trim() === '' && text !== CONTINUATION_LINE;
}

function hasNoteEndAfterLine(source: LineSource, number: number): boolean {
  for (let next = number + 1; next <= source.lineCount; next++) {
    const text = source.getLineText(next);
    if (endsNote(text)) {
      return false;
    }
    if (text.includes(NOTE_END)) {
      return true;
    }
  }
  return false;
}

export function scanComments(
  source: LineSource,
  number: number,
  text: string,
  previous: CommentState,
): CommentState {
  if (previous.openComment || OPENING_DELIMITER.test(text)) {
    return findComments(source, number, text, previous);
  }
  return previous.hasUnclosedNote && !endsNote(text)
    ? { ...NO_COMMENTS, hasUnclosedNote: true }
    : NO_COMMENTS;
}

function findComments(
  source: LineSource,
  number: number,
  text: string,
  previous: CommentState,
): CommentState {
  let hasUnclosedNote = previous.hasUnclosedNote && !endsNote(text);
  const comments: CommentRange[] = [];
  const openingPattern = /\\.|\[\[|\/\*/g;
  const lastBoneyardEnd = text.lastIndexOf(BONEYARD_END);

  function addComment(kind: CommentKind, from: number, bodyFrom: number): void {
    const end = text.indexOf(CLOSING_DELIMITERS[kind], bodyFrom);
    const to = end < 0 ? text.length : end + DELIMITER_LENGTH;
    comments.push({
      kind,
      from,
      to,
      hasOpeningDelimiter: bodyFrom > from,
      hasClosingDelimiter: end >= 0,
    });
    openingPattern.lastIndex = to;
  }

  if (previous.openComment) {
    addComment(previous.openComment, 0, 0);
  }
  let match;
  while ((match = openingPattern.exec(text))) {
    const bodyFrom = match.index + DELIMITER_LENGTH;
    if (match[0] === '/*') {
      if (
        lastBoneyardEnd >= bodyFrom ||
        source.getLastBoneyardEndLine() > number
      ) {
        addComment('boneyard', match.index, bodyFrom);
      }
    } else if (match[0] === '[[' && !hasUnclosedNote) {
      if (
        text.includes(NOTE_END, bodyFrom) ||
        hasNoteEndAfterLine(source, number)
      ) {
        addComment('note', match.index, bodyFrom);
      } else {
        hasUnclosedNote = true;
      }
    }
  }

  const last: CommentRange | undefined = comments[comments.length - 1];
  const openComment = last && !last.hasClosingDelimiter ? last.kind : null;
  return { comments, openComment, hasUnclosedNote };
}

/** Replaces comments with spaces, so that offsets stay valid, and trims the end. */
export function maskComments(
  text: string,
  comments: readonly CommentRange[],
): string {
  if (comments.length === 0) {
    return text;
  }
  let masked = '';
  for (const { from, to } of comments) {
    masked += text.slice(masked.length, from) + ' '.repeat(to - from);
  }
  return (masked + text.slice(masked.length)).trimEnd();
}
