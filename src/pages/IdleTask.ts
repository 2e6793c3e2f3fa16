import { TaskCancelledError } from '../pagination/task';

export const IDLE_DELAY_MS = 600;

/** Runs `task` once requests have paused, and never twice at the same time. */
export class IdleTask {
  private readonly abortController = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();

  constructor(
    private readonly task: (signal: AbortSignal) => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  schedule(delayMs: number = IDLE_DELAY_MS): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.lastRun = this.lastRun.then(() => this.run());
    }, delayMs);
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.abortController.abort();
  }

  private async run(): Promise<void> {
    const { signal } = this.abortController;
    try {
      if (!signal.aborted) {
        await this.task(signal);
      }
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) {
        this.onError(error);
      }
    }
  }
}
