import { add } from 'date-fns/add';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { shiftDay, toDayKey, toLocalDate } from './days';
import type { DayKey, DayRange, Weekday } from './model';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';
export type PeriodKind = CalendarUnit | 'all';

export function getYear(dayKey: DayKey): string {
  return dayKey.slice(0, 4);
}

export function isSameYear(first: DayKey, second: DayKey): boolean {
  return getYear(first) === getYear(second);
}

export function getDayOfMonth(dayKey: DayKey): number {
  return Number(dayKey.slice(8));
}

export function getMonthStart(dayKey: DayKey): DayKey {
  return `${dayKey.slice(0, 7)}-01`;
}

export function getMonthRange(dayKey: DayKey): DayRange {
  return {
    firstDay: getMonthStart(dayKey),
    lastDay: toDayKey(lastDayOfMonth(toLocalDate(dayKey))),
  };
}

/** The day, week, month or year that contains `dayKey`. */
export function getPeriodRange(unit: CalendarUnit, dayKey: DayKey, weekStart: Weekday): DayRange {
  switch (unit) {
    case 'day':
      return { firstDay: dayKey, lastDay: dayKey };
    case 'week': {
      const firstDay = toDayKey(startOfWeek(toLocalDate(dayKey), { weekStartsOn: weekStart }));
      return { firstDay, lastDay: shiftDay(firstDay, 6) };
    }
    case 'month':
      return getMonthRange(dayKey);
    case 'year':
      return { firstDay: `${getYear(dayKey)}-01-01`, lastDay: `${getYear(dayKey)}-12-31` };
  }
}

/** A day that the target month lacks becomes its last day. */
export function shiftByUnit(dayKey: DayKey, unit: CalendarUnit, count: number): DayKey {
  return toDayKey(add(toLocalDate(dayKey), { [`${unit}s`]: count }));
}

export function containsDay({ firstDay, lastDay }: DayRange, dayKey: DayKey): boolean {
  return dayKey >= firstDay && dayKey <= lastDay;
}

export function clampDay(dayKey: DayKey, { firstDay, lastDay }: DayRange): DayKey {
  if (dayKey < firstDay) return firstDay;
  return dayKey > lastDay ? lastDay : dayKey;
}

export function listDays({ firstDay, lastDay }: DayRange): DayKey[] {
  return eachDayOfInterval({ start: toLocalDate(firstDay), end: toLocalDate(lastDay) }).map(
    toDayKey,
  );
}

/** The first days of the twelve months of `year`. */
export function listMonthStarts(year: string): DayKey[] {
  return Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}-01`,
  );
}
