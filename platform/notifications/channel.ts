import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

/** Android stores the user's sound and importance choices under this id. */
export const CHANNEL_ID = 'reminders';

export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Drink reminders',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** The user can block the channel while the app's permission stays granted. */
export async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
