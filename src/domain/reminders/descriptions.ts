import { abbreviateName, formatClockTime, formatDate } from '../dateFormat';
import { shiftDay, toClockTime, toDayKey } from '../days';
import type { ClockTime, DayKey, DeviceLocale, Reminder, Schedule, Weekday } from '../model';
import { formatCount } from '../text';
import {
  EVERY_DAY_MASK,
  hasWeekday,
  listWeekdays,
  WEEKDAY_NAMES,
  WEEKEND_MASK,
  WORKDAYS_MASK,
} from '../weekdays';
import { isQuietMinute, type QuietHours } from './quietHours';
import { ADVANCE_MINUTES, listFiringMinutes } from './schedule';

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
      .map((weekday) => abbreviateName(WEEKDAY_NAMES[weekday]))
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

export interface ScheduleDescription {
  /** "Every day at 07:30", "Every 2 h" or "Weekdays, hourly". */
  frequency: string;
  /** "09:00–17:00", or `null` for a fixed time. */
  window: string | null;
}

export function describeSchedule(
  schedule: Schedule & Pick<Reminder, 'weekdays'>,
  locale: DeviceLocale,
): ScheduleDescription {
  // The no-break space keeps "PM" on the same line as its time.
  const formatTime = (time: ClockTime): string =>
    formatClockTime(time, locale).replace(' ', '\u00a0');
  const days = describeWeekdays(schedule.weekdays, locale.weekStart);
  if (schedule.kind === 'fixed') {
    return { frequency: `${days} at ${formatTime(schedule.timeOfDay)}`, window: null };
  }

  const { intervalMin, weekdays, windowStart, windowEnd } = schedule;
  const step = intervalMin === 60 ? 'Hourly' : `Every ${formatDuration(intervalMin)}`;
  return {
    frequency: weekdays === EVERY_DAY_MASK ? step : `${days}, ${step.toLowerCase()}`,
    window: `${formatTime(windowStart)}–${formatTime(windowEnd)}`,
  };
}

/** "today", "tomorrow" or "on Sat 23 Jan". */
export function describeUpcomingDay(date: Date, today: DayKey, locale: DeviceLocale): string {
  const dayKey = toDayKey(date);
  if (dayKey === today) return 'today';
  if (dayKey === shiftDay(today, 1)) return 'tomorrow';
  return `on ${formatDate(dayKey, 'medium', today, locale)}`;
}

/** "17:00 today". */
export function describeUpcomingTime(date: Date, today: DayKey, locale: DeviceLocale): string {
  const time = formatClockTime(toClockTime(date), locale);
  return `${time} ${describeUpcomingDay(date, today, locale)}`;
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

/** Returns `null` if every time that fires also has its advance alert. */
export function describeAlertSilencing(
  schedule: Schedule,
  quietHours: QuietHours | null,
): string | null {
  const minutes = listFiringMinutes(schedule).filter(
    (minute) => !isQuietMinute(minute, quietHours),
  );
  const silencedCount = minutes.filter((minute) =>
    isQuietMinute(minute - ADVANCE_MINUTES, quietHours),
  ).length;
  if (silencedCount === minutes.length) return 'Alert silenced by quiet hours';
  return silencedCount > 0
    ? `${formatCount(silencedCount, 'alert')} silenced by quiet hours`
    : null;
}
