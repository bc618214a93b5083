import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { callScheduler } from './callScheduler';

/** Never rejects. */
export function dismissDeliveredReminders({ logger, scheduler }: Runtime): Promise<void> {
  return callScheduler(() => scheduler.dismissDelivered()).catch((error) =>
    logger.logError('dismissDeliveredReminders', error),
  );
}

/**
 * Dismisses delivered reminders when the stored ones load, when the last one is deleted, and when
 * a new entry is stored. Without reminders, a launch and a quick add make no native call for this.
 */
export function watchDismissalTriggers(runtime: Runtime): void {
  runtime.store.subscribe((state, previous) => {
    const hasReminders = state.reminders.length > 0;
    const hadReminders = previous.reminders.length > 0;
    if (hasReminders !== hadReminders || (hasReminders && hasStoredNewEntry(state, previous))) {
      void dismissDeliveredReminders(runtime);
    }
  });
}

function hasStoredNewEntry(state: AppState, previous: AppState): boolean {
  return (
    state.historyRevision !== previous.historyRevision &&
    previous.pendingEntryChanges.some(
      (change) => change.kind === 'insert' && !state.pendingEntryChanges.includes(change),
    )
  );
}
