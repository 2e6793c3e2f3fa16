import { parseCue } from '../fountain';
import { getComparisonKey } from '../text/comparison';
import { createParagraph, createPlainRun, type Paragraph } from './paragraph';

const CONTINUED_MARK = /\(\s*CONT(['’]D|INUED|\.?)\s*\)/i;
const VOICE_OVER = /\(\s*V\.?O\.?\s*\)/i;

/** Returns null for a voice-over, which neither resumes nor is resumed. */
export function getSpeaker(cue: Paragraph): string | null {
  const { name, extension } = parseCue(cue.text);
  return VOICE_OVER.test(extension) ? null : getComparisonKey(name);
}

/** Returns `cue` with `(CONT'D)`, unless the writer has typed it. */
export function appendContinuedMark(cue: Paragraph): Paragraph {
  if (CONTINUED_MARK.test(cue.text)) {
    return cue;
  }
  const runs = [...cue.runs, createPlainRun(" (CONT'D)")];
  const paragraph = createParagraph(cue.format, runs, cue.sourceOffset);
  return { ...paragraph, direction: cue.direction };
}

export function createContinuedCue(cue: Paragraph): Paragraph {
  return {
    ...appendContinuedMark(cue),
    format: { ...cue.format, kind: 'continuedCharacter' },
    sourceOffset: null,
  };
}

export function createMoreMark(cue: Paragraph): Paragraph {
  const paragraph = createParagraph({ ...cue.format, kind: 'more' }, [
    createPlainRun('(MORE)'),
  ]);
  return { ...paragraph, direction: cue.direction };
}
