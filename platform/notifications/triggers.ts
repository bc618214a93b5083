import { millisecondsInSecond } from 'date-fns/constants';
import { type NotificationTriggerInput, SchedulableTriggerInputTypes } from 'expo-notifications';
import type { NotificationTrigger } from '@/domain/model';
import { CHANNEL_ID } from './channel';

export const IMMEDIATE_TRIGGER: NotificationTriggerInput = { channelId: CHANNEL_ID };

export function createTrigger(trigger: NotificationTrigger): NotificationTriggerInput {
  if (trigger.type === 'date') {
    // iOS truncates to whole seconds, and rejects the request if the result is in the past.
    const date = Math.ceil(trigger.fireAtMs / millisecondsInSecond) * millisecondsInSecond;
    return { type: SchedulableTriggerInputTypes.DATE, channelId: CHANNEL_ID, date };
  }

  const fields = {
    channelId: CHANNEL_ID,
    hour: Math.floor(trigger.minuteOfDay / 60),
    minute: trigger.minuteOfDay % 60,
  };
  if (trigger.type === 'daily') return { ...fields, type: SchedulableTriggerInputTypes.DAILY };
  // expo-notifications numbers weekdays from Sunday = 1.
  return { ...fields, type: SchedulableTriggerInputTypes.WEEKLY, weekday: trigger.weekday + 1 };
}
