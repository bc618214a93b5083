import type { Reminder, ReminderValues } from '@/domain/model';
import { createReminder, MAX_REMINDER_COUNT } from '@/domain/reminders/schedule';
import type { StoredReminder } from '@/services/reminderRepository';
import { attemptTask } from '../attemptTask';
import type { Runtime } from '../runtime';
import { dismissToast, showMessage, showToast } from '../toasts';
import { runUndoableChange } from '../undo';
import { selectHasCancelFailed } from './selectors';
import { syncReminders } from './sync';

const SAVE_ERROR = 'Couldn’t save that reminder. Please try again.';
const CANCEL_ERROR = 'Couldn’t stop that reminder.';

/** Returns whether another reminder fits, and tells the user if it does not. */
export function checkReminderCapacity(runtime: Runtime): boolean {
  if (runtime.store.getState().reminders.length < MAX_REMINDER_COUNT) return true;
  const message = `You can have up to ${MAX_REMINDER_COUNT} reminders. Delete one to add another.`;
  showMessage(runtime, 'error', message);
  return false;
}

export function addReminder(runtime: Runtime, values: ReminderValues): Promise<boolean> {
  const { preferencesQueue, repository, store } = runtime;
  return preferencesQueue.enqueue(async () => {
    if (!checkReminderCapacity(runtime)) return false;
    return attemptTask(runtime, 'addReminder', SAVE_ERROR, async () => {
      const reminder = createReminder(values, new Date());
      await repository.reminders.insert(reminder);
      store.setState(({ reminders }) => ({ reminders: [...reminders, reminder] }));
    });
  });
}

export function updateReminder(
  runtime: Runtime,
  id: string,
  changes: ReminderValues | Pick<Reminder, 'enabled'>,
): Promise<boolean> {
  const { preferencesQueue, repository, store } = runtime;
  return attemptTask(runtime, 'updateReminder', SAVE_ERROR, () =>
    preferencesQueue.enqueue(async () => {
      await repository.reminders.update(id, changes);
      store.setState(({ reminders }) => ({
        reminders: reminders.map((reminder) =>
          reminder.id === id ? { ...reminder, ...changes } : reminder,
        ),
      }));
    }),
  );
}

export async function setReminderEnabled(
  runtime: Runtime,
  id: string,
  enabled: boolean,
): Promise<void> {
  if (!(await updateReminder(runtime, id, { enabled }))) return;
  await runtime.reminderSync.queue.waitUntilIdle();
  reportCancelFailure(runtime, id);
}

export async function deleteReminder(runtime: Runtime, id: string): Promise<boolean> {
  const { preferencesQueue, repository, store } = runtime;
  const label = store.getState().reminders.find((reminder) => reminder.id === id)?.label;
  if (label === undefined) return true;

  return runUndoableChange(runtime, {
    operation: 'deleteReminder',
    messages: {
      saving: `Deleting “${label}”`,
      saved: `Deleted “${label}”`,
      error: 'Couldn’t delete that reminder. Please try again.',
    },
    apply: () =>
      preferencesQueue.enqueue(async () => {
        const { reminders } = store.getState();
        const index = reminders.findIndex((reminder) => reminder.id === id);
        const deletedRow = await repository.reminders.delete(id);
        store.setState({ reminders: reminders.filter((reminder) => reminder.id !== id) });
        return deletedRow && (() => restoreReminder(runtime, deletedRow, index));
      }),
  });
}

function restoreReminder(runtime: Runtime, row: StoredReminder, index: number): Promise<void> {
  const { preferencesQueue, repository, store } = runtime;
  return preferencesQueue.enqueue(async () => {
    const { reminders } = store.getState();
    if (reminders.length >= MAX_REMINDER_COUNT) {
      throw new Error(`Reminder count is at its limit: count=${reminders.length}`);
    }
    await repository.reminders.restore(row, index);
    store.setState({ reminders: [...reminders.slice(0, index), row, ...reminders.slice(index)] });
  });
}

function reportCancelFailure(runtime: Runtime, id: string): void {
  if (!selectHasCancelFailed(runtime.store.getState(), id)) return;
  async function retry(): Promise<void> {
    dismissToast(runtime);
    await syncReminders(runtime);
    reportCancelFailure(runtime, id);
  }
  showToast(runtime, { kind: 'error', message: CANCEL_ERROR, retry });
  runtime.device.announceMessage(CANCEL_ERROR);
}
