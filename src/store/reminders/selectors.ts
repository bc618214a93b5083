import { isGoalMet } from '@/domain/goals';
import { sumEntries } from '@/domain/intake';
import { getNextTriggerDate } from '@/domain/reminders/notifications';
import type { NotificationRequest } from '@/services/reminderScheduler';
import { memoizeLast } from '@/utils/memoizeLast';
import { selectTodayGoal } from '../selectors';
import type { AppState } from '../state';

export interface NextFiring extends Pick<NotificationRequest, 'kind' | 'title'> {
  fireAtMs: number;
}

const sumStoredEntries = memoizeLast(sumEntries);

const findNextFiring = memoizeLast((requests: NotificationRequest[], nowMs: number) => {
  const now = new Date(nowMs);
  let next: NextFiring | null = null;
  for (const { kind, title, trigger } of requests) {
    if (kind === 'advance') continue;
    const fireAtMs = getNextTriggerDate(trigger, now).getTime();
    if (fireAtMs > nowMs && (!next || fireAtMs < next.fireAtMs)) next = { kind, title, fireAtMs };
  }
  return next;
});

/** Uses stored entries only, so a sync starts after an entry's write and not during its tap. */
export function selectIsPausedToday(state: AppState): boolean {
  return (
    state.settings.pauseWhenGoalMet &&
    isGoalMet(sumStoredEntries(state.storedTodayEntries), selectTodayGoal(state))
  );
}

/** The next reminder or snooze that the system holds. `undefined` until that is known. */
export function selectNextFiring({
  pendingRequests,
  reminders,
  nowMs,
}: AppState): NextFiring | null | undefined {
  if (pendingRequests) return findNextFiring(pendingRequests, nowMs);
  return reminders.length === 0 ? null : undefined;
}

export function selectPendingRequests(state: AppState, reminderId: string): NotificationRequest[] {
  return state.pendingRequests?.filter((request) => request.reminderId === reminderId) ?? [];
}

/** Whether the reminder is switched off, but its notifications could not be cancelled. */
export function selectHasCancelFailed(state: AppState, reminderId: string): boolean {
  return (
    state.hasSyncFailed &&
    state.reminders.some(({ id, enabled }) => id === reminderId && !enabled) &&
    selectPendingRequests(state, reminderId).length > 0
  );
}
