import { add } from 'date-fns/add';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type DateLocale, formatDate, formatDay, isSameYear } from './dateFormat';
import { shiftDay, toDayKey, toLocalDate } from './days';
import type { DayKey, DayRange, Weekday } from './model';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';
export type PeriodKind = CalendarUnit | 'all';

export function getMonthStart(dayKey: DayKey): DayKey {
  return `${dayKey.slice(0, 7)}-01`;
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
      return {
        firstDay: getMonthStart(dayKey),
        lastDay: toDayKey(lastDayOfMonth(toLocalDate(dayKey))),
      };
    case 'year':
      return { firstDay: `${dayKey.slice(0, 4)}-01-01`, lastDay: `${dayKey.slice(0, 4)}-12-31` };
  }
}

/** A day that the target month lacks becomes its last day. */
export function shiftByUnit(dayKey: DayKey, unit: CalendarUnit, count: number): DayKey {
  return toDayKey(add(toLocalDate(dayKey), { [`${unit}s`]: count }));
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

/** The first day of each month that `range` touches. */
export function listMonthStarts({ firstDay, lastDay }: DayRange): DayKey[] {
  return eachMonthOfInterval({ start: toLocalDate(firstDay), end: toLocalDate(lastDay) }).map(
    toDayKey,
  );
}

export function formatPeriodTitle(
  kind: PeriodKind,
  range: DayRange,
  today: DayKey,
  locale: DateLocale,
): string {
  switch (kind) {
    case 'day':
      return formatDate(range.firstDay, 'long', today, locale);
    case 'week':
      return formatWeekTitle(range, today);
    case 'month':
      return formatDay(range.firstDay, 'MMMM yyyy');
    case 'year':
      return formatDay(range.firstDay, 'yyyy');
    case 'all':
      return `Since ${formatDay(range.firstDay, 'MMMM yyyy')}`;
  }
}

/** "11 – 17 January" or "28 Dec – 3 Jan", with the year if the week ends in another one. */
function formatWeekTitle({ firstDay, lastDay }: DayRange, today: DayKey): string {
  const year = isSameYear(lastDay, today) ? '' : ' yyyy';
  return getMonthStart(firstDay) === getMonthStart(lastDay)
    ? `${formatDay(firstDay, 'd')} – ${formatDay(lastDay, `d MMMM${year}`)}`
    : `${formatDay(firstDay, 'd MMM')} – ${formatDay(lastDay, `d MMM${year}`)}`;
}
