import type { PermissionStatus } from '@/domain/model';
import { buildReminderPlan } from '@/domain/reminders/plan';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { updateSettingsSilently } from '../preferences';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { hasDayChanged } from '../today';
import { callScheduler } from './callScheduler';
import { createNotificationRequests } from './notificationRequests';
import { reconcileNotifications } from './reconcileNotifications';
import { selectIsPausedToday } from './selectors';
import { readSyncRecords, saveSyncRecords } from './syncRecords';

/** Makes the system's pending notifications match the plan. Runs never overlap or reject. */
export function syncReminders(runtime: Runtime): Promise<void> {
  const { logger, reminderSync, store } = runtime;
  return reminderSync.queue.enqueue(async () => {
    if (!selectCanSync(store.getState())) return;
    try {
      await runSync(runtime);
    } catch (error) {
      logger.logError('syncReminders', error);
      store.setState(({ reminders }) => ({
        failedReminderIds: reminders.map(({ id }) => id),
        completeUntilMs: null,
        hasSyncFailed: true,
      }));
    }
    if (store.getState().hasSyncFailed) {
      reminderSync.shouldRescheduleAll = true;
      reminderSync.dueAtMs = 0;
    }
  });
}

/** Without the stored reminders, whatever is pending is left as it is. */
export function selectCanSync({ loadStatus, profile }: AppState): boolean {
  return loadStatus === 'ready' && profile !== null;
}

/** Timers stop in the background, so a press can find yesterday's total in the state. */
export function isPausedNow(runtime: Runtime): boolean {
  return !hasDayChanged(runtime) && selectIsPausedToday(runtime.store.getState());
}

async function runSync(runtime: Runtime): Promise<void> {
  const { reminderSync, store } = runtime;
  const isPermitted = (await refreshPermission(runtime)) === 'granted';
  const records = await readSyncRecords(runtime);

  const state = store.getState();
  const plan = buildReminderPlan({
    reminders: state.reminders,
    snoozes: records.snoozes,
    quietHours: getQuietHours(state.settings),
    isPausedToday: isPausedNow(runtime),
    latestEntryAt: state.settings.skipAfterEntry ? records.latestEntryAt : null,
    answeredFirings: records.answeredFirings,
    now: new Date(),
  });
  const { shouldRescheduleAll } = reminderSync;
  reminderSync.shouldRescheduleAll = false;
  reminderSync.dueAtMs = plan.refreshAt?.getTime() ?? Infinity;
  reminderSync.hasAnsweredFiring = records.answeredFirings.length > 0;

  const requests = isPermitted ? createNotificationRequests(plan, state) : [];
  const result = await reconcileNotifications(runtime, requests, shouldRescheduleAll);
  const cutoff = isPermitted && result.failedReminderIds.length === 0 ? plan.cutoff : null;
  store.setState({ ...result, completeUntilMs: cutoff?.completeUntil.getTime() ?? null });

  await saveSyncRecords(runtime, records, plan.snoozes);
}

async function refreshPermission(runtime: Runtime): Promise<PermissionStatus> {
  const { scheduler, store } = runtime;
  const permission = await callScheduler(() => scheduler.getPermission());
  if (permission !== store.getState().settings.permission) {
    // The column only caches the system's answer, which is read again at the next launch.
    await updateSettingsSilently(runtime, 'savePermission', { permission });
  }
  return permission;
}
