import { maskComments } from './comments';
import { endsWithMark } from './syntax';
import type { FountainLine, TextRange } from './types';

const SCENE_NUMBER = /#[\p{L}\p{M}\p{N}.-]+#$/u;

/** The parts of a line. Offsets are relative to the line. */
export interface LineLayout {
  /** The forcing mark, a section's `#` marks, or a title key with its colon. */
  readonly prefix: TextRange | null;
  /** The text without the marks, trimmed; action keeps its indentation. */
  readonly content: TextRange;
  /** A heading's `#12#`, a dual cue's `^`, or the `<` of centred text. */
  readonly suffix: TextRange | null;
}

function getPrefixLength(type: FountainLine['type'], text: string): number {
  switch (type) {
    case 'sceneHeading':
      return text[0] === '.' ? 1 : 0;
    case 'action':
      return text[0] === '!' ? 1 : 0;
    case 'character':
      return text[0] === '@' ? 1 : 0;
    case 'transition':
      return text[0] === '>' ? 1 : 0;
    case 'centered':
    case 'lyric':
    case 'synopsis':
      return 1;
    case 'section':
      return text.search(/[^#]|$/);
    case 'pageBreak':
      return text.length;
    case 'titleKey':
      return text.indexOf(':') + 1;
    default:
      return 0;
  }
}

function getSuffixLength(type: FountainLine['type'], text: string): number {
  switch (type) {
    case 'sceneHeading':
      return text.endsWith('#')
        ? (SCENE_NUMBER.exec(text)?.[0].length ?? 0)
        : 0;
    case 'character':
      return endsWithMark(text, '^') ? 1 : 0;
    case 'centered':
      return 1;
    default:
      return 0;
  }
}

export function getLineLayout(line: FountainLine): LineLayout {
  const { type, comments } = line;
  const text =
    comments.length > 0
      ? maskComments(line.text, comments)
      : line.text.trimEnd();
  const trimmed = text.trimStart();
  const start = text.length - trimmed.length;
  const prefixEnd = start + getPrefixLength(type, trimmed);
  const suffixStart = text.length - getSuffixLength(type, trimmed);
  if (prefixEnd === start && suffixStart === text.length) {
    const keepsIndentation =
      type === 'action' && (comments.length === 0 || comments[0].from > start);
    const content = { from: keepsIndentation ? 0 : start, to: text.length };
    return { prefix: null, content, suffix: null };
  }

  const body = text.slice(prefixEnd, suffixStart).trimEnd();
  const to = prefixEnd + body.length;
  const from = type === 'action' ? prefixEnd : to - body.trimStart().length;
  return {
    prefix: prefixEnd > start ? { from: start, to: prefixEnd } : null,
    content: { from, to },
    suffix:
      suffixStart < text.length ? { from: suffixStart, to: text.length } : null,
  };
}

/** Reports whether the layout's `content` is the whole line, without making one. */
export function hasOnlyContent({
  type,
  text,
  comments,
}: FountainLine): boolean {
  return (
    comments.length === 0 &&
    text.trim().length === text.length &&
    getPrefixLength(type, text) === 0 &&
    getSuffixLength(type, text) === 0
  );
}

export function isDualCue(line: FountainLine): boolean {
  return (
    line.type === 'character' &&
    !hasOnlyContent(line) &&
    getLineLayout(line).suffix !== null
  );
}
