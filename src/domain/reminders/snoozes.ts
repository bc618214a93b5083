import { addMinutes } from 'date-fns/addMinutes';
import { getNextMinute, toTimestamp } from '../days';
import { createId } from '../ids';
import type { Reminder, Snooze } from '../model';
import type { Occurrence } from './occurrences';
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

/** The snoozes of `reminder` that have not fired, under the current quiet hours. */
export function listSnoozeOccurrences(
  reminder: Reminder,
  snoozes: readonly Snooze[],
  quietHours: QuietHours | null,
  now: Date,
): Occurrence[] {
  return snoozes
    .filter((snooze) => snooze.reminderId === reminder.id && new Date(snooze.fireAt) > now)
    .map((snooze) => {
      const dueAt = new Date(snooze.dueAt);
      // An overdue snooze was deferred by quiet hours, and fires as soon as they allow.
      const fireAt = deferPastQuietHours(dueAt > now ? dueAt : getNextMinute(now), quietHours);
      return { id: snooze.id, reminder, kind: 'snooze', fireAt, weekly: null };
    });
}
