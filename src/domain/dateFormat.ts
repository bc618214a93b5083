import { formatMinuteOfDay, getWeekday, shiftDay } from './days';
import type { ClockTime, DayKey, DayRange, DeviceLocale } from './model';
import { getDayOfMonth, getMonthStart, getYear, isSameYear, type PeriodKind } from './periods';
import { WEEKDAY_NAMES } from './weekdays';

export type DateLocale = Pick<DeviceLocale, 'isMonthFirst'>;
/** "Thursday 21 January", "Thu 21 Jan" and "21 Jan". */
type DateStyle = 'long' | 'medium' | 'short';

// A calendar names 31 dates in one render, and date-fns `format` is slow on Hermes.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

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

export function getMonthName(dayKey: DayKey): string {
  return MONTH_NAMES[Number(dayKey.slice(5, 7)) - 1] ?? '';
}

/** "Jan" or "Thu". */
export function abbreviateName(name: string): string {
  return name.slice(0, 3);
}

/** "January 2027". */
export function formatMonth(dayKey: DayKey): string {
  return `${getMonthName(dayKey)} ${getYear(dayKey)}`;
}

export function formatDateWithoutYear(
  dayKey: DayKey,
  style: DateStyle,
  { isMonthFirst }: DateLocale,
): string {
  const formatName = (name: string): string => (style === 'long' ? name : abbreviateName(name));
  const month = formatName(getMonthName(dayKey));
  const day = getDayOfMonth(dayKey);
  const date = isMonthFirst ? `${month} ${day}` : `${day} ${month}`;
  if (style === 'short') return date;

  const weekday = formatName(WEEKDAY_NAMES[getWeekday(dayKey)]);
  return isMonthFirst ? `${weekday}, ${date}` : `${weekday} ${date}`;
}

/** "Thursday 21 January" or "Thursday, January 21", with the year if it is not the current one. */
export function formatDate(
  dayKey: DayKey,
  style: DateStyle,
  today: DayKey,
  locale: DateLocale,
): string {
  return formatDateWithoutYear(dayKey, style, locale) + formatYearSuffix(dayKey, today, locale);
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
      return formatDayRange(range, locale) + formatYearSuffix(range.lastDay, today, locale);
    case 'month':
      return formatMonth(range.firstDay);
    case 'year':
      return getYear(range.firstDay);
    case 'all':
      return `Since ${formatMonth(range.firstDay)}`;
  }
}

/** "11 – 17 January" and "28 Dec – 3 Jan", or "January 11 – 17" and "Dec 28 – Jan 3". */
function formatDayRange({ firstDay, lastDay }: DayRange, locale: DateLocale): string {
  const ends = [firstDay, lastDay];
  if (getMonthStart(firstDay) !== getMonthStart(lastDay)) {
    return ends.map((dayKey) => formatDateWithoutYear(dayKey, 'short', locale)).join(' – ');
  }
  const days = ends.map(getDayOfMonth).join(' – ');
  const month = getMonthName(firstDay);
  return locale.isMonthFirst ? `${month} ${days}` : `${days} ${month}`;
}

function formatYearSuffix(dayKey: DayKey, today: DayKey, { isMonthFirst }: DateLocale): string {
  if (isSameYear(dayKey, today)) return '';
  return isMonthFirst ? `, ${getYear(dayKey)}` : ` ${getYear(dayKey)}`;
}
