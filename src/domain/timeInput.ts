import { subMinutes } from 'date-fns/subMinutes';
import { EARLIEST_DAY, getDayKey, toLocalDate, toTimestamp } from './days';
import type { ClockTime, DayKey, Timestamp, Validation } from './model';

const FUTURE_TOLERANCE_MS = 60_000;

/** The state of an entry's date and time fields. */
export type TimeDraft =
  /** Resolved against the clock at the moment of saving. */
  | { kind: 'relative'; minutesAgo: number }
  | { kind: 'picked'; dayKey: DayKey; clockTime: ClockTime }
  /** An existing entry's time, which the user has not changed. */
  | { kind: 'stored'; loggedAt: Timestamp };

export function resolveTimeDraft(draft: TimeDraft, now: Date): Timestamp {
  switch (draft.kind) {
    case 'relative':
      return toTimestamp(subMinutes(now, draft.minutesAgo));
    case 'picked':
      return toTimestamp(toLocalDate(draft.dayKey, draft.clockTime));
    case 'stored':
      return draft.loggedAt;
  }
}

export function validateTimeDraft(draft: TimeDraft, now: Date): Validation<Timestamp> {
  const loggedAt = resolveTimeDraft(draft, now);
  if (draft.kind === 'stored') return { isValid: true, value: loggedAt };

  if (Date.parse(loggedAt) > now.getTime() + FUTURE_TOLERANCE_MS) {
    return { isValid: false, message: 'Choose a time that isn’t in the future' };
  }
  if (getDayKey(loggedAt) < EARLIEST_DAY) {
    return { isValid: false, message: 'Choose a date in 2000 or later' };
  }
  return { isValid: true, value: loggedAt };
}
