import { useEffect, useState } from 'react';

export interface LatestResult<Value> {
  /** The last value computed; it stays while the next one is computed. */
  value: Value | null;
  hasFailed: boolean;
  retry(): void;
}

/** Runs `compute` whenever its identity changes, and aborts the previous run. */
export function useLatestResult<Value>(
  compute: (signal: AbortSignal) => Promise<Value>,
): LatestResult<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function runComputation(): Promise<void> {
      setHasFailed(false);
      try {
        const result = await compute(signal);
        if (!signal.aborted) {
          setValue(result);
        }
      } catch (error) {
        if (!signal.aborted) {
          console.warn('Computing the export preview failed.', error);
          setValue(null);
          setHasFailed(true);
        }
      }
    }

    // The timer lets the changed control draw before the computation starts.
    const timer = setTimeout(runComputation, 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [compute, attemptCount]);

  return { value, hasFailed, retry: () => setAttemptCount(count => count + 1) };
}
