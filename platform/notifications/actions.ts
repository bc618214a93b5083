import { millisecondsInSecond } from 'date-fns/constants';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAction } from '@/services/reminderScheduler';
import { readReminderId } from './notificationData';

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
  const press = {
    // `date` is the delivery time, which distinguishes the firings of a repeating notification.
    pressId: `${request.identifier}|${date}|${actionIdentifier}`,
    notificationId: request.identifier,
    reminderId: readReminderId(request.content),
    deliveredAtMs: Platform.OS === 'ios' ? date * millisecondsInSecond : date,
  };

  if (actionIdentifier.startsWith(LOG_ACTION_PREFIX)) {
    const amountMl = Number(actionIdentifier.slice(LOG_ACTION_PREFIX.length));
    return { ...press, kind: 'log', amountMl };
  }
  return { ...press, kind: actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open' };
}
