import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { type NotificationTriggerInput, SchedulableTriggerInputTypes } from 'expo-notifications';
import { Platform } from 'react-native';
import type { WeeklyTime } from '@/domain/model';
import type { NotificationRequest } from '@/services/reminderScheduler';
import { CHANNEL_ID } from './channel';

export const IMMEDIATE_TRIGGER: NotificationTriggerInput = { channelId: CHANNEL_ID };

export function createTrigger({
  weekly,
  kind,
  fireAtMs,
}: NotificationRequest): NotificationTriggerInput {
  if (weekly) return createWeeklyTrigger(weekly);
  const followsLocalTime =
    Platform.OS === 'ios' && kind !== 'snooze' && !isInRepeatedHour(fireAtMs);
  return followsLocalTime ? createCalendarTrigger(fireAtMs) : createDateTrigger(fireAtMs);
}

function createWeeklyTrigger({ weekday, hour, minute }: WeeklyTime): NotificationTriggerInput {
  return {
    type: SchedulableTriggerInputTypes.WEEKLY,
    channelId: CHANNEL_ID,
    // expo-notifications numbers weekdays from Sunday = 1.
    weekday: weekday + 1,
    hour,
    minute,
  };
}

/** iOS only. It has no time zone, so it keeps its local time after travel. */
function createCalendarTrigger(fireAtMs: number): NotificationTriggerInput {
  const date = new Date(fireAtMs);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    repeats: false,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

function createDateTrigger(fireAtMs: number): NotificationTriggerInput {
  return {
    type: SchedulableTriggerInputTypes.DATE,
    channelId: CHANNEL_ID,
    // iOS truncates to whole seconds, and rejects the request if the result is in the past.
    date: Math.ceil(fireAtMs / millisecondsInSecond) * millisecondsInSecond,
  };
}

/** When clocks go back, one local time matches two instants. */
function isInRepeatedHour(instantMs: number): boolean {
  const offsetBefore = new Date(instantMs - millisecondsInHour).getTimezoneOffset();
  const offsetAfter = new Date(instantMs + millisecondsInHour).getTimezoneOffset();
  return offsetBefore < offsetAfter;
}
