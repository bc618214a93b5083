import { addDays } from 'date-fns/addDays';
import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { toDateAtMinute, toMinuteOfDay, wrapMinuteOfDay } from '../days';
import type { FixedSchedule, NotificationKind, Reminder, Weekday, WeeklyTime } from '../model';
import { hasWeekday, listWeekdays, shiftWeekday } from '../weekdays';
import { isQuietMinute, isQuietTime, type QuietHours } from './quietHours';
import { ADVANCE_MINUTES, listFiringMinutes } from './schedule';

const PLAN_DAY_COUNT = 7;

export interface Occurrence {
  /** The same for the same firing in every plan. */
  id: string;
  reminder: Reminder;
  kind: NotificationKind;
  /** The next firing. */
  fireAt: Date;
  /** `null` if it fires once. */
  weekly: WeeklyTime | null;
  /** For an advance alert, the id of the occurrence that it announces. */
  mainId?: string;
}

export function listFixedOccurrences(
  reminder: Reminder & FixedSchedule,
  quietHours: QuietHours | null,
  now: Date,
): Occurrence[] {
  /** Returns `null` inside quiet hours. */
  function createWeeklyOccurrence(
    kind: NotificationKind,
    day: Weekday,
    minuteOffset: number,
  ): Occurrence | null {
    const weekday = shiftWeekday(day, Math.floor(minuteOffset / minutesInDay));
    const minuteOfDay = wrapMinuteOfDay(minuteOffset);
    const weekly = { weekday, hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
    const fireAt = findNextWeeklyFiring(weekly, now);
    // A clock change can move the next firing away from the weekly time, so both are checked.
    if (isQuietMinute(minuteOfDay, quietHours) || isQuietTime(fireAt, quietHours)) return null;

    return {
      id: `${reminder.id}.${kind}.${weekday}.${minuteOfDay}`,
      reminder,
      kind,
      fireAt,
      weekly,
    };
  }

  const minute = toMinuteOfDay(reminder.timeOfDay);
  return listWeekdays(0).flatMap((day) => {
    const main = hasWeekday(reminder.weekdays, day)
      ? createWeeklyOccurrence('reminder', day, minute)
      : null;
    if (!main) return [];
    const advance = reminder.advance
      ? createWeeklyOccurrence('advance', day, minute - ADVANCE_MINUTES)
      : null;
    return advance ? [main, { ...advance, mainId: main.id }] : [main];
  });
}

export function findNextWeeklyFiring({ weekday, hour, minute }: WeeklyTime, now: Date): Date {
  const minuteOfDay = hour * 60 + minute;
  const daysAhead = shiftWeekday(weekday, -now.getDay());
  const thisWeek = toDateAtMinute(now, daysAhead * minutesInDay + minuteOfDay);
  return thisWeek > now
    ? thisWeek
    : toDateAtMinute(now, (daysAhead + 7) * minutesInDay + minuteOfDay);
}

interface IntervalOptions {
  quietHours: QuietHours | null;
  now: Date;
  /** Firings before this time are skipped. */
  resumeAt: Date;
  /** No further day is expanded once more than this many firings are found. */
  limit: number;
}

/** Lists the reminder's firings before their advance alerts. */
export function listIntervalOccurrences(
  reminder: Reminder,
  options: IntervalOptions,
): Occurrence[] {
  const { quietHours, now } = options;
  const createSingleOccurrence = (
    kind: NotificationKind,
    fireAt: Date,
    mainId?: string,
  ): Occurrence => ({
    id: `${reminder.id}.${kind}.${fireAt.getTime()}`,
    reminder,
    kind,
    fireAt,
    weekly: null,
    mainId,
  });

  const firings = listIntervalFirings(reminder, options).map((fireAt) =>
    createSingleOccurrence('reminder', fireAt),
  );
  if (!reminder.advance) return firings;

  const advances = firings
    .map(({ id, fireAt }) =>
      createSingleOccurrence('advance', subMinutes(fireAt, ADVANCE_MINUTES), id),
    )
    .filter(({ fireAt }) => fireAt.getTime() > now.getTime() && !isQuietTime(fireAt, quietHours));
  return [...firings, ...advances];
}

function listIntervalFirings(
  reminder: Reminder,
  { quietHours, now, resumeAt, limit }: IntervalOptions,
): Date[] {
  const firstMs = Math.max(now.getTime() + 1, resumeAt.getTime());
  const lastMs = addDays(now, PLAN_DAY_COUNT).getTime();
  const firingMinutes = listFiringMinutes(reminder);
  // Keyed by instant: a time that a clock change skips can land on the following step.
  const firings = new Map<number, Date>();

  // Yesterday's window may still be running.
  for (let dayOffset = -1; dayOffset <= PLAN_DAY_COUNT && firings.size <= limit; dayOffset++) {
    if (!hasWeekday(reminder.weekdays, shiftWeekday(now.getDay(), dayOffset))) continue;
    for (const minute of firingMinutes) {
      const fireAt = toDateAtMinute(now, dayOffset * minutesInDay + minute);
      const fireAtMs = fireAt.getTime();
      if (fireAtMs >= firstMs && fireAtMs <= lastMs && !isQuietTime(fireAt, quietHours)) {
        firings.set(fireAtMs, fireAt);
      }
    }
  }
  return [...firings.values()];
}
