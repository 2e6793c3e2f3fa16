import type { FountainDocument } from './FountainDocument';
import type { FountainLine } from './types';

export interface BlockInsertion {
  offset: number;
  /** Line breaks that keep the new block and its neighbours separate elements. */
  prefix: string;
  suffix: string;
}

function findLine(
  document: FountainDocument,
  number: number,
): FountainLine | null {
  return number >= 1 && number <= document.lineCount
    ? document.getLine(number)
    : null;
}

function hasText(line: FountainLine | null): boolean {
  return line !== null && line.type !== 'blank';
}

/** Whether text placed at the end of `line` would split a speech, the title page or a comment. */
function continuesOnNextLine(
  line: FountainLine,
  nextLine: FountainLine,
): boolean {
  const isInComment = line.comments.at(-1)?.hasClosingDelimiter === false;
  const isInGroup =
    line.nextContext === 'speech' || line.nextContext === 'titlePage';
  return isInComment || (isInGroup && hasText(nextLine));
}

function findLastLineOfElement(
  document: FountainDocument,
  firstLine: FountainLine,
): FountainLine {
  let line = firstLine;
  let nextLine = findLine(document, line.number + 1);
  while (nextLine && continuesOnNextLine(line, nextLine)) {
    line = nextLine;
    nextLine = findLine(document, line.number + 1);
  }
  return line;
}

/**
 * Returns the nearest position to `caretOffset` at which a block of elements
 * can be inserted without splitting a line or changing the type of other text.
 */
export function getBlockInsertion(
  document: FountainDocument,
  caretOffset: number,
): BlockInsertion {
  const caretLine = document.getLineAt(caretOffset);
  const startsElement =
    hasText(caretLine) &&
    caretLine.type !== 'titleKey' &&
    !hasText(findLine(document, caretLine.number - 1));
  if (caretOffset === caretLine.from && startsElement) {
    return { offset: caretOffset, prefix: '', suffix: '\n\n' };
  }

  const line = findLastLineOfElement(document, caretLine);
  const suffix = hasText(findLine(document, line.number + 1)) ? '\n' : '';
  if (hasText(line)) {
    return { offset: line.to, prefix: '\n\n', suffix };
  }
  const prefix = hasText(findLine(document, line.number - 1)) ? '\n' : '';
  return { offset: line.from, prefix, suffix };
}
