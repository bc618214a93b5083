import { minutesInDay } from 'date-fns/constants';
import { convertFromMl, ENTRY_LIMITS, toResolutionSteps } from './amounts';
import { getMinuteOfDay } from './days';
import type { Unit } from './model';
import type { DayProgress } from './progress';
import type { QuietHours } from './reminders/quietHours';

/** The hours that the pace leaves out while quiet hours are off: 22:00 to 07:00. */
const DEFAULT_NIGHT: QuietHours = { startMinute: 22 * 60, endMinute: 7 * 60 };

/** How much of today's time outside quiet hours has passed, from 0 to 1. */
export function getElapsedDayFraction(now: Date, quietHours: QuietHours | null): number {
  const night = quietHours ?? DEFAULT_NIGHT;
  const elapsedMinutes = countActiveMinutes(getMinuteOfDay(now), night);
  return elapsedMinutes / countActiveMinutes(minutesInDay, night);
}

/** The minutes from midnight to `minuteOfDay` that are outside quiet hours. */
function countActiveMinutes(minuteOfDay: number, { startMinute, endMinute }: QuietHours): number {
  return startMinute < endMinute
    ? Math.min(minuteOfDay, startMinute) + Math.max(minuteOfDay - endMinute, 0)
    : Math.max(Math.min(minuteOfDay, startMinute) - endMinute, 0);
}

/** How far the total is behind an even pace, in `unit`. `null` if that is at most `usualMl`. */
export function getCatchUpQuantity(
  { totalQuantity, goalQuantity, remainingQuantity }: DayProgress,
  elapsedFraction: number,
  usualMl: number,
  unit: Unit,
): number | null {
  const shortfall = goalQuantity * elapsedFraction - totalQuantity;
  if (toResolutionSteps(shortfall - convertFromMl(usualMl, unit), unit) <= 0) return null;
  if (elapsedFraction === 1) return remainingQuantity;

  // Rounded, so that the number does not change every minute.
  const step = ENTRY_LIMITS.steps[unit];
  return Math.min(Math.round(shortfall / step) * step, remainingQuantity);
}

/** How many entries of `usualMl` reach the goal. `null` if less than half of one remains. */
export function countEntriesToGoal(
  progress: DayProgress,
  usualMl: number,
  unit: Unit,
): number | null {
  const ratio =
    toResolutionSteps(progress.remainingQuantity, unit) /
    toResolutionSteps(convertFromMl(usualMl, unit), unit);
  return ratio < 0.5 ? null : Math.ceil(ratio);
}
