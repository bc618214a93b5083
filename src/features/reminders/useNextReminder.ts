import type { Occurrence } from '@/domain/reminders/occurrences';
import { findNextReminder } from '@/domain/reminders/plan';
import { useAppState } from '@/store/hooks';
import { useCurrentMinute } from '../clock/useCurrentMinute';

/** The next reminder or snooze that the system holds. `undefined` until the first sync ends. */
export function useNextReminder(): Occurrence | null | undefined {
  const now = useCurrentMinute();
  const plan = useAppState((state) => state.scheduledPlan);
  const failedReminderIds = useAppState((state) => state.failedReminderIds);
  if (!plan && failedReminderIds.length === 0) return undefined;

  const deliverable = (plan?.occurrences ?? []).filter(
    ({ reminder }) => !failedReminderIds.includes(reminder.id),
  );
  return findNextReminder(deliverable, now);
}
