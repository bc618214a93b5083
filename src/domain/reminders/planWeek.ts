import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { toDateAtMinute } from '../days';

// A plan counts clock minutes from today's midnight, which is far cheaper than a `Date` per firing.

export const MINUTES_IN_WEEK = 7 * minutesInDay;
/** Every zone changes its offset on a quarter of an hour. */
const CLOCK_CHANGE_STEP_MS = 15 * millisecondsInMinute;

/** The start is inclusive and the end exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** From now to the same clock time seven days on. */
export interface PlanWeek {
  /** Today's weekday. */
  weekday: number;
  /** The first minute that has not begun. */
  firstMinute: number;
  /** The minutes that do not exist because the clocks go forward. */
  clockGap: MinuteRange | null;
}

export function createPlanWeek(now: Date): PlanWeek {
  let firstMinute = toPlanMinute(now, now) + 1;
  // After the clocks go back, the rest of the repeated hour has passed once already.
  while (toDateAtMinute(now, firstMinute) <= now) firstMinute++;
  return { weekday: now.getDay(), firstMinute, clockGap: findClockGap(now) };
}

/** The clock minute of `date`, counted from the midnight before `now`. */
export function toPlanMinute(date: Date, now: Date): number {
  return (
    toLocalEpochMinute(date) - Math.floor(toLocalEpochMinute(now) / minutesInDay) * minutesInDay
  );
}

/** The minute at which `minute` fires: one inside the clock gap moves forward by its length. */
export function resolveMinute(minute: number, { clockGap }: PlanWeek): number {
  const isInGap = clockGap !== null && minute >= clockGap.start && minute < clockGap.end;
  return isInGap ? minute + clockGap.end - clockGap.start : minute;
}

/** The next firing of a trigger that is set to `minute` and repeats every `periodMinutes`. */
export function findNextRepeat(minute: number, periodMinutes: number, week: PlanWeek): number {
  const earliest = minute - Math.floor(minute / periodMinutes) * periodMinutes;
  const hasPassed = resolveMinute(earliest, week) < week.firstMinute;
  return resolveMinute(hasPassed ? earliest + periodMinutes : earliest, week);
}

function toLocalEpochMinute(date: Date): number {
  return Math.floor(date.getTime() / millisecondsInMinute) - date.getTimezoneOffset();
}

function findClockGap(now: Date): MinuteRange | null {
  const getOffset = (instantMs: number): number => new Date(instantMs).getTimezoneOffset();
  // Starts yesterday, because a time in a gap that has just passed may be yet to fire.
  let instantMs = now.getTime() - (now.getTime() % CLOCK_CHANGE_STEP_MS) - millisecondsInDay;
  const offsetBefore = getOffset(instantMs);
  const gapLength = offsetBefore - getOffset(instantMs + 9 * millisecondsInDay);
  if (gapLength <= 0) return null;

  while (getOffset(instantMs) === offsetBefore) instantMs += CLOCK_CHANGE_STEP_MS;
  const end = toPlanMinute(new Date(instantMs), now);
  return { start: end - gapLength, end };
}
