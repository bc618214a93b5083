import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createTaskQueue } from '@/utils/taskQueue';
import type { NotificationActionHandler } from '@/services/reminderScheduler';
import { parseAction } from './actions';
import { defineBackgroundTask } from './backgroundTask';

/** Connects `handler` to the listener, the background task and the response from before launch. */
export function subscribeToResponses(handler: NotificationActionHandler): void {
  // The queue keeps the task alive while an earlier report of its press is still being handled.
  const queue = createTaskQueue();

  function handleResponse(response: NotificationResponse): Promise<void> {
    const action = parseAction(response);
    // Android leaves a notification showing after a button press. A failed dismissal is harmless.
    if (Platform.OS === 'android' && action.kind !== 'open') {
      dismissNotificationAsync(response.notification.request.identifier).catch(() => undefined);
    }
    return queue.enqueue(() => handler(action));
  }

  defineBackgroundTask(handleResponse);
  addNotificationResponseReceivedListener(handleResponse);

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    void handleResponse(launchResponse);
    clearLastNotificationResponse();
  }
}
