// Fakes of the native modules under expo-notifications and expo-task-manager.

import { IS_ANDROID } from '../platforms';
import { createAndroidPermissionsModule, createIosPermissionsModule } from './nativePermissions';

export const TASK_EVENT = 'TaskManager.executeTask';

/** Android returns `data` as the JSON text `dataString`. */
export function serializeRequest({ identifier, content: { data, ...content } }) {
  const payload = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data: data ?? {} };
  return { identifier, content: { ...content, ...payload } };
}

function createEventEmitter(moduleName) {
  const subscriptions = new Set();
  return {
    __expo_module_name__: moduleName,
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, event) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(event);
      }
    },
  };
}

function createSchedulerModule(system) {
  return {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const request = { identifier, content, trigger };
      const isDateTrigger = trigger?.type === 'date';
      if (
        !IS_ANDROID &&
        isDateTrigger &&
        Math.floor(trigger.timestamp / 1000) <= Date.now() / 1000
      ) {
        throw new Error(`iOS requires a positive interval: timestamp=${trigger.timestamp}`);
      }

      if (trigger === null || trigger.type === 'channel') system.receiveRequest(request);
      else if (isDateTrigger && trigger.timestamp < Date.now()) system.pending.delete(identifier);
      else system.armRequest(request);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => system.pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () =>
      [...system.pending.values()].map(serializeRequest),
  };
}

/** The modules of one JavaScript runtime, by native name. Their state is in `system`. */
export function createNativeModules(system) {
  return {
    ExpoNotificationScheduler: createSchedulerModule(system),
    ExpoNotificationPermissionsModule: IS_ANDROID
      ? createAndroidPermissionsModule(system)
      : createIosPermissionsModule(system),
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (channelId) => system.channels.get(channelId) ?? null,
      async setNotificationChannelAsync(channelId, channel) {
        await system.recordSetupCall('channel');
        if (system.androidApiLevel < 26 || system.channels.has(channelId)) return;
        system.channels.set(channelId, channel);
      },
    },
    ExpoNotificationCategoriesModule: {
      // iOS reads the whole set, suspends, then writes the whole set.
      async setNotificationCategoryAsync(categoryId, actions) {
        await system.recordSetupCall('category');
        const categories = IS_ANDROID ? system.categories : await new Map(system.categories);
        system.categories = categories.set(categoryId, actions);
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () =>
        [...system.delivered.values()].map(({ notification }) => notification),
      dismissNotificationAsync: async (identifier) => system.dismissNotification(identifier),
    },
    ExpoNotificationsHandlerModule: {
      ...createEventEmitter('ExpoNotificationsHandlerModule'),
      async handleNotificationAsync(identifier, { shouldShowBanner, shouldPlaySound }) {
        if (shouldShowBanner && (shouldPlaySound || !IS_ANDROID)) system.bannerIds.push(identifier);
      },
    },
    ExpoNotificationsEmitter: {
      ...createEventEmitter('ExpoNotificationsEmitter'),
      getLastNotificationResponse: () => system.lastResponse,
      clearLastNotificationResponse() {
        system.lastResponse = null;
      },
    },
    ExpoBackgroundNotificationTasksModule: {
      async registerTaskAsync(taskName) {
        await system.recordSetupCall('task');
        system.taskName = taskName;
      },
    },
    ExpoTaskManager: {
      ...createEventEmitter('ExpoTaskManager'),
      EVENT_NAME: TASK_EVENT,
      async notifyTaskFinishedAsync() {
        system.runningTaskCount -= 1;
      },
    },
    // The library requires these at import, although the app never calls them.
    ExpoNotificationChannelGroupManager: {},
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
}
