import { useCallback, useRef, useState } from 'react';

export interface PendingInput {
  isWaiting: boolean;
  /** `task` fills a field, and resolves with false when it fails or is cancelled. It must not reject. */
  trackTask(task: Promise<boolean>): void;
  /** Resolves with true when every task that is still running succeeds. */
  waitForTasks(): Promise<boolean>;
}

/** Asynchronous form input, such as a GPS fix or photos being resized. Save waits for it. */
export function usePendingInput(): PendingInput {
  const tasks = useRef(new Set<Promise<boolean>>());
  const [isWaiting, setIsWaiting] = useState(false);

  const trackTask = useCallback((task: Promise<boolean>) => {
    tasks.current.add(task);
    task.then(() => tasks.current.delete(task));
  }, []);

  async function waitForTasks(): Promise<boolean> {
    let isComplete = true;
    // The hunter can start another task during the wait.
    while (isComplete && tasks.current.size > 0) {
      setIsWaiting(true);
      isComplete = (await Promise.all(tasks.current)).every(Boolean);
    }
    setIsWaiting(false);
    return isComplete;
  }

  return { isWaiting, trackTask, waitForTasks };
}
