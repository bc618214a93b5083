import { toTimestamp } from '@/domain/days';
import { getNextTriggerDate } from '@/domain/reminders/notifications';
import { buildReminderPlan } from '@/domain/reminders/plan';
import { getQuietHours } from '@/domain/reminders/quietHours';

export function buildQuietHours(quietStart, quietEnd) {
  return getQuietHours({ quietEnabled: true, quietStart, quietEnd });
}

export function buildPlan(input) {
  return buildReminderPlan({
    snoozes: [],
    quietHours: null,
    isPausedToday: false,
    latestEntryAt: null,
    answeredFirings: [],
    now: new Date(),
    ...input,
  });
}

/** Each notification's next firing, soonest first, in the line format of cases/reminders.json. */
export function formatPlan({ notifications }, now = new Date()) {
  return notifications
    .map((notification) => ({
      ...notification,
      fireAt: getNextTriggerDate(notification.trigger, now),
    }))
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ fireAt, reminder, kind, trigger }) => {
      const time = toTimestamp(fireAt).replace(/(:00)?\.000/, '');
      return `${time} ${reminder.id} ${kind} ${trigger.type}`;
    });
}

/** The lines of `formatPlan` on `dayKey`, shortened to "17:00 reminder". */
export function formatPlanDay(plan, dayKey = '2027-01-21') {
  return formatPlan(plan)
    .filter((line) => line.startsWith(dayKey))
    .map((line) => `${line.slice(11, 16)} ${line.split(' ')[2]}`);
}
