import { applyEntryChange, type EntryChange } from '@/domain/entries';
import type { Runtime } from './runtime';
import { hasDayChanged, refreshToday } from './today';

/** Shows `change` immediately and then runs `write`. If that rejects, the change is removed again. */
export async function commitEntryChange<Result>(
  runtime: Runtime,
  change: EntryChange,
  write: () => Promise<Result>,
): Promise<Result> {
  const { store } = runtime;
  store.setState((state) => ({ pendingEntryChanges: [...state.pendingEntryChanges, change] }));
  // Queued before the write, so that its confirmation reports the new day's total.
  if (hasDayChanged(runtime)) void refreshToday(runtime);
  try {
    const result = await write();
    applyStoredChange(runtime, change);
    return result;
  } catch (error) {
    store.setState((state) => ({
      pendingEntryChanges: state.pendingEntryChanges.filter((pending) => pending !== change),
    }));
    throw error;
  }
}

/** Updates the state after the database has stored `change`. */
export function applyStoredChange(runtime: Runtime, change: EntryChange): void {
  runtime.store.setState((state) => ({
    storedTodayEntries: applyEntryChange(state.storedTodayEntries, change, state.today),
    pendingEntryChanges: state.pendingEntryChanges.filter((pending) => pending !== change),
    historyRevision: state.historyRevision + 1,
  }));

  // An update may have moved its entry from an earlier day.
  const affectsOnlyToday =
    change.kind !== 'update' && change.entry.dayKey === runtime.store.getState().today;
  if (!affectsOnlyToday) void refreshToday(runtime);
}
