export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A task that rejects does not stop the next. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Wraps `task` so that its runs never overlap. Each call resolves with a run that starts after the
 * call, and all calls made before that start share the run.
 */
export function coalesceTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
