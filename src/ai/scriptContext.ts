import type { Text } from '@codemirror/state';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { CompletionIndex, type FountainDocument } from '../fountain';

const MAX_CONTEXT_LENGTH = 6000;
const MAX_NAME_COUNT = 100;
const MAX_NAME_LENGTH = 100;
/** Code units read before the context, to find the grapheme boundary at its start. */
const LOOKBEHIND_LENGTH = 64;

/** Returns the text before `offset`, starting at a grapheme boundary. */
export function getContext(text: Text, offset: number): string {
  const window = text.sliceString(
    Math.max(0, offset - MAX_CONTEXT_LENGTH - LOOKBEHIND_LENGTH),
    offset,
  );
  for (const { index } of graphemeSegments(window)) {
    if (window.length - index <= MAX_CONTEXT_LENGTH) {
      return window.slice(index);
    }
  }
  return '';
}

/** Returns the names of the characters who speak most. */
export function getCharacterNames(document: FountainDocument): string[] {
  return CompletionIndex.build(document)
    .getCharacters()
    .map(character => character.text)
    .filter(name => name.length <= MAX_NAME_LENGTH)
    .slice(0, MAX_NAME_COUNT);
}
