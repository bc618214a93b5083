import { addMinutes } from 'date-fns/addMinutes';
import { getNextMinute, toTimestamp } from '../days';
import { createId } from '../ids';
import type { Reminder, Snooze } from '../model';
import { hasFiringWithinMinute, type PlannedNotification } from './notifications';
import { deferPastQuietHours, type QuietHours } from './quietHours';

export function createSnooze(reminder: Reminder, quietHours: QuietHours | null, now: Date): Snooze {
  const dueAt = addMinutes(now, reminder.snoozeMin);
  return {
    id: createId(now),
    reminderId: reminder.id,
    dueAt: toTimestamp(dueAt),
    fireAt: toTimestamp(deferPastQuietHours(dueAt, quietHours)),
  };
}

/** The snoozes that have not fired, each with its time under the current quiet hours. */
export function listUpcomingSnoozes(
  snoozes: readonly Snooze[],
  quietHours: QuietHours | null,
  now: Date,
): Snooze[] {
  return snoozes
    .filter((snooze) => new Date(snooze.fireAt) > now)
    .map((snooze) => {
      const dueAt = new Date(snooze.dueAt);
      // An overdue snooze was deferred by quiet hours, and fires as soon as they allow.
      const fireAt = deferPastQuietHours(dueAt > now ? dueAt : getNextMinute(now), quietHours);
      return { ...snooze, fireAt: toTimestamp(fireAt) };
    });
}

/** Omits a snooze whose reminder fires within a minute of it, by `scheduled` or another snooze. */
export function encodeSnoozes(
  snoozes: readonly Snooze[],
  reminders: readonly Reminder[],
  scheduled: readonly PlannedNotification[],
): PlannedNotification[] {
  const notifications: PlannedNotification[] = [];
  for (const { id, reminderId, fireAt } of snoozes) {
    const reminder = reminders.find((candidate) => candidate.id === reminderId);
    const fireAtMs = Date.parse(fireAt);
    const isRedundant = [...scheduled, ...notifications].some(
      (other) => other.reminder === reminder && hasFiringWithinMinute(other.trigger, fireAtMs),
    );
    if (reminder && !isRedundant) {
      notifications.push({ id, reminder, kind: 'snooze', trigger: { type: 'date', fireAtMs } });
    }
  }
  return notifications;
}
