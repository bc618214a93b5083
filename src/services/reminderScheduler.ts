import type { NotificationKind, PermissionStatus, WeeklyTime } from '@/domain/model';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  /** Scheduling an id that is already pending replaces that notification. */
  id: string;
  /** Changes whenever anything that the user would see changes. `listPending` returns it. */
  fingerprint: string;
  reminderId: string;
  kind: NotificationKind;
  /** The next firing, in epoch milliseconds. */
  fireAtMs: number;
  /** Repeats at this local time every week. `null` fires once, at `fireAtMs`. */
  weekly: WeeklyTime | null;
  /** The "Log …" button. Every notification also has a "Snooze" button. */
  logButton: { title: string; amountMl: number };
}

export type PendingNotification = Pick<NotificationRequest, 'id' | 'fingerprint'>;

/** The system may report one press several times, always with the same `pressId`. */
export type NotificationAction = { pressId: string } & (
  { kind: 'log'; amountMl: number } | { kind: 'snooze'; reminderId: string } | { kind: 'open' }
);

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
  /** Registers the one handler. It also receives the press that launched the app. */
  onAction(handler: NotificationActionHandler): void;
  /** Shows a notification immediately, without buttons. */
  showNotification(text: NotificationText): Promise<void>;
}
