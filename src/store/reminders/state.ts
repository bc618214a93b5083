import type { Reminder } from '@/domain/model';
import type { ReminderPlan } from '@/domain/reminders/plan';

export interface ReminderState {
  reminders: Reminder[];
  /** The plan that the system holds, or `null` if nothing could be scheduled. */
  scheduledPlan: ReminderPlan | null;
  /** Reminders for which the latest sync failed. */
  failedReminderIds: string[];
  /** Makes the next sync skip the diff. Set at launch, on resume and after a failed sync. */
  shouldRescheduleAll: boolean;
  /** Changes each time the body of a notification is tapped. */
  lastOpenPressId: string | null;
  /** The latest button press whose failure was reported to the user. */
  lastFailedPressId: string | null;
}

export const INITIAL_REMINDER_STATE: ReminderState = {
  reminders: [],
  scheduledPlan: null,
  failedReminderIds: [],
  shouldRescheduleAll: true,
  lastOpenPressId: null,
  lastFailedPressId: null,
};
