import { toTimestamp } from '@/domain/days';
import { buildReminderPlan } from '@/domain/reminders/plan';
import { getQuietHours } from '@/domain/reminders/quietHours';

export function buildQuietHours(quietStart, quietEnd) {
  return getQuietHours({ quietEnabled: true, quietStart, quietEnd });
}

export function buildPlan(input) {
  const defaults = { snoozes: [], quietHours: null, isPausedToday: false, now: new Date() };
  return buildReminderPlan({ ...defaults, ...input });
}

/** The line format of cases/reminders.json. */
export function formatOccurrence({ fireAt, reminder, kind, weekly }) {
  const time = toTimestamp(fireAt).replace(':00.000', '');
  return `${time} ${reminder.id} ${kind} ${weekly ? 'weekly' : 'once'}`;
}
