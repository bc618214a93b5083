import { format } from 'date-fns/format';
import { formatMinuteOfDay, shiftDay, toLocalDate } from './days';
import type { ClockTime, DayKey, DeviceLocale } from './model';

export type DateLocale = Pick<DeviceLocale, 'isMonthFirst'>;

/** "14:05" or "2:05 PM". */
export function formatClockTime(
  clockTime: ClockTime,
  locale: Pick<DeviceLocale, 'uses24HourClock'>,
): string {
  if (locale.uses24HourClock) return clockTime;
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}${clockTime.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "14:00" or "2 PM". */
export function formatHour(hour: number, locale: Pick<DeviceLocale, 'uses24HourClock'>): string {
  return formatClockTime(formatMinuteOfDay(hour * 60), locale).replace(':00 ', ' ');
}

/** `pattern` is a date-fns format string. */
export function formatDay(dayKey: DayKey, pattern: string): string {
  return format(toLocalDate(dayKey), pattern);
}

const DATE_PATTERNS = {
  long: { dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d' },
  medium: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
};

/** "Thursday 21 January" or "Thursday, January 21", with the year if it is not the current one. */
export function formatDate(
  dayKey: DayKey,
  style: keyof typeof DATE_PATTERNS,
  today: DayKey,
  { isMonthFirst }: DateLocale,
): string {
  const { dayFirst, monthFirst } = DATE_PATTERNS[style];
  if (isSameYear(dayKey, today)) return formatDay(dayKey, isMonthFirst ? monthFirst : dayFirst);
  return formatDay(dayKey, isMonthFirst ? `${monthFirst}, yyyy` : `${dayFirst} yyyy`);
}

/** "Today", "Yesterday" or "21 Jan". */
export function formatShortDay(dayKey: DayKey, today: DayKey, locale: DateLocale): string {
  if (dayKey === today) return 'Today';
  return dayKey === shiftDay(today, -1) ? 'Yesterday' : formatDate(dayKey, 'short', today, locale);
}

/** "today", "yesterday" or "Tue 19 Jan", for use inside a sentence. */
export function describeDay(dayKey: DayKey, today: DayKey, locale: DateLocale): string {
  if (dayKey === today) return 'today';
  return dayKey === shiftDay(today, -1) ? 'yesterday' : formatDate(dayKey, 'medium', today, locale);
}

export function isSameYear(first: DayKey, second: DayKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
