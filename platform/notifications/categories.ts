import { setNotificationCategoryAsync } from 'expo-notifications';
import type { NotificationRequest } from '@/services/reminderScheduler';
import { createLogActionId, SNOOZE_ACTION_ID } from './actions';
import { supportsBackgroundTask } from './backgroundTask';

type LogButton = NotificationRequest['logButton'];

/** Unique to the title and amount. Punctuation is escaped: ":" and "-" break a category id. */
export function getCategoryId({ title, amountMl }: LogButton): string {
  const escapedTitle = title.replace(/[^a-z\d]/gi, (character) => `_${character.charCodeAt(0)}_`);
  return `reminder_${amountMl}_${escapedTitle}`;
}

export async function registerCategory(logButton: LogButton): Promise<void> {
  // Without the background task, a press that does not open the app can be lost.
  const options = { opensAppToForeground: !supportsBackgroundTask() };
  await setNotificationCategoryAsync(getCategoryId(logButton), [
    { identifier: createLogActionId(logButton.amountMl), buttonTitle: logButton.title, options },
    { identifier: SNOOZE_ACTION_ID, buttonTitle: 'Snooze', options },
  ]);
}
