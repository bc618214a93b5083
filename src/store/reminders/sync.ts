import { shallow } from 'zustand/vanilla/shallow';
import { toTimestamp } from '@/domain/days';
import type { PermissionStatus, Snooze } from '@/domain/model';
import { getGlassAmount } from '@/domain/preferredAmounts';
import { buildReminderPlan, type ReminderPlan } from '@/domain/reminders/plan';
import { getQuietHours } from '@/domain/reminders/quietHours';
import type { ReminderRepository, StoredReminder } from '@/services/reminderRepository';
import type { NotificationRequest } from '@/services/reminderScheduler';
import type { Runtime } from '../runtime';
import {
  selectDisplayFormat,
  selectIsPausedToday,
  selectIsStoredTotalMet,
  selectUnit,
} from '../selectors';
import type { AppState } from '../state';
import { hasDayChanged } from '../today';
import { createNotificationRequests } from './notificationRequests';
import { reconcileNotifications } from './reconcileNotifications';

/** Syncs whenever an input of the plan changes, which includes the load at launch. */
export function watchReminderInputs(runtime: Runtime): void {
  let previousInputs = selectSyncInputs(runtime.store.getState());
  runtime.store.subscribe((state) => {
    const inputs = selectSyncInputs(state);
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    void syncReminders(runtime);
  });
}

/** Makes the system's pending notifications match the plan. Runs never overlap or reject. */
export function syncReminders(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  return runtime.reminderSyncQueue.enqueue(async () => {
    if (!store.getState().profile) return;
    try {
      await runSync(runtime);
    } catch {
      store.setState(({ reminders }) => ({
        scheduledPlan: null,
        failedReminderIds: reminders.map(({ id }) => id),
        shouldRescheduleAll: true,
      }));
    }
  });
}

function selectLogAmount(state: AppState): number {
  return state.quickAmounts[0]?.amountMl ?? getGlassAmount(selectUnit(state));
}

function selectSyncInputs(state: AppState): unknown[] {
  const { quietEnabled, quietStart, quietEnd, pauseWhenGoalMet } = state.settings;
  return [
    state.profile !== null,
    state.reminders,
    state.today,
    quietEnabled,
    quietStart,
    quietEnd,
    pauseWhenGoalMet,
    selectIsStoredTotalMet(state),
    selectLogAmount(state),
    selectUnit(state),
  ];
}

async function runSync(runtime: Runtime): Promise<void> {
  const { repository, scheduler, store } = runtime;
  const isPermitted = (await refreshPermission(runtime)) === 'granted';
  const [reminders, snoozes] = await Promise.all([
    repository.reminders.list(),
    repository.reminders.listSnoozes(),
  ]);

  const state = store.getState();
  const now = new Date();
  const plan = buildReminderPlan({
    reminders,
    snoozes,
    quietHours: getQuietHours(state.settings),
    isPausedToday: !hasDayChanged(runtime) && selectIsPausedToday(state),
    now,
  });
  const requests = isPermitted
    ? createNotificationRequests(plan, selectLogAmount(state), selectDisplayFormat(state))
    : [];

  store.setState({ shouldRescheduleAll: false });
  const failedRequests = await reconcileNotifications(
    scheduler,
    requests,
    state.shouldRescheduleAll,
  );
  store.setState({
    scheduledPlan: isPermitted ? plan : null,
    failedReminderIds: failedRequests.map(({ reminderId }) => reminderId),
  });
  if (failedRequests.length > 0) store.setState({ shouldRescheduleAll: true });

  // The notifications are in place whether or not these writes succeed, and the next run retries.
  const scheduledRequests = requests.filter((request) => !failedRequests.includes(request));
  await Promise.allSettled([
    saveNotificationIds(repository.reminders, reminders, scheduledRequests),
    saveSnoozeTimes(repository.reminders, snoozes, plan),
  ]);
}

async function refreshPermission({
  repository,
  scheduler,
  store,
}: Runtime): Promise<PermissionStatus> {
  const permission = await scheduler.getPermission();
  if (permission !== store.getState().settings.permission) {
    store.setState(({ settings }) => ({ settings: { ...settings, permission } }));
    // The column only caches the system's answer, which is read again at the next launch.
    await repository.preferences.updateSettings({ permission }).catch(() => undefined);
  }
  return permission;
}

async function saveNotificationIds(
  repository: ReminderRepository,
  reminders: readonly StoredReminder[],
  scheduledRequests: readonly NotificationRequest[],
): Promise<void> {
  for (const reminder of reminders) {
    const notificationIds = scheduledRequests
      .filter(({ reminderId }) => reminderId === reminder.id)
      .map(({ id }) => id);
    if (!shallow(notificationIds, reminder.notificationIds)) {
      await repository.update(reminder.id, { notificationIds });
    }
  }
}

async function saveSnoozeTimes(
  repository: ReminderRepository,
  snoozes: readonly Snooze[],
  plan: ReminderPlan,
): Promise<void> {
  for (const snooze of snoozes) {
    const occurrence = plan.occurrences.find(({ id }) => id === snooze.id);
    if (!occurrence) {
      await repository.deleteSnooze(snooze.id);
    } else if (occurrence.fireAt.getTime() !== Date.parse(snooze.fireAt)) {
      await repository.moveSnooze(snooze.id, toTimestamp(occurrence.fireAt));
    }
  }
}
