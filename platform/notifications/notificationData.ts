import type { NotificationContent } from 'expo-notifications';
import type { NotificationRequest } from '@/services/reminderScheduler';

/** The fields that the system stores with a notification. */
type NotificationData = Pick<NotificationRequest, 'fingerprint' | 'reminderId'>;

export function createNotificationData({
  fingerprint,
  reminderId,
}: NotificationRequest): NotificationData {
  return { fingerprint, reminderId };
}

/** Android's background task receives `dataString`, unparsed JSON, instead of `data`. */
export function readNotificationData(
  content: NotificationContent & { dataString?: string },
): Partial<NotificationData> {
  return content.data ?? JSON.parse(content.dataString ?? '{}');
}
