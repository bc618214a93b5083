import { toDayKey } from '@/domain/days';
import type { Reminder, Snooze } from '@/domain/model';
import { describeUpcomingTime } from '@/domain/reminders/descriptions';
import { hasFiringWithinMinute } from '@/domain/reminders/notifications';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { isReminderPaused } from '@/domain/reminders/skips';
import { createSnooze } from '@/domain/reminders/snoozes';
import type { NotificationAction, NotificationText } from '@/services/reminderScheduler';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { showMessage } from '../toasts';
import { selectPendingRequests } from './selectors';
import { showPressFailure } from './showPressFailure';
import { isPausedNow, syncReminders } from './sync';

export const SNOOZE_FAILURE: NotificationText = {
  title: 'Couldn’t snooze that reminder',
  body: 'Check Reminders for the next one.',
};

/** Stores the snooze, refreshes the plan, and reports whether the reminder will fire again. */
export async function handleSnoozePress(
  runtime: Runtime,
  { pressId, reminderId }: NotificationAction,
  pressedAt: Date,
): Promise<void> {
  const { repository, store } = runtime;
  const { reminders, settings, locale } = store.getState();
  const reminder = reminders.find(({ id, enabled }) => id === reminderId && enabled);
  const snooze = reminder ? createSnooze(reminder, getQuietHours(settings), pressedAt) : null;

  const isNewPress = await repository.reminders.recordPress(pressId, { kind: 'snooze', snooze });
  await syncReminders(runtime);
  if (!isNewPress) return;

  if (snooze && isSnoozePending(snooze, store.getState())) {
    const time = describeUpcomingTime(new Date(snooze.fireAt), toDayKey(pressedAt), locale);
    showMessage(runtime, 'info', `Snoozed until ${time}`);
    return;
  }
  // Otherwise a later sync would schedule the snooze that the user was told had failed.
  if (snooze) await repository.reminders.deleteSnooze(snooze.id);
  await showPressFailure(runtime, describeFailure(runtime, reminder));
}

/** A firing of the same reminder may stand in for the snooze. */
function isSnoozePending({ reminderId, fireAt }: Snooze, state: AppState): boolean {
  return selectPendingRequests(state, reminderId).some(({ trigger }) =>
    hasFiringWithinMinute(trigger, Date.parse(fireAt)),
  );
}

function describeFailure(runtime: Runtime, reminder: Reminder | undefined): NotificationText {
  const title = 'That reminder can’t be snoozed';
  if (!reminder) return { title, body: 'It’s switched off or deleted.' };
  if (runtime.store.getState().settings.permission !== 'granted') {
    return { title, body: 'Notifications are off.' };
  }
  const isPaused = isReminderPaused(reminder, isPausedNow(runtime));
  return isPaused ? { title, body: 'It’s resting until tomorrow.' } : SNOOZE_FAILURE;
}
