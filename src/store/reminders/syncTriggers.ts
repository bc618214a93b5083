import { shallow } from 'zustand/vanilla/shallow';
import type { Runtime } from '../runtime';
import { selectUnit } from '../selectors';
import type { AppState } from '../state';
import { selectLogAmount } from './notificationRequests';
import { selectIsPausedToday } from './selectors';
import { selectCanSync, syncReminders } from './sync';

/** Reminders fire on the minute, and a sync at that moment could cancel one before it is shown. */
const DUE_SYNC_DELAY_MS = 30_000;

/** Syncs whenever an input of the plan changes, which includes the load at launch. */
export function watchPlanInputs(runtime: Runtime): void {
  let previousInputs = selectPlanInputs(runtime.store.getState());
  runtime.store.subscribe((state, previous) => {
    const inputs = selectPlanInputs(state);
    const hasEntryInputChanged =
      state.historyRevision !== previous.historyRevision &&
      (runtime.reminderSync.hasAnsweredFiring || selectSkipsAfterEntry(state));
    if (!hasEntryInputChanged && shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    void syncReminders(runtime);
  });
}

/** Call at the start of each minute. Retries a failed sync, and renews an incomplete plan. */
export function scheduleDueSync(runtime: Runtime): void {
  if (Date.now() < runtime.reminderSync.dueAtMs) return;
  setTimeout(() => void syncReminders(runtime), DUE_SYNC_DELAY_MS);
}

function selectPlanInputs(state: AppState): unknown[] {
  const { quietEnabled, quietStart, quietEnd, skipAfterEntry } = state.settings;
  return [
    selectCanSync(state),
    state.reminders,
    state.today,
    quietEnabled,
    quietStart,
    quietEnd,
    skipAfterEntry,
    selectIsPausedToday(state),
    selectLogAmount(state),
    selectUnit(state),
  ];
}

function selectSkipsAfterEntry({ settings, reminders }: AppState): boolean {
  return (
    settings.skipAfterEntry && reminders.some(({ enabled, kind }) => enabled && kind === 'interval')
  );
}
