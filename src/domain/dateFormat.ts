import { format } from 'date-fns/format';
import { formatMinuteOfDay, shiftDay, toLocalDate } from './days';
import type { ClockTime, DayKey, DeviceLocale } from './model';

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

/** "Thursday 21 January", with the year if it is not the current one. */
export function formatLongDay(dayKey: DayKey, today: DayKey): string {
  return formatDay(dayKey, isSameYear(dayKey, today) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "Today", "Yesterday" or "21 Jan", with the year if it is not the current one. */
export function formatShortDay(dayKey: DayKey, today: DayKey): string {
  if (dayKey === today) return 'Today';
  if (dayKey === shiftDay(today, -1)) return 'Yesterday';
  return formatDay(dayKey, isSameYear(dayKey, today) ? 'd MMM' : 'd MMM yyyy');
}

export function isSameYear(first: DayKey, second: DayKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
