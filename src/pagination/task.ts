import type { TaskOptions } from './types';

/** For a task that the user waits for. Each pause can last a frame. */
const DEFAULT_SLICE_DURATION_MS = 50;

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its abort signal');
    this.name = 'TaskCancelledError';
  }
}

/** Divides a long computation into slices, so that the UI runs between them. */
export class TaskSlicer {
  private sliceStartTime = Date.now();

  constructor(
    private readonly options: TaskOptions = {},
    private readonly sliceDurationMs: number = DEFAULT_SLICE_DURATION_MS,
  ) {
    this.throwIfCancelled();
  }

  isSliceOver(): boolean {
    return Date.now() - this.sliceStartTime >= this.sliceDurationMs;
  }

  /** Reports progress, lets pending events run, and starts the next slice. */
  async yieldToEventLoop(completedFraction: number): Promise<void> {
    this.options.onProgress?.(completedFraction);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.throwIfCancelled();
    this.sliceStartTime = Date.now();
  }

  finish(): void {
    this.throwIfCancelled();
    this.options.onProgress?.(1);
  }

  private throwIfCancelled(): void {
    if (this.options.signal?.aborted) {
      throw new TaskCancelledError();
    }
  }
}
