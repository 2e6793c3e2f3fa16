import { type FountainDocument, getLineSpans } from '../fountain';
import type { PlacedBlock } from '../pagination/block';

export interface PageAnchor {
  /** Counted from the start of the page. */
  relativeOffset: number;
  /** How far down the page's body the offset is, from 0 to 1. */
  fraction: number;
}

/** What is kept of a page after pagination. */
export interface PageSummary {
  offset: number;
  previousSpeaker: string | null;
  /** False when the page starts with the remainder of a split block. */
  isResumable: boolean;
  /** One for each block. */
  anchors: readonly PageAnchor[];
  filledFraction: number;
}

/** Returns the source offset of a line's printed character `textIndex`. */
function findSourceOffset(
  document: FountainDocument,
  lineOffset: number,
  textIndex: number,
): number {
  const line = document.getLineAt(lineOffset);
  let remainingCount = textIndex;
  for (const { kind, from, to } of getLineSpans(line)) {
    if (kind === 'text') {
      if (remainingCount < to - from) {
        return from + remainingCount;
      }
      remainingCount -= to - from;
    }
  }
  return line.to;
}

function findPageOffset(
  document: FountainDocument,
  { block }: PlacedBlock,
): number {
  if (!block.isRemainder) {
    return block.sourceOffset;
  }
  // A column of dual dialogue can have ended on the previous page.
  const flows = block.flows.filter(flow => flow.rows.length > 0);
  const { paragraph, start } = flows[0].rows[0];
  const lineOffset = paragraph.sourceOffset ?? block.sourceOffset;
  return start === 0
    ? lineOffset
    : findSourceOffset(document, lineOffset, start);
}

export function summarizePage(
  document: FountainDocument,
  blocks: readonly PlacedBlock[],
  bodyHeight: number,
): PageSummary {
  const offset = findPageOffset(document, blocks[0]);
  return {
    offset,
    previousSpeaker: blocks[0].block.previousSpeaker,
    isResumable: !blocks[0].block.isRemainder,
    anchors: blocks.map(({ block, top }) => ({
      relativeOffset: Math.max(block.sourceOffset - offset, 0),
      fraction: top / bodyHeight,
    })),
    filledFraction: blocks[blocks.length - 1].bottom / bodyHeight,
  };
}

/** Returns the index of the last page that starts at or before `offset`, or 0. */
export function findPageIndex(
  pages: readonly PageSummary[],
  offset: number,
): number {
  let low = 0;
  let high = pages.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (pages[middle].offset <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
