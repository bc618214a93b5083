import { getNextMinute } from '@/domain/days';
import { loadStoredData } from './loading';
import { watchForDamage } from './recovery';
import { dismissDeliveredReminders, watchDismissalTriggers } from './reminders/dismissal';
import { handleNotificationAction } from './reminders/notificationActions';
import { syncReminders } from './reminders/sync';
import { scheduleDueSync, watchPlanInputs } from './reminders/syncTriggers';
import type { Runtime } from './runtime';
import { hasDayChanged, refreshToday } from './today';

/** Loads the stored data and keeps it current for the lifetime of the JavaScript runtime. */
export function startRuntime(runtime: Runtime): Promise<void> {
  const { device, scheduler } = runtime;
  watchForDamage(runtime);
  watchPlanInputs(runtime);
  watchDismissalTriggers(runtime);
  const initialLoad = loadStoredData(runtime);

  scheduler.onAction(async (action) => {
    const pressedAt = new Date();
    const dismissal = dismissDeliveredReminders(runtime);
    await initialLoad;
    await handleNotificationAction(runtime, action, pressedAt);
    await dismissal;
  });
  device.onResume(() => void handleResume(runtime));
  scheduleClockCheck(runtime);
  return initialLoad;
}

async function handleResume(runtime: Runtime): Promise<void> {
  void dismissDeliveredReminders(runtime);
  runtime.store.setState({ locale: runtime.device.getLocale() });
  // Android keeps an alarm inexact until it is scheduled again after the user allows exact ones.
  runtime.reminderSync.shouldRescheduleAll = true;
  await syncWithClock(runtime);
  await syncReminders(runtime);
}

async function syncWithClock(runtime: Runtime): Promise<void> {
  const { device, logger, repository, store } = runtime;
  store.setState({ nowMs: Date.now() });
  if (device.getChangedTimeZone() !== null) {
    await repository.waitUntilIdle();
    // If the restart fails, the app continues in the old zone and the next check tries again.
    await device.restartApp().catch((error) => logger.logError('restartApp', error));
  }
  if (store.getState().loadStatus === 'ready' && hasDayChanged(runtime)) {
    await refreshToday(runtime);
  }
}

/** Runs at the start of every minute, which includes midnight. */
function scheduleClockCheck(runtime: Runtime): void {
  const delayMs = getNextMinute(new Date()).getTime() - Date.now();
  setTimeout(() => {
    void syncWithClock(runtime);
    scheduleDueSync(runtime);
    scheduleClockCheck(runtime);
  }, delayMs);
}
