import { useCallback, useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; value: Value };

const LOADING = { status: 'loading' } as const;

/**
 * Runs `load` on mount, when its identity changes, and on `reload`. `release`
 * receives each loaded value once it is no longer in use; its identity must be
 * stable too.
 */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
  release?: (value: Value) => void,
): [state: AsyncValue<Value>, reload: () => void] {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{
    load: () => Promise<Value>;
    attempt: number;
    state: AsyncValue<Value>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    function settle(state: AsyncValue<Value>): AsyncValue<Value> {
      if (isCurrent) {
        setResult({ load, attempt, state });
      }
      return state;
    }
    const settling = load().then(
      value => settle({ status: 'ready', value }),
      error => settle({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
      void settling.then(
        state => state.status === 'ready' && release?.(state.value),
      );
    };
  }, [load, release, attempt]);

  const reload = useCallback(() => setAttempt(current => current + 1), []);
  const isSettled = result?.load === load && result.attempt === attempt;
  return [isSettled ? result.state : LOADING, reload];
}
