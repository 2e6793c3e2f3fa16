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
          lines.push(
            ...this.createSceneNumbers(label, positionRows([firstRow], y)[0]),
          );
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

  /** A number moves outwards where it would touch `heading`. */
  private createSceneNumbers(text: string, heading: PageLine): PageLine[] {
    const { y, height } = heading;
    const label = { ...this.createLabel('sceneNumber', text, y), height };
    const maxLeft = ACTION_COLUMN.left - CHARACTER_WIDTH - label.width;
    const minLeft = heading.x + heading.width + 2 * CHARACTER_WIDTH;
    return [
      { ...label, x: Math.min(LEFT_SCENE_NUMBER_LEFT, maxLeft) },
      { ...label, x: Math.max(RIGHT_SCENE_NUMBER_LEFT, minLeft) },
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
