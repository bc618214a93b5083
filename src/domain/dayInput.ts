import type { DayKey } from './model';

/** `value` if it is a real date in the form `YYYY-MM-DD`, otherwise `null`. */
export function parseDayKey(value: unknown): DayKey | null {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) return null;
  // `Date` normalizes 30 February, and on Hermes a 13th month, instead of rejecting them.
  const date = new Date(value);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value) ? value : null;
}
