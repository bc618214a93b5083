import { SCHEDULER_TIMEOUT_MS } from '@/services/reminderScheduler';
import { runWithTimeout } from '@/utils/runWithTimeout';

/** A native call that never returns would otherwise block every later sync and press. */
export function callScheduler<T>(call: () => Promise<T>): Promise<T> {
  return runWithTimeout(call, SCHEDULER_TIMEOUT_MS);
}
