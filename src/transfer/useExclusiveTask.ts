import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Resolves with null, and skips `task`, while another task is running. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result | null>;
}

/** Keeps a double tap from opening two system sheets. */
export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function runTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result | null> {
    if (isLocked.current) {
      return null;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
