import { formatAmount } from '@/domain/amounts';
import type { NotificationKind } from '@/domain/model';
import { getGlassAmount } from '@/domain/preferredAmounts';
import type { ReminderPlan } from '@/domain/reminders/plan';
import { ADVANCE_MINUTES } from '@/domain/reminders/schedule';
import type { NotificationRequest } from '@/services/reminderScheduler';
import { selectDisplayFormat, selectUnit } from '../selectors';
import type { AppState } from '../state';

const BODIES: Record<NotificationKind, string> = {
  reminder: 'Time for a drink of water.',
  snooze: 'Time for a drink of water.',
  advance: `Water reminder in ${ADVANCE_MINUTES} minutes`,
};
const FINAL_REMINDER_BODY = `${BODIES.reminder} Open Brimful to keep your reminders coming.`;

export function selectLogAmount(state: AppState): number {
  return state.quickAmounts[0]?.amountMl ?? getGlassAmount(selectUnit(state));
}

export function createNotificationRequests(
  { notifications, cutoff }: ReminderPlan,
  state: AppState,
): NotificationRequest[] {
  const amountMl = selectLogAmount(state);
  const title = `Log ${formatAmount(amountMl, selectDisplayFormat(state))}`;
  return notifications.map(({ id, reminder, kind, trigger }) => ({
    id,
    reminderId: reminder.id,
    kind,
    trigger,
    title: reminder.label,
    body: id === cutoff?.finalNotificationId ? FINAL_REMINDER_BODY : BODIES[kind],
    logButton: { title, amountMl },
  }));
}
