import { SCHEDULER_TIMEOUT_MS } from '@/services/reminderScheduler';
import { runWithTimeout } from '@/utils/runWithTimeout';
import { createTaskQueue } from '@/utils/taskQueue';

/** Calls with the same `key` share one run of `step`. After a failure or timeout it runs again. */
export type RunSetupStep = (key: string, step: () => Promise<void>) => Promise<void>;

export function createSetupRunner(): RunSetupStep {
  // Steps run serially: on iOS, concurrent category registrations can overwrite each other.
  const queue = createTaskQueue();
  const runsByKey = new Map<string, Promise<void>>();

  async function startRun(key: string, step: () => Promise<void>): Promise<void> {
    try {
      await queue.enqueue(() => runWithTimeout(step, SCHEDULER_TIMEOUT_MS));
    } catch (error) {
      runsByKey.delete(key);
      throw error;
    }
  }

  return (key, step) => {
    const run = runsByKey.get(key) ?? startRun(key, step);
    runsByKey.set(key, run);
    return run;
  };
}
