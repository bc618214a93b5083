import type { AnsweredFiring, Reminder, Snooze, Timestamp, WaterEntry } from '@/domain/model';

export type StoredReminder = Reminder & { notificationIds: string[] };

/** What a sync needs beyond the reminders themselves. */
export interface SyncRecords {
  snoozes: Snooze[];
  /** Those that are yet to fire and whose entry exists. */
  answeredFirings: AnsweredFiring[];
  /** The time of the newest entry of the last day or two, ignoring any in the future. */
  latestEntryAt: Timestamp | null;
  /** By reminder id. */
  notificationIds: Record<string, string[]>;
}

/** What a notification button stores. `log` also deletes the snoozes of `reminderId`. */
export type PressEffect =
  | {
      kind: 'log';
      entry: WaterEntry;
      reminderId: string | null;
      answeredFiring: AnsweredFiring | null;
    }
  | { kind: 'snooze'; snooze: Snooze | null };

export interface ReminderRepository {
  /** In creation order. */
  list(): Promise<StoredReminder[]>;
  insert(reminder: Reminder): Promise<void>;
  /** Sets only the given fields. Rejects if no row has `id`. */
  update(id: string, changes: Partial<Reminder>): Promise<void>;
  /** Also deletes the reminder's snoozes. Returns the deleted row, or `null` if none has `id`. */
  delete(id: string): Promise<StoredReminder | null>;
  /** Inserts a deleted row at `index` of the list. */
  restore(reminder: StoredReminder, index: number): Promise<void>;
  readSyncRecords(now: Date): Promise<SyncRecords>;
  /** Sets the ids of the given reminders only, and ignores reminders that no longer exist. */
  updateNotificationIds(notificationIds: SyncRecords['notificationIds']): Promise<void>;
  moveSnooze(id: string, fireAt: Snooze['fireAt']): Promise<void>;
  deleteSnooze(id: string): Promise<void>;
  /** Stores `pressId` and `effect` together. Returns `false`, storing nothing, for a repeat. */
  recordPress(pressId: string, effect: PressEffect): Promise<boolean>;
  /** Deletes what `recordPress` stored about presses that can no longer be repeated. */
  prunePresses(): Promise<void>;
}
