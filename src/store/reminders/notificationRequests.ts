import { type AmountFormat, formatAmount } from '@/domain/amounts';
import type { NotificationKind } from '@/domain/model';
import type { ReminderPlan } from '@/domain/reminders/plan';
import { ADVANCE_MINUTES } from '@/domain/reminders/schedule';
import type { NotificationRequest } from '@/services/reminderScheduler';

const BODIES: Record<NotificationKind, string> = {
  reminder: 'Time for a drink of water.',
  snooze: 'Time for a drink of water.',
  advance: `Water reminder in ${ADVANCE_MINUTES} minutes`,
};
const FINAL_REMINDER_BODY = `${BODIES.reminder} Open Brimful to keep your reminders coming.`;

export function createNotificationRequests(
  plan: ReminderPlan,
  logAmountMl: number,
  format: AmountFormat,
): NotificationRequest[] {
  const logButton = { title: `Log ${formatAmount(logAmountMl, format)}`, amountMl: logAmountMl };
  return plan.occurrences.map(({ id, reminder, kind, fireAt, weekly }) => {
    const content = {
      title: reminder.label,
      body: id === plan.finalReminder?.id ? FINAL_REMINDER_BODY : BODIES[kind],
      logButton,
    };
    const fireAtMs = fireAt.getTime();
    const fingerprint = JSON.stringify([content, weekly ?? fireAtMs]);
    return { ...content, id, fingerprint, reminderId: reminder.id, kind, fireAtMs, weekly };
  });
}
