import { getNextMinute } from '@/domain/days';
import { loadStoredData } from './loading';
import { handleNotificationAction } from './reminders/notificationActions';
import { syncReminders, watchReminderInputs } from './reminders/sync';
import type { Runtime } from './runtime';
import { hasDayChanged, refreshToday } from './today';

/** Loads the stored data and keeps it current for the lifetime of the JavaScript runtime. */
export function startRuntime(runtime: Runtime): Promise<void> {
  const { device, scheduler } = runtime;
  watchReminderInputs(runtime);
  const initialLoad = loadStoredData(runtime);

  scheduler.onAction(async (action) => {
    const pressedAt = new Date();
    await initialLoad;
    await handleNotificationAction(runtime, action, pressedAt);
  });
  device.onResume(() => void handleResume(runtime));
  scheduleClockCheck(runtime);
  return initialLoad;
}

async function handleResume(runtime: Runtime): Promise<void> {
  // Android keeps an alarm inexact until it is scheduled again after the user allows exact ones.
  runtime.store.setState({ locale: runtime.device.getLocale(), shouldRescheduleAll: true });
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
    scheduleClockCheck(runtime);
  }, delayMs);
}
