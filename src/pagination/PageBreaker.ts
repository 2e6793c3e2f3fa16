import type { Block, PlacedBlock } from './block';
import type { FontLibrary } from './fonts/FontLibrary';
import { LINE_HEIGHT } from './geometry';
import { sumRowHeights } from './paragraph';
import { forceBlockSplit, splitBlockAtSentence } from './splitBlock';

/** The least space in which a block without a sentence end is split. */
const MIN_FORCED_SPLIT_HEIGHT = 4 * LINE_HEIGHT;

function getBlockHeight({ flows }: Block): number {
  return flows.reduce(
    (height, flow) => Math.max(height, sumRowHeights(flow.rows)),
    0,
  );
}

/**
 * Fills pages with blocks. A page depends only on its first block and on the
 * following ones, so pagination can resume at any page.
 */
export class PageBreaker {
  private page: PlacedBlock[] = [];

  constructor(
    private readonly bodyHeight: number,
    private readonly fonts: FontLibrary,
    private readonly onPage: (page: readonly PlacedBlock[]) => void,
  ) {}

  addBlock(block: Block): void {
    if (block.kind === 'pageBreak') {
      this.finishPage();
      return;
    }
    const queue = [block];
    for (let next = queue.shift(); next; next = queue.shift()) {
      if (getBlockHeight(next) <= this.getAvailableHeight(next)) {
        this.placeBlock(next);
      } else {
        queue.unshift(...this.resolveOverflow(next));
        this.finishPage();
      }
    }
  }

  finishPage(): void {
    if (this.page.length > 0) {
      this.onPage(this.page);
      this.page = [];
    }
  }

  private getTop(block: Block): number {
    const previous = this.page[this.page.length - 1];
    return previous ? previous.bottom + block.spaceBefore : 0;
  }

  private getAvailableHeight(block: Block): number {
    return this.bodyHeight - this.getTop(block);
  }

  private placeBlock(block: Block): void {
    const top = this.getTop(block);
    this.page.push({ block, top, bottom: top + getBlockHeight(block) });
  }

  /** Decides where the page ends, and returns the blocks that follow it. */
  private resolveOverflow(block: Block): Block[] {
    const availableHeight = this.getAvailableHeight(block);
    let split = splitBlockAtSentence(block, availableHeight, this.fonts);
    const canMoveWhole =
      getBlockHeight(block) <= this.bodyHeight &&
      this.page.some(placed => placed.block.kind !== 'sceneHeading');
    if (!split && !canMoveWhole && availableHeight >= MIN_FORCED_SPLIT_HEIGHT) {
      split = forceBlockSplit(block, availableHeight, this.fonts);
    }
    if (!split) {
      return this.pullBackBlocks(block);
    }
    this.placeBlock(split.head);
    return [split.tail];
  }

  /** No page ends with a scene heading, and none starts with a transition. */
  private pullBackBlocks(block: Block): Block[] {
    const movedBlocks = [block];
    const originalPage = [...this.page];
    while (this.page.length > 0) {
      const last = this.page[this.page.length - 1].block;
      if (
        last.kind !== 'sceneHeading' &&
        movedBlocks[0].kind !== 'transition'
      ) {
        return movedBlocks;
      }
      this.page.pop();
      const split = splitBlockAtSentence(
        last,
        this.getAvailableHeight(last),
        this.fonts,
      );
      if (split) {
        this.placeBlock(split.head);
        return [split.tail, ...movedBlocks];
      }
      movedBlocks.unshift(last);
    }
    // The whole page is chained to `block`, so the rule cannot be kept.
    this.page = originalPage;
    return [block];
  }
}
