import { applyEntryChange, type EntryChange } from '@/domain/entries';
import { showMessage } from './notices';
import type { Runtime } from './runtime';
import { hasDayChanged, refreshToday } from './today';

/**
 * Shows `change` immediately and then runs `write`. If the write fails, the change is reverted and
 * `errorMessage` is shown. Returns whether the change was stored.
 */
export async function commitEntryChange(
  runtime: Runtime,
  change: EntryChange,
  errorMessage: string,
  write: () => Promise<void>,
): Promise<boolean> {
  const { store } = runtime;
  store.setState((state) => ({ pendingEntryChanges: [...state.pendingEntryChanges, change] }));
  // Queued before the write, so that its confirmation reports the new day's total.
  if (hasDayChanged(runtime)) void refreshToday(runtime);
  try {
    await write();
  } catch {
    store.setState((state) => ({
      pendingEntryChanges: state.pendingEntryChanges.filter((pending) => pending !== change),
    }));
    showMessage(runtime, 'error', errorMessage);
    refreshAfterLastChange(runtime);
    return false;
  }
  applyStoredChange(runtime, change);
  return true;
}

/** Updates the state after the database has stored `change`. */
export function applyStoredChange(runtime: Runtime, change: EntryChange): void {
  runtime.store.setState((state) => ({
    storedTodayEntries: applyEntryChange(state.storedTodayEntries, change, state.today),
    pendingEntryChanges: state.pendingEntryChanges.filter((pending) => pending !== change),
    historyRevision: state.historyRevision + 1,
  }));
  refreshAfterLastChange(runtime);
}

/** A burst of taps causes one refresh, so reads do not delay the queued writes. */
function refreshAfterLastChange(runtime: Runtime): void {
  if (runtime.store.getState().pendingEntryChanges.length === 0) void refreshToday(runtime);
}
