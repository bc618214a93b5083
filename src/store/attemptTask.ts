import { showMessage } from './notices';
import type { Runtime } from './runtime';

/** Returns whether `task` succeeded. If it rejects, shows `errorMessage` as an error toast. */
export async function attemptTask(
  runtime: Runtime,
  errorMessage: string,
  task: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await task();
    return true;
  } catch {
    showMessage(runtime, 'error', errorMessage);
    return false;
  }
}
