import { millisecondsInMinute } from 'date-fns/constants';
import { toTimestampAtOffset } from './days';
import type { Timestamp } from './model';

/** As `toTimestamp`, but in the IANA zone `timeZone` instead of the one that `Date` uses. */
export function toTimestampInZone(date: Date, timeZone: string): Timestamp {
  return toTimestampAtOffset(date, getOffsetMinutes(date, timeZone));
}

/** Reads the digits of a formatted date, because `formatToParts` is unreliable on Hermes. */
function getOffsetMinutes(date: Date, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'numeric',
    year: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  }).format(date);
  const [day = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] = text
    .split(/\D+/)
    .map(Number);
  const localMinutes = Date.UTC(year, month - 1, day, hour, minute) / millisecondsInMinute;
  return localMinutes - Math.floor(date.getTime() / millisecondsInMinute);
}
