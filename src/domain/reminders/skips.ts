import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { AnsweredFiring, Reminder, Timestamp } from '../model';
import { type MinuteRange, toPlanMinute } from './planWeek';

export const SKIP_AFTER_ENTRY_MINUTES = 30;

export interface SkipInput {
  /** Skips interval reminders until midnight, and cancels their snoozes. */
  isPausedToday: boolean;
  /** Skips interval reminders up to `SKIP_AFTER_ENTRY_MINUTES` after this time. */
  latestEntryAt: Timestamp | null;
  answeredFirings: readonly AnsweredFiring[];
  now: Date;
}

export function isReminderPaused(reminder: Reminder, isPausedToday: boolean): boolean {
  return isPausedToday && reminder.kind === 'interval';
}

/** The periods in which `reminder` does not fire. Some may have passed. */
export function listSkippedRanges(
  reminder: Reminder,
  { isPausedToday, latestEntryAt, answeredFirings, now }: SkipInput,
): MinuteRange[] {
  /** Includes the minute in which the duration ends. */
  const createRange = (start: Timestamp, durationMinutes: number): MinuteRange => ({
    start: toPlanMinute(new Date(start), now),
    end: toPlanMinute(addMinutes(start, durationMinutes), now) + 1,
  });

  const ranges = answeredFirings
    .filter(({ reminderId }) => reminderId === reminder.id)
    .map(({ fireAt }) => createRange(fireAt, 0));
  if (isReminderPaused(reminder, isPausedToday)) ranges.push({ start: 0, end: minutesInDay });
  if (reminder.kind === 'interval' && latestEntryAt !== null) {
    ranges.push(createRange(latestEntryAt, SKIP_AFTER_ENTRY_MINUTES));
  }
  return ranges;
}
