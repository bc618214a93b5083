import { subMinutes } from 'date-fns/subMinutes';
import { toDateAtMinute } from '../days';
import type { Encoding } from './encoding';
import { getNextTriggerDate } from './notifications';

/** Where a plan that did not fit stops being complete. */
export interface Cutoff {
  /** Nothing is missing up to and including this time. */
  completeUntil: Date;
  /** The notification that asks the user to open the app. */
  finalNotificationId: string | undefined;
}

/** Finds the last reminder before the first missing notification. */
export function findCutoff(
  { notifications, firstMissingMinute }: Encoding,
  now: Date,
): Cutoff | null {
  if (firstMissingMinute === null) return null;
  const firstMissingAt = toDateAtMinute(now, firstMissingMinute);
  const reminders = notifications.filter(({ kind }) => kind === 'reminder');

  let cutoff: Cutoff | undefined;
  for (const { id, trigger } of reminders) {
    let fireAt = getNextTriggerDate(trigger, now);
    while (fireAt < firstMissingAt) {
      if (!cutoff || fireAt >= cutoff.completeUntil) {
        cutoff = { completeUntil: fireAt, finalNotificationId: id };
      }
      fireAt = getNextTriggerDate(trigger, fireAt);
    }
  }
  // No reminder comes first if those of one minute, with their alerts, exceed the capacity.
  return (
    cutoff ?? {
      completeUntil: subMinutes(firstMissingAt, 1),
      finalNotificationId: reminders.at(-1)?.id,
    }
  );
}
