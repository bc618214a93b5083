import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { toDateAtMinute } from '../days';
import type { NotificationKind, NotificationTrigger, Reminder } from '../model';
import { shiftWeekday } from '../weekdays';
import { MINUTES_IN_WEEK } from './planWeek';

export type RepeatingTrigger = Exclude<NotificationTrigger, { type: 'date' }>;

export const PERIOD_MINUTES: Record<RepeatingTrigger['type'], number> = {
  daily: minutesInDay,
  weekly: MINUTES_IN_WEEK,
};

export interface PlannedNotification {
  /** The same for the same notification in every plan. */
  id: string;
  reminder: Reminder;
  kind: NotificationKind;
  trigger: NotificationTrigger;
}

export function createNotificationId(
  reminder: Reminder,
  kind: NotificationKind,
  trigger: RepeatingTrigger,
): string {
  const day = trigger.type === 'weekly' ? trigger.weekday : trigger.type;
  return `${reminder.id}.${kind}.${day}.${trigger.minuteOfDay}`;
}

/** Delivered notifications outlive an upgrade, and every version starts its ids this way. */
export function isAdvanceAlertId(notificationId: string, reminder: Reminder): boolean {
  return notificationId.startsWith(`${reminder.id}.advance.`);
}

/** The first clock minute that matches `trigger`, counted from the midnight that starts `weekday`. */
export function getTriggerMinute(trigger: RepeatingTrigger, weekday: number): number {
  const dayOffset = trigger.type === 'weekly' ? shiftWeekday(trigger.weekday, -weekday) : 0;
  return dayOffset * minutesInDay + trigger.minuteOfDay;
}

/** The first firing after `now`. For a `date` trigger it is the only one, which may have passed. */
export function getNextTriggerDate(trigger: NotificationTrigger, now: Date): Date {
  if (trigger.type === 'date') return new Date(trigger.fireAtMs);
  const minute = getTriggerMinute(trigger, now.getDay());
  const earliest = toDateAtMinute(now, minute);
  return earliest > now ? earliest : toDateAtMinute(now, minute + PERIOD_MINUTES[trigger.type]);
}

export function hasFiringWithinMinute(trigger: NotificationTrigger, instantMs: number): boolean {
  const fireAt = getNextTriggerDate(trigger, new Date(instantMs - millisecondsInMinute));
  return Math.abs(fireAt.getTime() - instantMs) < millisecondsInMinute;
}
