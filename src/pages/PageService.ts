import type { FontLibrary } from '../pagination/fonts/FontLibrary';
import { TaskCancelledError } from '../pagination/task';
import type { PaperSize } from '../pagination/types';
import type {
  ScriptDocument,
  ScriptStorage,
  Unsubscribe,
} from '../storage/types';
import { IdleTask } from './IdleTask';
import { LivePages } from './LivePages';
import type { PageMap } from './PageMap';
import { createPagination } from './paginateIncrementally';

export interface PageServiceOptions {
  storage: ScriptStorage;
  fonts: FontLibrary;
  paperSize: PaperSize;
  onError: (error: unknown) => void;
}

interface Subscription {
  livePages: LivePages;
  listeners: Set<() => void>;
}

/** Shares the pages of open scripts, and keeps every script's page count stored. */
export class PageService {
  private readonly subscriptions = new Map<ScriptDocument, Subscription>();
  private readonly staleScriptIds = new Set<string>();
  private countingTask: IdleTask | null = null;

  constructor(private readonly options: PageServiceOptions) {}

  /** Counts the scripts without a page count, and those that change later. */
  startCounting(): Unsubscribe {
    const { storage, onError } = this.options;
    const task = new IdleTask(signal => this.countPages(signal), onError);
    this.countingTask = task;
    for (const { id, pageCount } of storage.listScripts()) {
      if (pageCount === null) {
        this.markStale(id);
      }
    }
    const unsubscribe = storage.subscribeToEvents(({ type, scriptId }) => {
      const hasNewText =
        type === 'created' || type === 'edited' || type === 'recovered';
      if (hasNewText && !this.isSubscribed(scriptId)) {
        this.markStale(scriptId);
      }
    });
    return () => {
      unsubscribe();
      task.dispose();
      this.countingTask = null;
    };
  }

  recountAllScripts(): void {
    for (const { id } of this.options.storage.listScripts()) {
      this.markStale(id);
    }
  }

  getPageMap(document: ScriptDocument): PageMap | null {
    return this.subscriptions.get(document)?.livePages.pageMap ?? null;
  }

  /** Paginates `document` for as long as it has a listener. */
  subscribe(document: ScriptDocument, listener: () => void): Unsubscribe {
    const subscription =
      this.subscriptions.get(document) ?? this.createSubscription(document);
    const { livePages, listeners } = subscription;
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        this.subscriptions.delete(document);
        livePages.dispose();
        if (!livePages.isCurrent()) {
          this.markStale(document.scriptId);
        }
      }
    };
  }

  private createSubscription(document: ScriptDocument): Subscription {
    const listeners = new Set<() => void>();
    const livePages = new LivePages(document, {
      ...this.options,
      onPageMap: ({ pageCount }) => {
        this.storePageCount(document.scriptId, pageCount);
        listeners.forEach(listener => listener());
      },
    });
    const subscription = { livePages, listeners };
    this.subscriptions.set(document, subscription);
    return subscription;
  }

  private isSubscribed(scriptId: string): boolean {
    return Array.from(this.subscriptions.keys()).some(
      document => document.scriptId === scriptId,
    );
  }

  private markStale(scriptId: string): void {
    this.staleScriptIds.add(scriptId);
    this.countingTask?.schedule();
  }

  private async countPages(signal: AbortSignal): Promise<void> {
    const { storage, onError } = this.options;
    for (const scriptId of Array.from(this.staleScriptIds)) {
      this.staleScriptIds.delete(scriptId);
      if (!storage.getScript(scriptId) || this.isSubscribed(scriptId)) {
        continue;
      }
      try {
        const text = await storage.readText(scriptId);
        const context = { ...this.options, signal };
        const { pages } = await createPagination(text, context);
        if (!signal.aborted && !this.isSubscribed(scriptId)) {
          this.storePageCount(scriptId, pages.length);
        }
      } catch (error) {
        if (error instanceof TaskCancelledError) {
          throw error;
        }
        // One unreadable script must not leave the others uncounted.
        onError(error);
      }
    }
  }

  private storePageCount(scriptId: string, pageCount: number): void {
    const { storage } = this.options;
    const script = storage.getScript(scriptId);
    if (script && script.pageCount !== pageCount) {
      storage.updateMetadata(scriptId, { pageCount });
    }
  }
}
