import { getNextMidnight, toDayKey } from '@/domain/days';
import { RepositoryOpenError } from '@/services/repository';
import type { Runtime } from './runtime';
import { loadToday, refreshToday } from './today';

/** Timers ignore changes to the clock and time zone, so the date is also checked this often. */
const CLOCK_CHECK_INTERVAL_MS = 60_000;

/** Loads the stored data and keeps it current for the lifetime of the JavaScript runtime. */
export function startRuntime(runtime: Runtime): Promise<void> {
  const loading = loadStoredData(runtime);
  runtime.device.onResume(() => {
    runtime.store.setState({ locale: runtime.device.getLocale() });
    void syncWithClock(runtime);
  });
  scheduleClockCheck(runtime);
  return loading;
}

/** Sets `loadStatus` to the outcome. After a failure it may be called again. */
export async function loadStoredData(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  try {
    await repository.open();
    const [preferences] = await Promise.all([repository.preferences.get(), loadToday(runtime)]);
    store.setState({ ...preferences, loadStatus: 'ready' });
  } catch (error) {
    const failure = error instanceof RepositoryOpenError ? error.failure : 'unavailable';
    store.setState({ loadStatus: failure });
  }
}

async function syncWithClock(runtime: Runtime): Promise<void> {
  const { device, repository, store } = runtime;
  if (device.hasStaleTimeZone()) {
    await repository.waitUntilIdle();
    await device.restartApp();
    return;
  }
  const { loadStatus, today } = store.getState();
  if (loadStatus === 'ready' && today !== toDayKey(new Date())) await refreshToday(runtime);
}

function scheduleClockCheck(runtime: Runtime): void {
  const now = new Date();
  const msUntilMidnight = getNextMidnight(now).getTime() - now.getTime();
  setTimeout(
    () => {
      void syncWithClock(runtime);
      scheduleClockCheck(runtime);
    },
    Math.min(msUntilMidnight, CLOCK_CHECK_INTERVAL_MS),
  );
}
