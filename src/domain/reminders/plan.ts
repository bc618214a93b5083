import { getNextMidnight } from '../days';
import type { Reminder, Snooze } from '../model';
import {
  findNextWeeklyFiring,
  listFixedOccurrences,
  listIntervalOccurrences,
  type Occurrence,
  type OccurrencePair,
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

export function buildReminderPlan({
  reminders,
  snoozes,
  quietHours,
  isPausedToday,
  now,
}: PlanInput): ReminderPlan {
  const enabledReminders = reminders.filter((reminder) => reminder.enabled);
  const resumeAt = isPausedToday ? getNextMidnight(now) : now;

  const snoozed = enabledReminders.flatMap((reminder) =>
    listSnoozeOccurrences(reminder, snoozes, quietHours, now),
  );
  const pairs = enabledReminders.flatMap((reminder) =>
    reminder.kind === 'fixed'
      ? listFixedOccurrences(reminder, quietHours, now)
      : listIntervalOccurrences(reminder, { quietHours, now, resumeAt, limit: MAX_PENDING_COUNT }),
  );
  const scheduled = pairs.flatMap(({ main, advance }) => (advance ? [main, advance] : [main]));

  const keptSnoozes = sortSoonestFirst(snoozed).slice(0, MAX_PENDING_COUNT);
  const soonest = sortSoonestFirst(scheduled).slice(0, MAX_PENDING_COUNT - keptSnoozes.length);
  const occurrences = sortSoonestFirst([...keptSnoozes, ...removeOrphanedAdvances(soonest, pairs)]);

  const isCapped = snoozed.length + scheduled.length > MAX_PENDING_COUNT;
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

function sortSoonestFirst(occurrences: readonly Occurrence[]): Occurrence[] {
  return [...occurrences].sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** Removes each advance alert whose reminder is not among `occurrences`. */
function removeOrphanedAdvances(
  occurrences: readonly Occurrence[],
  pairs: readonly OccurrencePair[],
): Occurrence[] {
  const remaining = new Set(occurrences);
  for (const { main, advance } of pairs) {
    if (advance && !remaining.has(main)) remaining.delete(advance);
  }
  return [...remaining];
}
