import { formatClockTime, formatDay } from '../dateFormat';
import { shiftDay, toClockTime, toDayKey } from '../days';
import type { DayKey, DeviceLocale, Reminder, Schedule, Weekday } from '../model';
import {
  EVERY_DAY_MASK,
  hasWeekday,
  listWeekdays,
  WEEKDAY_NAMES,
  WEEKEND_MASK,
  WORKDAYS_MASK,
} from '../weekdays';
import { isQuietMinute, type QuietHours } from './quietHours';
import { listFiringMinutes } from './schedule';

export const DEFAULT_REMINDER_LABEL = 'Drink water';

const NAMED_MASKS: Record<number, string> = {
  [EVERY_DAY_MASK]: 'Every day',
  [WORKDAYS_MASK]: 'Weekdays',
  [WEEKEND_MASK]: 'Weekends',
};

/** "Weekdays" or "Tue, Thu". */
function describeWeekdays(mask: number, weekStart: Weekday): string {
  return (
    NAMED_MASKS[mask] ??
    listWeekdays(weekStart)
      .filter((weekday) => hasWeekday(mask, weekday))
      .map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3))
      .join(', ')
  );
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "07:30 · Every day", or "Every 2 h · 09:00–17:00" with the days on a second line. */
export function describeSchedule(
  schedule: Schedule & Pick<Reminder, 'weekdays'>,
  locale: DeviceLocale,
): string {
  const days = describeWeekdays(schedule.weekdays, locale.weekStart);
  if (schedule.kind === 'fixed') return `${formatClockTime(schedule.timeOfDay, locale)} · ${days}`;

  const start = formatClockTime(schedule.windowStart, locale);
  const end = formatClockTime(schedule.windowEnd, locale);
  // No-break spaces keep "PM" on the same line as its time.
  const window = `${start}–${end}`.replaceAll(' ', '\u00a0');
  return `Every ${formatDuration(schedule.intervalMin)} · ${window}\n${days}`;
}

/** "today", "tomorrow" or "on Friday 22 Jan". */
export function describeUpcomingDay(date: Date, today: DayKey): string {
  const dayKey = toDayKey(date);
  if (dayKey === today) return 'today';
  return dayKey === shiftDay(today, 1) ? 'tomorrow' : `on ${formatDay(dayKey, 'EEEE d MMM')}`;
}

/** "17:00 today". */
export function describeUpcomingTime(date: Date, today: DayKey, locale: DeviceLocale): string {
  return `${formatClockTime(toClockTime(date), locale)} ${describeUpcomingDay(date, today)}`;
}

/** Returns `null` if quiet hours silence none of the schedule's times. */
export function describeSilencing(
  schedule: Schedule,
  quietHours: QuietHours | null,
): string | null {
  const minutes = listFiringMinutes(schedule);
  const silencedCount = minutes.filter((minute) => isQuietMinute(minute, quietHours)).length;
  if (silencedCount === 0) return null;
  return silencedCount === minutes.length
    ? 'Silenced by quiet hours'
    : `${silencedCount} silenced by quiet hours`;
}
