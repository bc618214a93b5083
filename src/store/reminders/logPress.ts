import { toTimestamp } from '@/domain/days';
import { createEntry } from '@/domain/entries';
import type { AnsweredFiring, Reminder } from '@/domain/model';
import { findAnnouncedFiring } from '@/domain/reminders/firings';
import { isAdvanceAlertId } from '@/domain/reminders/notifications';
import { toTimestampInZone } from '@/domain/timeZones';
import type { NotificationAction } from '@/services/reminderScheduler';
import { confirmStoredEntry } from '../entries';
import type { Runtime } from '../runtime';
import { syncReminders } from './sync';

type LogAction = Extract<NotificationAction, { kind: 'log' }>;

/** Stores the entry, cancels the reminder's snoozes and refreshes the plan. */
export async function handleLogPress(
  runtime: Runtime,
  action: LogAction,
  pressedAt: Date,
): Promise<void> {
  const { device, repository, store } = runtime;
  // A press can arrive in the background, where the app cannot restart to pick up a new zone.
  const timeZone = device.getChangedTimeZone();
  const loggedAt = timeZone ? toTimestampInZone(pressedAt, timeZone) : toTimestamp(pressedAt);
  const entry = createEntry({ amountMl: action.amountMl, loggedAt }, pressedAt);

  const isNewPress = await repository.reminders.recordPress(action.pressId, {
    kind: 'log',
    entry,
    reminderId: action.reminderId,
    answeredFiring: createAnsweredFiring(action, store.getState().reminders, entry.id),
  });
  if (isNewPress) await confirmStoredEntry(runtime, entry);
  await syncReminders(runtime);
}

/** Returns `null` unless the pressed notification is an advance alert. */
function createAnsweredFiring(
  { notificationId, reminderId, deliveredAtMs }: LogAction,
  reminders: readonly Reminder[],
  entryId: string,
): AnsweredFiring | null {
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder || !isAdvanceAlertId(notificationId, reminder)) return null;
  const fireAt = findAnnouncedFiring(reminder, new Date(deliveredAtMs));
  return fireAt && { entryId, reminderId: reminder.id, fireAt: toTimestamp(fireAt) };
}
