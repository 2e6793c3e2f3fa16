const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;
const MAX_RUNNING_JOB_COUNT = 4;

export interface Job {
  key: string;
  run(): Promise<void>;
}

interface Options {
  /** Called when a job or a delay has ended. */
  onSettled(): void;
  onError(error: unknown): void;
}

/** Doubles from 2 s to 5 min. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * Runs jobs side by side, one at a time for each key, each with its own
 * backoff. It uses timers only, so a change of the clock has no effect.
 */
export class JobScheduler {
  private readonly running = new Map<string, Promise<void>>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failureCounts = new Map<string, number>();

  constructor(private readonly options: Options) {}

  isRunning(key: string): boolean {
    return this.running.has(key);
  }

  /** Whether the job's last attempt failed. */
  hasFailed(key: string): boolean {
    return this.failureCounts.has(key);
  }

  get hasFailures(): boolean {
    return this.failureCounts.size > 0;
  }

  get isIdle(): boolean {
    return this.running.size === 0;
  }

  /** Starts those of `jobs` that are neither running nor delayed. */
  startJobs(jobs: readonly Job[]): void {
    for (const job of jobs) {
      if (
        this.running.size < MAX_RUNNING_JOB_COUNT &&
        !this.running.has(job.key) &&
        !this.timers.has(job.key)
      ) {
        this.running.set(job.key, this.runJob(job));
      }
    }
  }

  /** Holds a job back. A delay that is already running is not extended. */
  delayJob(key: string, delayMs: number): void {
    if (!this.timers.has(key)) {
      const timer = setTimeout(() => {
        this.timers.delete(key);
        this.options.onSettled();
      }, delayMs);
      this.timers.set(key, timer);
    }
  }

  cancelDelays(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
  }

  /** The next failure of each job waits the shortest delay again. */
  clearFailures(): void {
    this.failureCounts.clear();
  }

  /** Drops the failures of jobs that are no longer outstanding. */
  retainFailures(keys: ReadonlySet<string>): void {
    for (const key of this.failureCounts.keys()) {
      if (!keys.has(key) && !this.running.has(key)) {
        this.failureCounts.delete(key);
      }
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (!this.isIdle) {
      await Promise.all(this.running.values());
    }
  }

  private async runJob({ key, run }: Job): Promise<void> {
    try {
      // The job starts after `running` has its key.
      await Promise.resolve().then(run);
      this.failureCounts.delete(key);
    } catch (error) {
      const failureCount = (this.failureCounts.get(key) ?? 0) + 1;
      this.failureCounts.set(key, failureCount);
      clearTimeout(this.timers.get(key));
      this.timers.delete(key);
      this.delayJob(key, getRetryDelay(failureCount));
      this.options.onError(error);
    }
    this.running.delete(key);
    this.options.onSettled();
  }
}
