import type { Runtime } from './runtime';
import { dismissToast, showMessage } from './toasts';

/**
 * Returns whether `task` succeeded. A failure is logged under `operation` and shown as
 * `errorMessage`. A success dismisses the error toast that was showing when it started.
 */
export async function attemptTask(
  runtime: Runtime,
  operation: string,
  errorMessage: string,
  task: () => Promise<unknown>,
): Promise<boolean> {
  const earlierToast = runtime.store.getState().toast;
  try {
    await task();
  } catch (error) {
    runtime.logger.logError(operation, error);
    showMessage(runtime, 'error', errorMessage);
    return false;
  }
  if (earlierToast?.kind === 'error') dismissToast(runtime, earlierToast);
  return true;
}
