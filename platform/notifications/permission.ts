import {
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import type { PermissionStatus } from '@/domain/model';
import type { ReminderScheduler } from '@/services/reminderScheduler';
import { isChannelBlocked } from './channel';

type PermissionManager = Pick<ReminderScheduler, 'getPermission' | 'requestPermission'>;

export function createPermissionManager(): PermissionManager {
  // Android 13 reports the same values before the first prompt and after the first refusal.
  let hasPrompted = false;

  async function toPermissionStatus({
    status,
    granted,
    canAskAgain,
    ios,
  }: NotificationPermissionsStatus): Promise<PermissionStatus> {
    if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) {
      return (await isChannelBlocked()) ? 'denied' : 'granted';
    }
    // On Android `granted` can be true while notifications are disabled, and no prompt appears.
    return canAskAgain && !granted && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),

    async requestPermission() {
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      hasPrompted = true;
      return toPermissionStatus(response);
    },
  };
}
