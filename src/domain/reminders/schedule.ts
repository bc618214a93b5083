import { toMinuteOfDay, wrapMinuteOfDay } from '../days';
import { createId } from '../ids';
import type {
  ClockTime,
  FixedSchedule,
  IntervalSchedule,
  Reminder,
  ReminderValues,
  Schedule,
  Validation,
} from '../model';
import { MAX_NUMBER_LENGTH, normalizeNumberText, parseNumber } from '../numberInput';

export const MAX_REMINDER_COUNT = 50;
export const ADVANCE_MINUTES = 5;
export const SNOOZE_MINUTES: readonly number[] = [5, 10, 15, 30];
export const DEFAULT_SNOOZE_MINUTES = 10;

const MIN_INTERVAL_MINUTES = 15;
const MAX_INTERVAL_MINUTES = 240;

export function createReminder(values: ReminderValues, now: Date): Reminder {
  return { ...values, id: createId(now), enabled: true };
}

export function createFixedSchedule(timeOfDay: ClockTime): FixedSchedule {
  return { kind: 'fixed', timeOfDay, intervalMin: null, windowStart: null, windowEnd: null };
}

export function createIntervalSchedule(
  intervalMin: number,
  windowStart: ClockTime,
  windowEnd: ClockTime,
): IntervalSchedule {
  return { kind: 'interval', timeOfDay: null, intervalMin, windowStart, windowEnd };
}

/** The times of one day's firings, in minutes from its midnight. A window may run past 1440. */
export function listFiringMinutes(schedule: Schedule): number[] {
  if (schedule.kind === 'fixed') return [toMinuteOfDay(schedule.timeOfDay)];

  const startMinute = toMinuteOfDay(schedule.windowStart);
  const windowMinutes = wrapMinuteOfDay(toMinuteOfDay(schedule.windowEnd) - startMinute);
  const firingCount = Math.floor(windowMinutes / schedule.intervalMin) + 1;
  return Array.from(
    { length: firingCount },
    (_, index) => startMinute + index * schedule.intervalMin,
  );
}

export function validateInterval(text: string): Validation<number> {
  const range = `${MIN_INTERVAL_MINUTES}–${MAX_INTERVAL_MINUTES} minutes`;
  if (text.length > MAX_NUMBER_LENGTH) {
    return { isValid: false, message: `That’s too long. Enter ${range}` };
  }
  const minutes = parseNumber(normalizeNumberText(text).replace(/min(ute)?s?$/i, ''), '.');
  if (minutes === null || minutes < MIN_INTERVAL_MINUTES || minutes > MAX_INTERVAL_MINUTES) {
    return { isValid: false, message: `Enter ${range}` };
  }
  return Number.isInteger(minutes)
    ? { isValid: true, value: minutes }
    : { isValid: false, message: `Use a whole number, ${range}` };
}

export interface TimeRange {
  start: ClockTime;
  end: ClockTime;
}

/** Validates an interval window or quiet hours. Either may cross midnight. */
export function validateTimeRange(range: TimeRange): Validation<TimeRange> {
  return range.start === range.end
    ? { isValid: false, message: 'Choose different start and end times' }
    : { isValid: true, value: range };
}
