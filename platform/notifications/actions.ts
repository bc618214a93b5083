import type { NotificationResponse } from 'expo-notifications';
import type { NotificationAction } from '@/services/reminderScheduler';
import { readNotificationData } from './notificationData';

export const SNOOZE_ACTION_ID = 'snooze';
const LOG_ACTION_PREFIX = 'log_';

/** A delivered notification keeps its button title, so its identifier must keep the amount. */
export function createLogActionId(amountMl: number): string {
  return `${LOG_ACTION_PREFIX}${amountMl}`;
}

export function parseAction({
  actionIdentifier,
  notification: { request, date },
}: NotificationResponse): NotificationAction {
  // `date` is the delivery time, which distinguishes the firings of a weekly notification.
  const pressId = `${request.identifier}|${date}|${actionIdentifier}`;

  if (actionIdentifier.startsWith(LOG_ACTION_PREFIX)) {
    const amountMl = Number(actionIdentifier.slice(LOG_ACTION_PREFIX.length));
    return { pressId, kind: 'log', amountMl };
  }
  const { reminderId } = readNotificationData(request.content);
  if (actionIdentifier === SNOOZE_ACTION_ID && reminderId !== undefined) {
    return { pressId, kind: 'snooze', reminderId };
  }
  return { pressId, kind: 'open' };
}
