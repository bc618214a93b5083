import { minutesInDay } from 'date-fns/constants';
import { wrapMinuteOfDay } from '../days';
import type { NotificationKind } from '../model';
import { countWeekdays, EVERY_DAY_MASK, hasWeekday, listWeekdays, shiftWeekday } from '../weekdays';
import type { FiringTime } from './firings';
import {
  createNotificationId,
  getTriggerMinute,
  PERIOD_MINUTES,
  type PlannedNotification,
  type RepeatingTrigger,
} from './notifications';
import { findNextRepeat, type PlanWeek } from './planWeek';
import { findNextOccurrence, type Recurrence } from './recurrence';
import { ADVANCE_MINUTES } from './schedule';

export interface RepeatingNotification extends PlannedNotification {
  trigger: RepeatingTrigger;
  nextMinute: number;
}

export interface Encoding {
  notifications: RepeatingNotification[];
  /** The first firing or alert that did not fit, or `null` if all did. */
  firstMissingMinute: number | null;
}

/**
 * Expresses `times` as at most `capacity` notifications. They are weekly if those fit. Otherwise a
 * time that fires on all seven days is daily, and the soonest notifications are kept.
 */
export function encodeFiringTimes(
  times: readonly FiringTime[],
  capacity: number,
  week: PlanWeek,
): Encoding {
  const weeklyCount = times.reduce(
    (count, { firing, alert }) =>
      count + countWeekdays(firing.weekdays) + countWeekdays(alert.weekdays),
    0,
  );
  const candidates = listSoonestTimes(times, capacity + 1, week)
    .flatMap((time) => encodeFiringTime(time, weeklyCount > capacity, week))
    .sort(comparePriority);
  const missingMinutes = candidates.slice(capacity).map(({ nextMinute }) => nextMinute);
  return {
    notifications: candidates.slice(0, capacity),
    firstMissingMinute: missingMinutes.length > 0 ? Math.min(...missingMinutes) : null,
  };
}

/** The `count` soonest of what may be thousands, and any whose alert comes as soon as those. */
function listSoonestTimes(
  times: readonly FiringTime[],
  count: number,
  week: PlanWeek,
): FiringTime[] {
  const upcoming = times
    .map((time) => ({ time, minute: findNextOccurrence(time.firing, week) }))
    .sort((first, second) => first.minute - second.minute);
  const lastMinute = (upcoming[count - 1]?.minute ?? Infinity) + ADVANCE_MINUTES;
  return upcoming.filter(({ minute }) => minute <= lastMinute).map(({ time }) => time);
}

function encodeFiringTime(
  { reminder, firing, alert }: FiringTime,
  isOverCapacity: boolean,
  week: PlanWeek,
): RepeatingNotification[] {
  // A daily alert with a weekly firing would also announce the days that are cut.
  const allowsDaily = isOverCapacity && firing.weekdays === EVERY_DAY_MASK;

  const encodeRecurrence = (
    recurrence: Recurrence,
    kind: NotificationKind,
  ): RepeatingNotification[] =>
    createTriggers(recurrence, allowsDaily).map((trigger) => ({
      id: createNotificationId(reminder, kind, trigger),
      reminder,
      kind,
      trigger,
      nextMinute: findNextRepeat(
        getTriggerMinute(trigger, week.weekday),
        PERIOD_MINUTES[trigger.type],
        week,
      ),
    }));
  return [...encodeRecurrence(firing, 'reminder'), ...encodeRecurrence(alert, 'advance')];
}

function createTriggers(
  { minute, weekdays }: Recurrence,
  allowsDaily: boolean,
): RepeatingTrigger[] {
  const minuteOfDay = wrapMinuteOfDay(minute);
  if (allowsDaily && weekdays === EVERY_DAY_MASK) return [{ type: 'daily', minuteOfDay }];

  const dayOffset = Math.floor(minute / minutesInDay);
  return listWeekdays(0)
    .filter((weekday) => hasWeekday(weekdays, weekday))
    .map((weekday) => ({ type: 'weekly', weekday: shiftWeekday(weekday, dayOffset), minuteOfDay }));
}

/** Soonest first, but an alert ranks just after its firing, so it is never kept without it. */
function comparePriority(first: RepeatingNotification, second: RepeatingNotification): number {
  return getRank(first) - getRank(second);
}

function getRank({ kind, nextMinute }: RepeatingNotification): number {
  return kind === 'advance' ? nextMinute + ADVANCE_MINUTES + 0.5 : nextMinute;
}
