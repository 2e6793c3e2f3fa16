import { ChangeSet } from '@codemirror/state';
import type { FountainDocument } from './FountainDocument';
import type { OutlineItem } from './outline';

export interface SceneMove {
  changes: ChangeSet;
  /** The offset of the scene's heading after the move. */
  offset: number;
}

/** Returns the offset of `to` without the line breaks directly before it. */
function skipLineBreaksBefore(document: FountainDocument, to: number): number {
  let offset = to;
  while (offset > 0 && document.text.sliceString(offset - 1, offset) === '\n') {
    offset -= 1;
  }
  return offset;
}

/** Returns the line break that a heading at the line start `offset` needs before it. */
function getMissingLineBreak(
  document: FountainDocument,
  offset: number,
): string {
  const followsParagraph =
    offset > 0 && document.getLineAt(offset - 1).nextContext === 'paragraph';
  return followsParagraph ? '\n' : '';
}

function countCommentCharacters(document: FountainDocument): number {
  let count = 0;
  document.forEachLine(({ comments }) => {
    for (const { from, to } of comments) {
      count += to - from;
    }
  });
  return count;
}

/**
 * Moves the scene at `sourceIndex` of `outline` before the item at a lower
 * `targetIndex`, or after the item at a higher one. Returns null when the move
 * would change which text is inside a note or boneyard.
 */
export function moveScene(
  document: FountainDocument,
  outline: readonly OutlineItem[],
  sourceIndex: number,
  targetIndex: number,
): SceneMove | null {
  const { text } = document;
  const source = outline[sourceIndex];
  const target = outline[targetIndex];
  const sourceEnd = skipLineBreaksBefore(document, source.to);
  const scene = text.sliceString(source.from, sourceEnd);

  // The line breaks at the end of the script stay there.
  const deletion =
    sourceIndex === outline.length - 1
      ? { from: skipLineBreaksBefore(document, source.from), to: sourceEnd }
      : {
          from: source.from,
          to: source.to,
          insert: getMissingLineBreak(document, source.from),
        };
  const isAppended = targetIndex === outline.length - 1;
  const boundary = targetIndex < sourceIndex ? target.from : target.to;
  const from = isAppended ? skipLineBreaksBefore(document, boundary) : boundary;
  const prefix = isAppended ? '\n\n' : getMissingLineBreak(document, from);
  const insert = prefix + scene + (isAppended ? '' : '\n\n');

  const changes = ChangeSet.of([deletion, { from, insert }], text.length);
  const movedDocument = document.update(changes, changes.apply(text));
  if (
    countCommentCharacters(movedDocument) !== countCommentCharacters(document)
  ) {
    return null;
  }
  return { changes, offset: changes.mapPos(from, -1) + prefix.length };
}
