import type { NotificationKind, NotificationTrigger, PermissionStatus } from '@/domain/model';

/** A call into the notification system that takes longer counts as failed. */
export const SCHEDULER_TIMEOUT_MS = 10_000;

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  /** Scheduling an id that is already pending replaces that notification. */
  id: string;
  reminderId: string;
  kind: NotificationKind;
  trigger: NotificationTrigger;
  /** The "Log …" button. Every notification also has a "Snooze" button. */
  logButton: { title: string; amountMl: number };
}

export interface PendingNotification {
  id: string;
  /** `null` if an earlier version of the app scheduled it. */
  request: NotificationRequest | null;
}

interface NotificationPress {
  /** The system may report one press several times, always with the same `pressId`. */
  pressId: string;
  notificationId: string;
  /** `null` for a notification from `showNotification`. */
  reminderId: string | null;
  deliveredAtMs: number;
}

export type NotificationAction = NotificationPress &
  ({ kind: 'log'; amountMl: number } | { kind: 'snooze' } | { kind: 'open' });

/** Never rejects. A background task must stay alive until the promise resolves. */
export type NotificationActionHandler = (action: NotificationAction) => Promise<void>;

export interface ReminderScheduler {
  /** Never prompts. `undetermined` means that `requestPermission` can still show a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the id of the pending notification. */
  schedule(request: NotificationRequest): Promise<string>;
  cancel(ids: readonly string[]): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Removes the reminders that are showing. Notifications from `showNotification` stay. */
  dismissDelivered(): Promise<void>;
  /** Registers the one handler. It also receives the press that launched the app. */
  onAction(handler: NotificationActionHandler): void;
  /** Shows a notification immediately, without buttons. */
  showNotification(text: NotificationText): Promise<void>;
}
