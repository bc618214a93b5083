export interface TaskQueue {
  /** Runs `task` alone, after every earlier task has settled. */
  runExclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Runs `task` after every earlier exclusive task, concurrently with other shared tasks. */
  runShared<T>(task: () => Promise<T>): Promise<T>;
  /** Resolves once no task is left, including tasks that are added meanwhile. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let afterAllTasks = Promise.resolve();
  let afterExclusiveTasks = Promise.resolve();
  return {
    runExclusive(task) {
      const result = afterAllTasks.then(task);
      afterAllTasks = waitUntilSettled([result]);
      afterExclusiveTasks = afterAllTasks;
      return result;
    },
    runShared(task) {
      const result = afterExclusiveTasks.then(task);
      afterAllTasks = waitUntilSettled([afterAllTasks, result]);
      return result;
    },
    async waitUntilIdle() {
      let awaitedTasks: Promise<void>;
      do {
        awaitedTasks = afterAllTasks;
        await awaitedTasks;
      } while (awaitedTasks !== afterAllTasks);
    },
  };
}

/** Discards the results, so that the queue retains none and a rejection blocks no later task. */
async function waitUntilSettled(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}
