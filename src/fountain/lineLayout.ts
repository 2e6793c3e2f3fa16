import { maskComments } from './comments';
import { endsWithMark } from './syntax';
import type { FountainLine, TextRange } from './types';

const SCENE_NUMBER = /#[\p{L}\p{M}\p{N}.-]+#$/u;

const FORCING_MARKS: Partial<Record<FountainLine['type'], RegExp>> = {
  sceneHeading: /^\./,
  action: /^!/,
  character: /^@/,
  transition: /^>/,
  centered: /^>/,
  lyric: /^~/,
  synopsis: /^=/,
  section: /^#+/,
  pageBreak: /^=+/,
  titleKey: /^[^:]*:/,
};

/** The parts of a line. Offsets are relative to the line. */
export interface LineLayout {
  /** The forcing mark, a section's `#` marks, or a title key with its colon. */
  readonly prefix: TextRange | null;
  /** The text without the marks, trimmed; action keeps its indentation. */
  readonly content: TextRange;
  /** A heading's `#12#`, a dual cue's `^`, or the `<` of centred text. */
  readonly suffix: TextRange | null;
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
  const text = maskComments(line.text, line.comments).trimEnd();
  const trimmed = text.trimStart();
  const start = text.length - trimmed.length;
  const prefixLength = FORCING_MARKS[line.type]?.exec(trimmed)?.[0].length ?? 0;
  const suffixLength = getSuffixLength(line.type, trimmed);
  const prefixEnd = start + prefixLength;
  const suffixStart = text.length - suffixLength;

  const body = text.slice(prefixEnd, suffixStart).trimEnd();
  const to = prefixEnd + body.length;
  let from = to - body.trimStart().length;
  if (line.type === 'action') {
    const startsWithComment = line.comments[0]?.from < start;
    from = prefixLength > 0 || startsWithComment ? prefixEnd : 0;
  }
  return {
    prefix: prefixLength > 0 ? { from: start, to: prefixEnd } : null,
    content: { from, to },
    suffix: suffixLength > 0 ? { from: suffixStart, to: text.length } : null,
  };
}
