import { toDateAtMinute } from '../days';
import type { Reminder } from '../model';
import { type MinuteRange, type PlanWeek, resolveMinute, toPlanMinute } from './planWeek';
import { isQuietMinute, type QuietHours } from './quietHours';
import { findOccurrence, type Recurrence, removeOccurrence } from './recurrence';
import { ADVANCE_MINUTES, listFiringMinutes } from './schedule';

/** One clock time of a reminder, with its advance alert. */
export interface FiringTime {
  reminder: Reminder;
  firing: Recurrence;
  /** Has no weekdays if the alert is switched off or silenced. */
  alert: Recurrence;
}

/** Chooses when `reminder` fires during `week`. Each of `skippedRanges` is at most a day long. */
export function listFiringTimes(
  reminder: Reminder,
  quietHours: QuietHours | null,
  skippedRanges: readonly MinuteRange[],
  week: PlanWeek,
): FiringTime[] {
  let times = removeClockChangeConflicts(listRegularTimes(reminder, quietHours), quietHours, week);
  for (const range of skippedRanges) times = times.map((time) => skipRange(time, range, week));
  return times;
}

/** The firing that an advance alert announces, or `null` if the alert was delivered too late. */
export function findAnnouncedFiring(reminder: Reminder, deliveredAt: Date): Date | null {
  const deliveryMinute = toPlanMinute(deliveredAt, deliveredAt);
  const week = { weekday: deliveredAt.getDay() };
  for (const minute of listFiringMinutes(reminder)) {
    const next = findOccurrence({ minute, weekdays: reminder.weekdays }, deliveryMinute + 1, week);
    if (next !== null && next <= deliveryMinute + ADVANCE_MINUTES) {
      return toDateAtMinute(deliveredAt, next);
    }
  }
  return null;
}

function listRegularTimes(reminder: Reminder, quietHours: QuietHours | null): FiringTime[] {
  const { advance, weekdays } = reminder;
  return listFiringMinutes(reminder)
    .filter((minute) => !isQuietMinute(minute, quietHours))
    .map((minute) => {
      const alertMinute = minute - ADVANCE_MINUTES;
      const hasAlert = advance && !isQuietMinute(alertMinute, quietHours);
      return {
        reminder,
        firing: { minute, weekdays },
        alert: { minute: alertMinute, weekdays: hasAlert ? weekdays : 0 },
      };
    });
}

/** Removes what would fire inside `range`, and the alert of a removed firing. */
function skipRange(time: FiringTime, { start, end }: MinuteRange, week: PlanWeek): FiringTime {
  const removeFrom = (recurrence: Recurrence, minute: number): Recurrence =>
    removeOccurrence(recurrence, Math.max(minute, week.firstMinute), week, (next) => next < end);
  return {
    reminder: time.reminder,
    firing: removeFrom(time.firing, start),
    alert: removeFrom(time.alert, start - ADVANCE_MINUTES),
  };
}

/** A time that the clock gap moves forward can land in quiet hours or on another of `times`. */
function removeClockChangeConflicts(
  times: FiringTime[],
  quietHours: QuietHours | null,
  week: PlanWeek,
): FiringTime[] {
  if (!week.clockGap) return times;
  const { start } = week.clockGap;
  const setMinutes = times.flatMap(({ firing }) => findOccurrence(firing, start, week) ?? []);
  const firingMinutes = setMinutes.map((minute) => resolveMinute(minute, week));

  function hasFiringConflict(minute: number): boolean {
    const moved = resolveMinute(minute, week);
    return moved !== minute && (isQuietMinute(moved, quietHours) || setMinutes.includes(moved));
  }

  function hasAlertConflict(minute: number): boolean {
    const moved = resolveMinute(minute, week);
    const isAfterFiring = moved > resolveMinute(minute + ADVANCE_MINUTES, week);
    return (
      isAfterFiring ||
      isQuietMinute(moved, quietHours) ||
      firingMinutes.includes(moved) ||
      hasFiringConflict(minute + ADVANCE_MINUTES)
    );
  }

  return times.map(({ reminder, firing, alert }) => ({
    reminder,
    firing: removeOccurrence(firing, start, week, hasFiringConflict),
    alert: removeOccurrence(alert, start - ADVANCE_MINUTES, week, hasAlertConflict),
  }));
}
