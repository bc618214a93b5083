import { isRunningInExpoGo } from 'expo';
import {
  type NotificationResponse,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

/** Android persists this name, and uses it to deliver a press while the app is closed. */
const TASK_NAME = 'notificationAction';

/** Expo Go has no task manager, and `isAvailableAsync` is always true where the module loads. */
export function supportsBackgroundTask(): boolean {
  return Platform.OS === 'android' && !isRunningInExpoGo();
}

/** Must be called while the bundle loads. The task runs until `handleResponse` resolves. */
export function defineBackgroundTask(
  handleResponse: (response: NotificationResponse) => Promise<void>,
): void {
  if (!supportsBackgroundTask()) return;
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(data);
  });
}

export async function registerBackgroundTask(): Promise<void> {
  if (supportsBackgroundTask()) await registerTaskAsync(TASK_NAME);
}
