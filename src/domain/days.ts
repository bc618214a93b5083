import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import type { ClockTime, DayKey, DayRange, Timestamp, Weekday } from './model';

export const EARLIEST_DAY: DayKey = '2000-01-01';
/** Contains every day that can be stored. */
export const ALL_DAYS: DayRange = { firstDay: '0000-01-01', lastDay: '9999-12-31' };

export function toDayKey(date: Date): DayKey {
  return formatISO(date, { representation: 'date' });
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

export function toClockTime(date: Date): ClockTime {
  return formatMinuteOfDay(getMinuteOfDay(date));
}

export function toTimestamp(date: Date): Timestamp {
  return toTimestampAtOffset(date, -date.getTimezoneOffset());
}

/** `offsetMinutes` is positive east of UTC. */
export function toTimestampAtOffset(date: Date, offsetMinutes: number): Timestamp {
  const localTime = new Date(date.getTime() + offsetMinutes * millisecondsInMinute).toISOString();
  const offset = `${offsetMinutes < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMinutes))}`;
  return localTime.replace('Z', offset);
}

/**
 * Resolves a day and time in the current time zone. A time skipped by a clock change moves
 * forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function toLocalDate(dayKey: DayKey, clockTime: ClockTime = '00:00'): Date {
  const [year = NaN, month = NaN, day = NaN] = dayKey.split('-').map(Number);
  return new Date(year, month - 1, day, 0, toMinuteOfDay(clockTime));
}

/** The date as it was written, whatever the current time zone is. */
export function getDayKey(timestamp: Timestamp): DayKey {
  return timestamp.slice(0, 10);
}

/** The time of day as it was written, whatever the current time zone is. */
export function getClockTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function getWeekday(dayKey: DayKey): Weekday {
  return toLocalDate(dayKey).getDay() as Weekday;
}

export function shiftDay(dayKey: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(toLocalDate(dayKey), dayCount));
}

/** The first whole minute after `date`. */
export function getNextMinute(date: Date): Date {
  return new Date((Math.floor(date.getTime() / millisecondsInMinute) + 1) * millisecondsInMinute);
}

export function toMinuteOfDay(clockTime: ClockTime): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Maps any number of minutes into the range 0 to 1439. */
export function wrapMinuteOfDay(minuteOffset: number): number {
  return ((minuteOffset % minutesInDay) + minutesInDay) % minutesInDay;
}

export function formatMinuteOfDay(minuteOffset: number): ClockTime {
  const wrapped = wrapMinuteOfDay(minuteOffset);
  const parts = [Math.floor(wrapped / 60), wrapped % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** As `toLocalDate`, but `minuteOffset` counts clock minutes from midnight and may leave the day. */
export function toDateAtMinute(day: Date, minuteOffset: number): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minuteOffset);
}
