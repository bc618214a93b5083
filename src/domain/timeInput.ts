import { subMinutes } from 'date-fns/subMinutes';
import { getClockTime, getDayKey, shiftDay, toDayKey, toLocalDate, toTimestamp } from './days';
import type { ClockTime, DayKey, Timestamp, Validation, WaterEntry } from './model';

const FUTURE_TOLERANCE_MS = 60_000;

const EVENING_TIME = '19:00';
export const DAY_PARTS = [
  { name: 'Morning', clockTime: '09:00' },
  { name: 'Midday', clockTime: '12:00' },
  { name: 'Afternoon', clockTime: '15:00' },
  { name: 'Evening', clockTime: EVENING_TIME },
];

interface PickedTime {
  kind: 'picked';
  dayKey: DayKey;
  clockTime: ClockTime;
}

/** The state of an entry's date and time fields. */
export type TimeDraft =
  /** Resolved against the clock at the moment of saving. */
  | { kind: 'relative'; minutesAgo: number }
  | PickedTime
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

export function validateTimeDraft(
  draft: TimeDraft,
  now: Date,
  earliestDay: DayKey,
): Validation<Timestamp> {
  const loggedAt = resolveTimeDraft(draft, now);
  if (draft.kind !== 'picked') return { isValid: true, value: loggedAt };

  if (isInFuture(loggedAt, now)) {
    return { isValid: false, message: 'Choose a time that isn’t in the future' };
  }
  if (getDayKey(loggedAt) < earliestDay) {
    return { isValid: false, message: 'Choose a date in 2000 or later' };
  }
  return { isValid: true, value: loggedAt };
}

/** For a time that is still ahead today, the same time yesterday. Otherwise `null`. */
export function suggestYesterday(draft: TimeDraft, now: Date): PickedTime | null {
  const isLaterToday =
    draft.kind === 'picked' &&
    draft.dayKey === toDayKey(now) &&
    isInFuture(resolveTimeDraft(draft, now), now);
  return isLaterToday ? { ...draft, dayKey: shiftDay(draft.dayKey, -1) } : null;
}

/** The first part of the day after the last of `entries`, or else the evening. */
export function chooseCatchUpTime(entries: readonly WaterEntry[]): ClockTime {
  const dayPart = DAY_PARTS.find(({ clockTime }) =>
    entries.every(({ loggedAt }) => getClockTime(loggedAt) < clockTime),
  );
  return dayPart?.clockTime ?? EVENING_TIME;
}

function isInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + FUTURE_TOLERANCE_MS;
}
