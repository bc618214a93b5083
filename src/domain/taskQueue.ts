/** Runs `task` after every task enqueued before it has settled. */
export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    tail = result.catch(() => undefined);
    return result;
  };
}
