import { createId } from '@/domain/ids';
import type { Reminder, ReminderValues } from '@/domain/model';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/schedule';
import { attemptTask } from '../attemptTask';
import type { Runtime } from '../runtime';
import { showMessage } from '../toasts';

const SAVE_ERROR = 'Couldn’t save that reminder. Please try again.';

/** Returns whether another reminder fits, and tells the user if it does not. */
export function checkReminderCapacity(runtime: Runtime): boolean {
  if (runtime.store.getState().reminders.length < MAX_REMINDER_COUNT) return true;
  const message = `You can have up to ${MAX_REMINDER_COUNT} reminders. Delete one to add another.`;
  showMessage(runtime, 'error', message);
  return false;
}

export async function addReminder(runtime: Runtime, values: ReminderValues): Promise<boolean> {
  if (!checkReminderCapacity(runtime)) return false;
  return attemptTask(runtime, 'addReminder', SAVE_ERROR, async () => {
    const reminder: Reminder = { ...values, id: createId(new Date()), enabled: true };
    await runtime.repository.reminders.insert(reminder);
    runtime.store.setState(({ reminders }) => ({ reminders: [...reminders, reminder] }));
  });
}

export function updateReminder(
  runtime: Runtime,
  id: string,
  changes: ReminderValues | Pick<Reminder, 'enabled'>,
): Promise<boolean> {
  return attemptTask(runtime, 'updateReminder', SAVE_ERROR, async () => {
    await runtime.repository.reminders.update(id, changes);
    runtime.store.setState(({ reminders }) => ({
      reminders: reminders.map((reminder) =>
        reminder.id === id ? { ...reminder, ...changes } : reminder,
      ),
    }));
  });
}

export function deleteReminder(runtime: Runtime, id: string): Promise<boolean> {
  return attemptTask(
    runtime,
    'deleteReminder',
    'Couldn’t delete that reminder. Please try again.',
    async () => {
      await runtime.repository.reminders.delete(id);
      runtime.store.setState(({ reminders }) => ({
        reminders: reminders.filter((reminder) => reminder.id !== id),
      }));
    },
  );
}
