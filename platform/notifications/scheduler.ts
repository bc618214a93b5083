import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPresentedNotificationsAsync,
  type NotificationBehavior,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { ReminderScheduler } from '@/services/reminderScheduler';
import { registerBackgroundTask } from './backgroundTask';
import { getCategoryId, registerCategory } from './categories';
import { createChannel } from './channel';
import { createNotificationData, readReminderId, readRequest } from './notificationData';
import { createPermissionManager } from './permission';
import { subscribeToResponses } from './responses';
import { createSetupRunner } from './setupRunner';
import { createTrigger, IMMEDIATE_TRIGGER } from './triggers';

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createNotificationScheduler(): ReminderScheduler {
  const permissionManager = createPermissionManager();
  const runSetupStep = createSetupRunner();
  const ensureChannel = (): Promise<void> => runSetupStep('channel', createChannel);

  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    getPermission: permissionManager.getPermission,

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      return permissionManager.requestPermission();
    },

    async schedule(request) {
      const { id, title, body, logButton, trigger } = request;
      const categoryIdentifier = getCategoryId(logButton);
      await ensureChannel();
      await runSetupStep('backgroundTask', registerBackgroundTask);
      await runSetupStep(categoryIdentifier, () => registerCategory(logButton));

      // `fireAtMs` can pass while a plan is being applied. iOS would reject the request.
      if (trigger.type === 'date' && trigger.fireAtMs <= Date.now()) return id;

      return scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          categoryIdentifier,
          data: createNotificationData(request),
        },
        trigger: createTrigger(trigger),
      });
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },

    async listPending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        request: readRequest(content),
      }));
    },

    async dismissDelivered() {
      const notifications = await getPresentedNotificationsAsync();
      await Promise.all(
        notifications
          .filter(({ request }) => readReminderId(request.content) !== null)
          .map(({ request }) => dismissNotificationAsync(request.identifier)),
      );
    },

    onAction: subscribeToResponses,

    async showNotification({ title, body }) {
      await ensureChannel();
      await scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: IMMEDIATE_TRIGGER,
      });
    },
  };
}
