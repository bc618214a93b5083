import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { createTaskQueue } from '@/utils/taskQueue';
import type { NotificationActionHandler } from '@/services/reminderScheduler';
import { parseAction } from './actions';
import { defineBackgroundTask } from './backgroundTask';

/** Connects `handler` to the listener, the background task and the response from before launch. */
export function subscribeToResponses(handler: NotificationActionHandler): void {
  // The queue keeps the task alive while an earlier report of its press is still being handled.
  const queue = createTaskQueue();

  function handleResponse(response: NotificationResponse): Promise<void> {
    return queue.enqueue(() => handler(parseAction(response)));
  }

  defineBackgroundTask(handleResponse);
  addNotificationResponseReceivedListener(handleResponse);

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    void handleResponse(launchResponse);
    clearLastNotificationResponse();
  }
}
