import { createTaskQueue } from '@/utils/taskQueue';

/** Runs `step` unless a step with the same `key` has succeeded. A failed step can run again. */
export type RunSetupStep = (key: string, step: () => Promise<unknown>) => Promise<void>;

export function createSetupRunner(): RunSetupStep {
  // Steps run serially: on iOS, concurrent category registrations can overwrite each other.
  const queue = createTaskQueue();
  const completedKeys = new Set<string>();

  return (key, step) =>
    queue.enqueue(async () => {
      if (completedKeys.has(key)) return;
      await step();
      completedKeys.add(key);
    });
}
