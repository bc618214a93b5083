export interface TaskQueue {
  /** Runs `task` alone, after every earlier task has settled. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
  /** Resolves once no task is left, including tasks that are added meanwhile. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      // A rejection reaches its own caller through `result`, and blocks no later task.
      lastTask = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      let awaitedTask: Promise<unknown>;
      do {
        awaitedTask = lastTask;
        await awaitedTask;
      } while (awaitedTask !== lastTask);
    },
  };
}
