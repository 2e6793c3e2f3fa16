import { type ChangeDesc, ChangeSet, type Text } from '@codemirror/state';

import type { ScriptDocument, Unsubscribe } from '../storage/types';
import { IdleTask } from './IdleTask';
import { PageMap } from './PageMap';
import {
  createPagination,
  type Pagination,
  type PaginationContext,
  updatePagination,
} from './paginateIncrementally';

export interface LivePagesOptions extends PaginationContext {
  onPageMap: (pageMap: PageMap) => void;
  onError: (error: unknown) => void;
}

function createEmptyChanges(text: Text): ChangeDesc {
  return ChangeSet.empty(text.length).desc;
}

/** Keeps the pages of an open script current. A keystroke only restarts a timer. */
export class LivePages {
  pageMap: PageMap | null = null;
  private pagination: Pagination | null = null;
  /** The edits since the latest pagination started. */
  private pendingChanges: ChangeDesc;
  private readonly idleTask: IdleTask;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly document: ScriptDocument,
    private readonly options: LivePagesOptions,
  ) {
    this.pendingChanges = createEmptyChanges(document.getText());
    this.idleTask = new IdleTask(
      signal => this.repaginate(signal),
      options.onError,
    );
    this.unsubscribe = document.subscribe(({ changes }) => {
      this.pendingChanges = this.pendingChanges.composeDesc(changes.desc);
      this.idleTask.schedule();
    });
    this.idleTask.schedule(0);
  }

  isCurrent(): boolean {
    return this.pagination !== null && this.pendingChanges.empty;
  }

  dispose(): void {
    this.unsubscribe();
    this.idleTask.dispose();
  }

  private async repaginate(signal: AbortSignal): Promise<void> {
    const { pagination: previous, pendingChanges: changes } = this;
    const text = this.document.getText();
    const context = { ...this.options, signal };
    this.pendingChanges = createEmptyChanges(text);
    // After a failure, the next run starts from the whole text.
    this.pagination = null;
    this.pagination = previous
      ? await updatePagination(previous, changes, text, context)
      : await createPagination(text, context);

    const pages = this.pagination.pages.map(page => ({
      ...page,
      offset: this.pendingChanges.mapPos(page.offset),
    }));
    if (!signal.aborted) {
      this.pageMap = new PageMap(pages);
      this.options.onPageMap(this.pageMap);
    }
  }
}
