import type { NotificationContent } from 'expo-notifications';
import type { NotificationRequest } from '@/services/reminderScheduler';

/** What the system stores with a notification. Version 1.0 stored no `requestJson`. */
type NotificationData = { reminderId: string; requestJson: string };

export function createNotificationData(request: NotificationRequest): NotificationData {
  // As text, because iOS returns the keys of an object in any order.
  return { reminderId: request.reminderId, requestJson: JSON.stringify(request) };
}

export function readReminderId(content: NotificationContent): string | null {
  return readData(content).reminderId ?? null;
}

export function readRequest(content: NotificationContent): NotificationRequest | null {
  const { requestJson } = readData(content);
  return requestJson === undefined ? null : JSON.parse(requestJson);
}

/** Android's background task receives `dataString`, unparsed JSON, instead of `data`. */
function readData(
  content: NotificationContent & { dataString?: string },
): Partial<NotificationData> {
  return content.data ?? JSON.parse(content.dataString ?? '{}');
}
