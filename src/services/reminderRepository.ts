import type { Reminder, Snooze, WaterEntry } from '@/domain/model';

export type StoredReminder = Reminder & { notificationIds: string[] };

/** What a notification button stores. */
export type PressEffect = { entry: WaterEntry } | { snooze: Snooze };

export interface ReminderRepository {
  /** In creation order. */
  list(): Promise<StoredReminder[]>;
  insert(reminder: Reminder): Promise<void>;
  /** Sets only the given fields. Rejects if no row has `id`. */
  update(id: string, changes: Partial<StoredReminder>): Promise<void>;
  /** Also deletes the reminder's snoozes. */
  delete(id: string): Promise<void>;
  listSnoozes(): Promise<Snooze[]>;
  moveSnooze(id: string, fireAt: Snooze['fireAt']): Promise<void>;
  deleteSnooze(id: string): Promise<void>;
  /** Stores `pressId` and `effect` together. Returns `false`, storing nothing, for a repeat. */
  recordPress(pressId: string, effect: PressEffect): Promise<boolean>;
}
