import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ClockTime, DayKey, Timestamp } from './model';

export const EARLIEST_DAY: DayKey = '2000-01-01';

export function toDayKey(date: Date): DayKey {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toClockTime(date: Date): ClockTime {
  return lightFormat(date, 'HH:mm');
}

export function toTimestamp(date: Date): Timestamp {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/**
 * Resolves a day and time in the current time zone. A time skipped by a clock change moves
 * forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function toLocalDate(dayKey: DayKey, clockTime: ClockTime = '00:00'): Date {
  return parseISO(`${dayKey}T${clockTime}`);
}

/** The date as it was written, whatever the current time zone is. */
export function getDayKey(timestamp: Timestamp): DayKey {
  return timestamp.slice(0, 10);
}

/** The time of day as it was written, whatever the current time zone is. */
export function getClockTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function shiftDay(dayKey: DayKey, dayCount: number): DayKey {
  return toDayKey(addDays(toLocalDate(dayKey), dayCount));
}

export function getNextMidnight(now: Date): Date {
  return toLocalDate(shiftDay(toDayKey(now), 1));
}
