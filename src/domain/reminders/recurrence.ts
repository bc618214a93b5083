import { minutesInDay } from 'date-fns/constants';
import { hasWeekday, removeWeekday, shiftWeekday } from '../weekdays';
import { findNextRepeat, MINUTES_IN_WEEK, type PlanWeek, resolveMinute } from './planWeek';

/** One clock time on some weekdays. */
export interface Recurrence {
  /** Counts from the midnight of each weekday, and may lie in the previous or next day. */
  minute: number;
  /** A bitmask, as in `Reminder`. It may be empty. */
  weekdays: number;
}

/** The occurrence within 24 hours from `startMinute`, or `null` if that weekday has none. */
export function findOccurrence(
  recurrence: Recurrence,
  startMinute: number,
  week: Pick<PlanWeek, 'weekday'>,
): number | null {
  const dayOffset = Math.ceil((startMinute - recurrence.minute) / minutesInDay);
  const isSelected = hasWeekday(recurrence.weekdays, shiftWeekday(week.weekday, dayOffset));
  return isSelected ? dayOffset * minutesInDay + recurrence.minute : null;
}

/** The minute at which `recurrence` next fires, or `Infinity` if it has no weekdays. */
export function findNextOccurrence(recurrence: Recurrence, week: PlanWeek): number {
  for (let midnight = 0; midnight <= MINUTES_IN_WEEK; midnight += minutesInDay) {
    const minute = findOccurrence(recurrence, midnight, week);
    if (minute === null) continue;
    const firingMinute = resolveMinute(minute, week);
    if (firingMinute >= week.firstMinute) return firingMinute;
  }
  return Infinity;
}

/**
 * Removes the weekday of the occurrence within 24 hours from `startMinute`, if that occurrence
 * belongs to `week` and `shouldRemove` accepts its minute.
 */
export function removeOccurrence(
  recurrence: Recurrence,
  startMinute: number,
  week: PlanWeek,
  shouldRemove: (minute: number) => boolean,
): Recurrence {
  const minute = findOccurrence(recurrence, startMinute, week);
  if (minute === null || !shouldRemove(minute) || !isInWeek(minute, week)) return recurrence;

  const weekday = shiftWeekday(week.weekday, (minute - recurrence.minute) / minutesInDay);
  return { minute: recurrence.minute, weekdays: removeWeekday(recurrence.weekdays, weekday) };
}

function isInWeek(minute: number, week: PlanWeek): boolean {
  return findNextRepeat(minute, MINUTES_IN_WEEK, week) === resolveMinute(minute, week);
}
