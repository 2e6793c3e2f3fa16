import type { ChangeDesc, Text } from '@codemirror/state';

import type { FountainDocument } from '../fountain';
import { findIndexByOffset } from '../pagination/findIndexByOffset';
import type { FontLibrary } from '../pagination/fonts/FontLibrary';
import { PAPERS } from '../pagination/geometry';
import { paginate } from '../pagination/paginate';
import { TaskSlicer } from '../pagination/task';
import type { PaperSize } from '../pagination/types';
import { type PageSummary, summarizePage } from './pageSummary';
import { parseInSlices } from './parseInSlices';
import { SourceLocator } from './SourceLocator';

export interface PaginationContext {
  paperSize: PaperSize;
  fonts: FontLibrary;
  signal?: AbortSignal;
}

export interface Pagination {
  document: FountainDocument;
  pages: readonly PageSummary[];
}

/** Returns the previous pages from `page` on when they are still valid, or null. */
type PageMatcher = (page: PageSummary) => readonly PageSummary[] | null;

/**
 * An edit can move the start of its own page and, through the blocks that are
 * kept together, the start of the page before.
 */
const AFFECTED_PAGE_COUNT = 2;
/** Half a frame: the writer may be typing. */
const SLICE_DURATION_MS = 8;

async function summarizePages(
  document: FountainDocument,
  { paperSize, fonts, signal }: PaginationContext,
  resumePage?: PageSummary,
  matchPage?: PageMatcher,
): Promise<PageSummary[]> {
  const pages: PageSummary[] = [];
  const locator = new SourceLocator(document);
  let reusedPages: readonly PageSummary[] | null = null;
  await paginate({
    document,
    paperSize,
    fonts,
    slicer: new TaskSlicer({ signal }, SLICE_DURATION_MS),
    resumePoint: resumePage && {
      sourceOffset: resumePage.offset,
      previousSpeaker: resumePage.previousSpeaker,
    },
    onPage: blocks => {
      if (reusedPages) {
        return;
      }
      const page = summarizePage(locator, blocks, PAPERS[paperSize].bodyHeight);
      reusedPages = matchPage?.(page) ?? null;
      if (!reusedPages) {
        pages.push(page);
      }
    },
    shouldStop: () => reusedPages !== null,
  });
  return pages.concat(reusedPages ?? []);
}

export async function createPagination(
  text: Text,
  context: PaginationContext,
): Promise<Pagination> {
  const slicer = new TaskSlicer({ signal: context.signal }, SLICE_DURATION_MS);
  const document = await parseInSlices(text, slicer);
  return { document, pages: await summarizePages(document, context) };
}

/**
 * Paginates from shortly before `changes` until a page after them starts as it
 * did before; the remaining pages only shift.
 */
export async function updatePagination(
  previous: Pagination,
  changes: ChangeDesc,
  text: Text,
  context: PaginationContext,
): Promise<Pagination> {
  if (changes.empty) {
    return previous;
  }
  const document = previous.document.update(changes, text);
  const changeStart = text.line(document.reparsedLines.firstLine).from;
  const changeEnd = text.line(document.reparsedLines.lastLine).to;
  const shift = changes.newLength - changes.length;

  let resumeIndex = Math.max(
    findIndexByOffset(previous.pages, changeStart) - AFFECTED_PAGE_COUNT,
    0,
  );
  while (resumeIndex > 0 && !previous.pages[resumeIndex].isResumable) {
    resumeIndex -= 1;
  }

  function matchPage(page: PageSummary): readonly PageSummary[] | null {
    if (page.offset <= changeEnd || !page.isResumable) {
      return null;
    }
    const index = findIndexByOffset(previous.pages, page.offset - shift);
    const match: PageSummary | undefined = previous.pages[index];
    return match?.isResumable &&
      match.offset + shift === page.offset &&
      match.previousSpeaker === page.previousSpeaker
      ? previous.pages
          .slice(index)
          .map(reused => ({ ...reused, offset: reused.offset + shift }))
      : null;
  }

  const newPages = await summarizePages(
    document,
    context,
    resumeIndex > 0 ? previous.pages[resumeIndex] : undefined,
    matchPage,
  );
  return {
    document,
    pages: previous.pages.slice(0, resumeIndex).concat(newPages),
  };
}
