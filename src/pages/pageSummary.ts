import type { PlacedBlock } from '../pagination/block';
import type { SourceLocator } from './SourceLocator';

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

function findPageOffset(
  locator: SourceLocator,
  { block }: PlacedBlock,
): number {
  if (!block.isRemainder) {
    return block.sourceOffset;
  }
  // A column of dual dialogue can have ended on the previous page.
  const flows = block.flows.filter(flow => flow.rows.length > 0);
  const { paragraph, start } = flows[0].rows[0];
  const lineOffset = paragraph.sourceOffset ?? block.sourceOffset;
  return start === 0 ? lineOffset : locator.findSourceOffset(lineOffset, start);
}

export function summarizePage(
  locator: SourceLocator,
  blocks: readonly PlacedBlock[],
  bodyHeight: number,
): PageSummary {
  const offset = findPageOffset(locator, blocks[0]);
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
