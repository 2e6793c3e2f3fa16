import type { EditorState } from '@codemirror/state';
import {
  classifyLine,
  type FountainLine,
  getLineLayout,
  parseCue,
} from '../../fountain';
import { isKnownCharacter } from './completions';
import { getContextBefore } from './fountainState';

const MAX_CUE_LENGTH = 38;
const FINAL_PUNCTUATION = /(?!\))\p{P}$/u;

export function parsesAsCue(text: string): boolean {
  return classifyLine(text, 'boundary', () => true) === 'character';
}

/** Whether an action line is likely to be a cue that still lacks its dialogue. */
export function looksLikeCue(state: EditorState, line: FountainLine): boolean {
  const context = getContextBefore(state, line);
  const text = line.text.trim();
  if (
    line.type !== 'action' ||
    (context !== 'start' && context !== 'boundary') ||
    getLineLayout(line).prefix !== null
  ) {
    return false;
  }
  return (
    isKnownCharacter(state, parseCue(text).name) ||
    (text.length <= MAX_CUE_LENGTH &&
      parsesAsCue(text) &&
      !FINAL_PUNCTUATION.test(text))
  );
}
