import { createStore } from 'zustand/vanilla';
import { Emitter, type ErrorHandler } from './Emitter';
import type { SaveState } from './types';

/** Leaves room within the 300 ms limit for the editor bridge and a late timer. */
export const SAVE_DELAY_MS = 200;
export const RETRY_DELAY_MS = 2000;

/** Stores the pending writes, calling `prepare` just before it collects them. */
type Commit = (prepare: () => void) => Promise<void>;

/** Decides when to save. Later edits do not postpone a scheduled save. */
export class SaveScheduler {
  readonly state = createStore<SaveState>(() => 'saved');
  readonly beforeSave: Emitter;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private hasUnsavedEdit = false;
  private isDisposed = false;

  constructor(
    private readonly commit: Commit,
    private readonly onError: ErrorHandler,
  ) {
    this.beforeSave = new Emitter(onError);
  }

  /** Schedules a save that the status line does not announce. */
  scheduleSave(): void {
    if (this.saveTimer === undefined && !this.isDisposed) {
      this.saveTimer = setTimeout(() => this.trySave(), SAVE_DELAY_MS);
    }
  }

  /** Schedules a save, and withholds the `saved` state until it succeeds. */
  markUnsaved(): void {
    this.hasUnsavedEdit = true;
    this.scheduleSave();
    if (this.state.getState() === 'saved') {
      this.state.setState('saving');
    }
  }

  /** Saves now, and reports a failure instead of rejecting. */
  async trySave(): Promise<void> {
    if (!this.isDisposed) {
      await this.flush().catch(this.onError);
    }
  }

  async flush(): Promise<void> {
    if (this.isDisposed) {
      throw new Error('Cannot save after the storage was disposed');
    }
    try {
      await this.commit(() => {
        this.beforeSave.emit();
        this.hasUnsavedEdit = false;
        this.clearTimers();
      });
    } catch (error) {
      this.scheduleRetry();
      this.state.setState('failed');
      throw error;
    }
    this.state.setState(this.hasUnsavedEdit ? 'saving' : 'saved');
  }

  dispose(): void {
    this.isDisposed = true;
    this.clearTimers();
  }

  private scheduleRetry(): void {
    if (this.retryTimer === undefined && !this.isDisposed) {
      this.retryTimer = setTimeout(() => this.trySave(), RETRY_DELAY_MS);
    }
  }

  private clearTimers(): void {
    clearTimeout(this.saveTimer);
    clearTimeout(this.retryTimer);
    this.saveTimer = undefined;
    this.retryTimer = undefined;
  }
}
