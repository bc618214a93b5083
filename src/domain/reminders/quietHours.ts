import { getMinuteOfDay, getNextMinute, toMinuteOfDay, wrapMinuteOfDay } from '../days';
import type { Settings } from '../model';

/** Minutes from midnight. The start is inclusive, the end exclusive, and they may span midnight. */
export interface QuietHours {
  startMinute: number;
  endMinute: number;
}

/** Returns `null` if quiet hours are switched off. */
export function getQuietHours(
  settings: Pick<Settings, 'quietEnabled' | 'quietStart' | 'quietEnd'>,
): QuietHours | null {
  if (!settings.quietEnabled) return null;
  return {
    startMinute: toMinuteOfDay(settings.quietStart),
    endMinute: toMinuteOfDay(settings.quietEnd),
  };
}

/** `minuteOffset` counts from midnight, and may lie in the previous or next day. */
export function isQuietMinute(minuteOffset: number, quietHours: QuietHours | null): boolean {
  if (!quietHours) return false;
  const { startMinute, endMinute } = quietHours;
  return wrapMinuteOfDay(minuteOffset - startMinute) < wrapMinuteOfDay(endMinute - startMinute);
}

export function isQuietTime(date: Date, quietHours: QuietHours | null): boolean {
  return isQuietMinute(getMinuteOfDay(date), quietHours);
}

/** The first time at or after `date` that is outside quiet hours. */
export function deferPastQuietHours(date: Date, quietHours: QuietHours | null): Date {
  // Stepping through instants stays correct when a clock change skips or repeats the end time.
  let candidate = date;
  while (isQuietTime(candidate, quietHours)) candidate = getNextMinute(candidate);
  return candidate;
}
