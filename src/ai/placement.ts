import type { StreamPlacement, TextRange } from '../editor/protocol';
import {
  getPlainText,
  parseCue,
  type FountainDocument,
  type FountainLine,
} from '../fountain';
import { getBlockInsertion } from '../fountain/blockInsertion';
import type { GenerationMode } from './types';

interface Speech {
  speaker: string;
  /** The parentheticals and dialogue. Empty while there is only a cue. */
  body: TextRange;
}

function isInSpeech(line: FountainLine): boolean {
  return line.nextContext === 'speech';
}

/** Returns the speech at `offset`, or the one that ends just above an empty line there. */
export function findSpeech(
  document: FountainDocument,
  offset: number,
): Speech | null {
  const caretLine = document.getLineAt(offset);
  let last = caretLine;
  // Enter after dialogue leaves the caret two lines below it.
  while (
    last.type === 'blank' &&
    last.number > Math.max(1, caretLine.number - 2)
  ) {
    last = document.getLine(last.number - 1);
  }
  if (!isInSpeech(last)) {
    return null;
  }
  let cue = last;
  while (cue.type !== 'character') {
    cue = document.getLine(cue.number - 1);
  }
  while (
    last.number < document.lineCount &&
    isInSpeech(document.getLine(last.number + 1))
  ) {
    last = document.getLine(last.number + 1);
  }
  return {
    speaker: parseCue(getPlainText(cue)).name,
    body: { from: Math.min(cue.to + 1, last.to), to: last.to },
  };
}

function trimRange(
  document: FountainDocument,
  { from, to }: TextRange,
): TextRange {
  const text = document.text.sliceString(from, to);
  const trimmedFrom = to - text.trimStart().length;
  return { from: trimmedFrom, to: trimmedFrom + text.trim().length };
}

function getRewritePlacement(
  document: FountainDocument,
  selection: TextRange,
): StreamPlacement | null {
  const selected = trimRange(document, selection);
  const target =
    selected.from < selected.to
      ? selected
      : findSpeech(document, selection.to)?.body;
  if (!target || target.from === target.to) {
    return null;
  }
  // Until the stream completes, the new text sits below the original.
  const firstLine = document.getLineAt(target.from);
  const lastLine = document.getLineAt(target.to);
  const isWithinSpeech =
    isInSpeech(firstLine) && firstLine.type !== 'character';
  return isWithinSpeech
    ? { offset: lastLine.to, prefix: '\n', suffix: '', target }
    : { ...getBlockInsertion(document, lastLine.to), target };
}

/** A cue or a parenthetical with no dialogue yet is continued on its next line. */
function getDialoguePlacement(
  document: FountainDocument,
  offset: number,
): StreamPlacement | null {
  const speech = findSpeech(document, offset);
  if (!speech) {
    return null;
  }
  const { type, to } = document.getLineAt(speech.body.to);
  if (type !== 'character' && type !== 'parenthetical') {
    return null;
  }
  return offset === to + 1
    ? { ...getBlockInsertion(document, offset), prefix: '' }
    : { offset: to, prefix: '\n', suffix: '' };
}

/** Returns where generated text goes, or null when `mode` is rewrite and nothing can be rewritten. */
export function getPlacement(
  document: FountainDocument,
  selection: TextRange,
  mode: GenerationMode,
): StreamPlacement | null {
  if (mode === 'rewrite') {
    return getRewritePlacement(document, selection);
  }
  const dialoguePlacement =
    mode === 'continue' ? getDialoguePlacement(document, selection.to) : null;
  return dialoguePlacement ?? getBlockInsertion(document, selection.to);
}
