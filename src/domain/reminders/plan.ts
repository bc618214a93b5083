import { toDateAtMinute } from '../days';
import type { Reminder, Snooze } from '../model';
import { type Cutoff, findCutoff } from './cutoff';
import { encodeFiringTimes } from './encoding';
import { listFiringTimes } from './firings';
import type { PlannedNotification } from './notifications';
import { createPlanWeek, type MinuteRange, toPlanMinute } from './planWeek';
import type { QuietHours } from './quietHours';
import { isReminderPaused, listSkippedRanges, type SkipInput } from './skips';
import { encodeSnoozes, listUpcomingSnoozes } from './snoozes';

/** iOS keeps this many pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 64;

export interface PlanInput extends SkipInput {
  reminders: readonly Reminder[];
  snoozes: readonly Snooze[];
  quietHours: QuietHours | null;
}

export interface ReminderPlan {
  notifications: PlannedNotification[];
  /** The snoozes to keep stored. One may have no notification until quiet hours move it. */
  snoozes: Snooze[];
  /** `null` if everything fits within `MAX_PENDING_COUNT`. */
  cutoff: Cutoff | null;
  /** When the same input gives a more complete plan: a skip has ended, or the cutoff is near. */
  refreshAt: Date | null;
}

export function buildReminderPlan(input: PlanInput): ReminderPlan {
  const { quietHours, now } = input;
  const week = createPlanWeek(now);
  const reminders = input.reminders.filter(({ enabled }) => enabled);
  const listSkips = (reminder: Reminder): MinuteRange[] =>
    listSkippedRanges(reminder, input).filter(({ end }) => end > week.firstMinute);
  const times = reminders.flatMap((reminder) =>
    listFiringTimes(reminder, quietHours, listSkips(reminder), week),
  );

  const snoozes = listActiveSnoozes(reminders, input);
  let encoding = encodeFiringTimes(times, MAX_PENDING_COUNT - snoozes.length, week);
  const snoozed = encodeSnoozes(snoozes, reminders, encoding.notifications);
  // Only a firing that fits can replace a snooze, which then leaves room for another.
  if (snoozed.length < snoozes.length) {
    encoding = encodeFiringTimes(times, MAX_PENDING_COUNT - snoozed.length, week);
  }

  const cutoff = findCutoff(encoding, now);
  const refreshAt = getRefreshDate(reminders.flatMap(listSkips), cutoff, now);
  return { notifications: [...snoozed, ...encoding.notifications], snoozes, cutoff, refreshAt };
}

function listActiveSnoozes(
  reminders: readonly Reminder[],
  { snoozes, quietHours, isPausedToday, now }: PlanInput,
): Snooze[] {
  const activeIds = reminders
    .filter((reminder) => !isReminderPaused(reminder, isPausedToday))
    .map(({ id }) => id);
  const active = snoozes.filter(({ reminderId }) => activeIds.includes(reminderId));
  return listUpcomingSnoozes(active, quietHours, now).slice(0, MAX_PENDING_COUNT);
}

function getRefreshDate(
  skippedRanges: readonly MinuteRange[],
  cutoff: Cutoff | null,
  now: Date,
): Date | null {
  const minutes = skippedRanges.map(({ end }) => end);
  if (cutoff) minutes.push(toPlanMinute(cutoff.completeUntil, now) - 1);
  return minutes.length > 0 ? toDateAtMinute(now, Math.min(...minutes)) : null;
}
