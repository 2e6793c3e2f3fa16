import type { Flow, PlacedBlock } from './block';
import type { FontLibrary } from './fonts/FontLibrary';
import {
  ACTION_COLUMN,
  CHARACTER_WIDTH,
  LEFT_SCENE_NUMBER_LEFT,
  PAGE_NUMBER_RIGHT,
  PAGE_NUMBER_TOP,
  RIGHT_SCENE_NUMBER_LEFT,
  TOP_MARGIN,
} from './geometry';
import { createPlainRun, positionRows, sumRowHeights } from './paragraph';
import type { Bookmark, LineKind, Page, PageLine } from './types';

function positionFlow(flow: Flow, top: number): PageLine[] {
  const { header = [], rows, footer = [] } = flow;
  return positionRows(header.concat(rows, footer), top - sumRowHeights(header));
}

/** Turns consecutive pages of blocks into numbered pages of positioned lines. */
export class PageComposer {
  readonly pages: Page[] = [];
  sceneCount = 0;

  constructor(
    private readonly fonts: FontLibrary,
    private readonly includeSceneNumbers: boolean,
  ) {}

  addPage(blocks: readonly PlacedBlock[]): void {
    const number = this.pages.length + 1;
    const lines = number > 1 ? [this.createPageNumber(number)] : [];
    const bookmarks: Bookmark[] = [];
    for (const { block, top } of blocks) {
      const y = TOP_MARGIN + top;
      if (block.kind === 'sceneHeading' && !block.isRemainder) {
        this.sceneCount += 1;
        const [firstRow] = block.flows[0].rows;
        bookmarks.push({ title: firstRow.paragraph.text, y });
        if (this.includeSceneNumbers) {
          const label = block.sceneNumber ?? String(this.sceneCount);
          lines.push(...this.createSceneNumbers(label, y, firstRow.height));
        }
      }
      for (const flow of block.flows) {
        lines.push(...positionFlow(flow, y));
      }
    }
    this.pages.push({ number, lines, bookmarks });
  }

  private createPageNumber(number: number): PageLine {
    const label = this.createLabel('pageNumber', `${number}.`, PAGE_NUMBER_TOP);
    return { ...label, x: PAGE_NUMBER_RIGHT - label.width };
  }

  private createSceneNumbers(
    text: string,
    y: number,
    height: number,
  ): PageLine[] {
    const label = { ...this.createLabel('sceneNumber', text, y), height };
    // A long number moves left, to stay clear of the heading.
    const maxLeft = ACTION_COLUMN.left - CHARACTER_WIDTH - label.width;
    return [
      { ...label, x: Math.min(LEFT_SCENE_NUMBER_LEFT, maxLeft) },
      { ...label, x: RIGHT_SCENE_NUMBER_LEFT },
    ];
  }

  private createLabel(kind: LineKind, text: string, y: number): PageLine {
    return {
      kind,
      x: 0,
      y,
      ...this.fonts.measureText(text),
      direction: 'ltr',
      runs: [createPlainRun(text)],
      sourceOffset: null,
    };
  }
}
