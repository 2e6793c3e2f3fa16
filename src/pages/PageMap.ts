import { findIndexByOffset } from '../pagination/findIndexByOffset';
import type { PageSummary } from './pageSummary';

export interface PageBreak {
  offset: number;
  pageNumber: number;
}

/** Where a script's pages start in its source. Immutable. */
export class PageMap {
  /** Excludes the title page; 0 for a script with nothing to print. */
  readonly pageCount: number;
  /** The starts of the pages after the first. */
  readonly breaks: readonly PageBreak[];

  constructor(private readonly pages: readonly PageSummary[]) {
    this.pageCount = pages.length;
    this.breaks = pages
      .slice(1)
      .map(({ offset }, index) => ({ offset, pageNumber: index + 2 }));
  }

  /** Starts at 1, also for an empty script. */
  getPageNumber(offset: number): number {
    return findIndexByOffset(this.pages, offset) + 1;
  }

  /** Returns the length in pages of the elements that start before `offset`. */
  getPagePosition(offset: number): number {
    const index = findIndexByOffset(this.pages, offset);
    const page: PageSummary | undefined = this.pages[index];
    if (!page) {
      return 0;
    }
    const nextAnchor = page.anchors.find(
      anchor => page.offset + anchor.relativeOffset >= offset,
    );
    return index + (nextAnchor?.fraction ?? page.filledFraction);
  }
}
