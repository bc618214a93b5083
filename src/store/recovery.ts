import { attemptTask } from './attemptTask';
import { loadStoredData } from './loading';
import { showOpenFailure } from './readFailures';
import type { Runtime } from './runtime';

const RECOVERY_ERROR = 'That didn’t work. Free up some storage, then try again.';

/** Shows the recovery screen, whichever read, write or backup finds the damage. */
export function watchForDamage(runtime: Runtime): void {
  runtime.repository.onDamage((error) => showOpenFailure(runtime, error));
}

/** Restores `restorableBackup`, or without one starts again. */
export async function recoverFromDamage(runtime: Runtime): Promise<void> {
  const { repository, store, undoStack } = runtime;
  if (store.getState().isRecovering) return;

  // The rows that Undo would revert may not survive.
  undoStack.length = 0;
  store.setState({ isRecovering: true, toast: null });
  if (await attemptTask(runtime, 'recoverFromDamage', RECOVERY_ERROR, repository.recover)) {
    await loadStoredData(runtime);
  }
  store.setState({ isRecovering: false });
}
