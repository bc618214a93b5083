import type { Reminder } from '@/domain/model';
import type { NotificationRequest } from '@/services/reminderScheduler';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

/** The outcome of the latest sync. */
export interface SyncResult {
  /** What the system holds, which after a failure differs from the plan. `null` until known. */
  pendingRequests: NotificationRequest[] | null;
  /** If the plan is cut and all of it is pending, the time up to which nothing is missing. */
  completeUntilMs: number | null;
  /** Reminders with a notification that could not be scheduled. */
  failedReminderIds: string[];
  /** Whether anything could not be scheduled or cancelled. */
  hasSyncFailed: boolean;
}

export interface ReminderState extends SyncResult {
  reminders: Reminder[];
  /** Changes each time the body of a notification is tapped. */
  lastOpenPressId: string | null;
  /** The latest button press whose failure was reported to the user. */
  lastFailedPressId: string | null;
}

export const INITIAL_REMINDER_STATE: ReminderState = {
  reminders: [],
  pendingRequests: null,
  completeUntilMs: null,
  failedReminderIds: [],
  hasSyncFailed: false,
  lastOpenPressId: null,
  lastFailedPressId: null,
};

/** What one sync leaves for the next. No screen shows it, so it is kept out of the store. */
export interface SyncControl {
  queue: TaskQueue;
  /** Makes the next sync skip the diff. Set at launch, on resume and after a failed sync. */
  shouldRescheduleAll: boolean;
  /** When to sync although no input has changed. */
  dueAtMs: number;
  /** Whether the plan skips a firing that the deletion of an entry would bring back. */
  hasAnsweredFiring: boolean;
}

export function createSyncControl(): SyncControl {
  return {
    queue: createTaskQueue(),
    shouldRescheduleAll: true,
    dueAtMs: Infinity,
    hasAnsweredFiring: false,
  };
}
