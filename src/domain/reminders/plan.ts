import { getNextMidnight } from '../days';
import type { Reminder, Snooze } from '../model';
import {
  findNextWeeklyFiring,
  listFixedOccurrences,
  listIntervalOccurrences,
  type Occurrence,
} from './occurrences';
import type { QuietHours } from './quietHours';
import { listSnoozeOccurrences } from './snoozes';

/** iOS keeps this many pending notifications and silently drops the rest. */
export const MAX_PENDING_COUNT = 64;

export interface PlanInput {
  reminders: readonly Reminder[];
  snoozes: readonly Snooze[];
  quietHours: QuietHours | null;
  /** Skips interval reminders until midnight. */
  isPausedToday: boolean;
  now: Date;
}

export interface ReminderPlan {
  /** Soonest first. */
  occurrences: Occurrence[];
  /** Whether occurrences were left out to stay within `MAX_PENDING_COUNT`. */
  isCapped: boolean;
  /** The last reminder before the plan is cut or runs out. `null` if the plan repeats forever. */
  finalReminder: Occurrence | null;
}

export function buildReminderPlan(input: PlanInput): ReminderPlan {
  const candidates = input.reminders
    .filter((reminder) => reminder.enabled)
    .flatMap((reminder) => listOccurrences(reminder, input));
  const snoozed = candidates.filter(({ kind }) => kind === 'snooze');
  const scheduled = candidates.filter(({ kind }) => kind !== 'snooze');

  const keptSnoozes = sortSoonestFirst(snoozed).slice(0, MAX_PENDING_COUNT);
  const soonest = sortSoonestFirst(scheduled).slice(0, MAX_PENDING_COUNT - keptSnoozes.length);
  const occurrences = sortSoonestFirst([...keptSnoozes, ...removeOrphanedAdvances(soonest)]);

  const isCapped = candidates.length > MAX_PENDING_COUNT;
  const finalReminder = occurrences.findLast(
    ({ kind, weekly }) => kind === 'reminder' && (isCapped || weekly === null),
  );
  return { occurrences, isCapped, finalReminder: finalReminder ?? null };
}

/** The first reminder or snooze after `now`, which may be later than when the plan was built. */
export function findNextReminder(occurrences: readonly Occurrence[], now: Date): Occurrence | null {
  const current = occurrences.map((occurrence) =>
    occurrence.weekly
      ? { ...occurrence, fireAt: findNextWeeklyFiring(occurrence.weekly, now) }
      : occurrence,
  );
  return (
    sortSoonestFirst(current).find(({ kind, fireAt }) => kind !== 'advance' && fireAt > now) ?? null
  );
}

/** At most one for each instant, though clock changes and quiet hours can move several onto it. */
function listOccurrences(
  reminder: Reminder,
  { snoozes, quietHours, isPausedToday, now }: PlanInput,
): Occurrence[] {
  const snoozed = listSnoozeOccurrences(reminder, snoozes, quietHours, now);
  if (reminder.kind === 'fixed') {
    // A weekly occurrence takes priority over a snooze, because it also covers later weeks.
    return keepFirstPerInstant([...listFixedOccurrences(reminder, quietHours, now), ...snoozed]);
  }
  const resumeAt = isPausedToday ? getNextMidnight(now) : now;
  const options = { quietHours, now, resumeAt, limit: MAX_PENDING_COUNT };
  return keepFirstPerInstant([...snoozed, ...listIntervalOccurrences(reminder, options)]);
}

function keepFirstPerInstant(occurrences: readonly Occurrence[]): Occurrence[] {
  const occurrencesByInstant = new Map<number, Occurrence>();
  for (const occurrence of occurrences) {
    const instant = occurrence.fireAt.getTime();
    if (!occurrencesByInstant.has(instant)) occurrencesByInstant.set(instant, occurrence);
  }
  return [...occurrencesByInstant.values()];
}

function sortSoonestFirst(occurrences: readonly Occurrence[]): Occurrence[] {
  return [...occurrences].sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** Removes each advance alert whose reminder is not among `occurrences`. */
function removeOrphanedAdvances(occurrences: readonly Occurrence[]): Occurrence[] {
  const ids = new Set(occurrences.map(({ id }) => id));
  return occurrences.filter(({ mainId }) => mainId === undefined || ids.has(mainId));
}
