import { shiftDay } from './days';
import type { DayKey, Weekday } from './model';
import {
  type CalendarUnit,
  clampDay,
  containsDay,
  getDayOfMonth,
  getMonthRange,
  getPeriodRange,
  isSameYear,
  shiftByUnit,
} from './periods';

export interface DayCursor {
  dayKey: DayKey;
  /** Outlives a month that lacks it, so that paging from the 31st and back returns to the 31st. */
  preferredDayOfMonth: number;
}

export interface PagingBounds {
  today: DayKey;
  weekStart: Weekday;
  earliestDay: DayKey;
  /** The result of `listBoundaryDays`: where paging resumes after days that it skips. */
  boundaryDays: readonly DayKey[];
}

export function createCursor(dayKey: DayKey): DayCursor {
  return { dayKey, preferredDayOfMonth: getDayOfMonth(dayKey) };
}

/** A day after today can be selected only if travel or a wrong clock has left entries on it. */
export function isSelectableDay(dayKey: DayKey, bounds: PagingBounds): boolean {
  return dayKey > bounds.today
    ? bounds.boundaryDays.includes(dayKey)
    : dayKey >= bounds.earliestDay;
}

/** The cursor in the previous or next period. `null` if there is no such period. */
export function shiftCursor(
  cursor: DayCursor,
  unit: CalendarUnit,
  direction: -1 | 1,
  bounds: PagingBounds,
): DayCursor | null {
  const { today, weekStart, earliestDay, boundaryDays } = bounds;
  const adjacent = getAdjacentCursor(cursor, unit, direction);
  const dayKey = clampDay(adjacent.dayKey, { firstDay: earliestDay, lastDay: today });
  const isWithinBounds = containsDay(getPeriodRange(unit, adjacent.dayKey, weekStart), dayKey);
  if (isWithinBounds && !isInSkippedYear(dayKey, boundaryDays)) return { ...adjacent, dayKey };

  // Across an empty year or after today, the next period is that of the nearest logged day.
  const { firstDay, lastDay } = getPeriodRange(unit, cursor.dayKey, weekStart);
  const nearestDay =
    direction === -1
      ? boundaryDays.findLast((boundaryDay) => boundaryDay < firstDay)
      : boundaryDays.find((boundaryDay) => boundaryDay > lastDay);
  return nearestDay === undefined ? null : createCursor(nearestDay);
}

function getAdjacentCursor(
  { dayKey, preferredDayOfMonth }: DayCursor,
  unit: CalendarUnit,
  direction: -1 | 1,
): DayCursor {
  const shiftedDay = shiftByUnit(dayKey, unit, direction);
  if (unit === 'day' || unit === 'week') return createCursor(shiftedDay);

  const month = getMonthRange(shiftedDay);
  const preferredDay = shiftDay(month.firstDay, preferredDayOfMonth - 1);
  return { dayKey: clampDay(preferredDay, month), preferredDayOfMonth };
}

/** The years without entries after the first entry are skipped. */
function isInSkippedYear(dayKey: DayKey, boundaryDays: readonly DayKey[]): boolean {
  return (
    boundaryDays.some((boundaryDay) => boundaryDay < dayKey) &&
    !boundaryDays.some((boundaryDay) => isSameYear(boundaryDay, dayKey))
  );
}
