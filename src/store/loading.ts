import { reportReadError } from './readFailures';
import type { Runtime } from './runtime';
import { readTodayState } from './today';

/** Sets `loadStatus` to the outcome. After a failure it may be called again. */
export async function loadStoredData(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  try {
    await repository.open();
    const [preferences, reminders, todayState] = await Promise.all([
      repository.preferences.get(),
      repository.reminders.list(),
      readTodayState(repository),
    ]);
    store.setState({ ...preferences, ...todayState, reminders, loadStatus: 'ready' });
  } catch (error) {
    if (!reportReadError(runtime, 'loadStoredData', error)) await diagnoseFailure(runtime, error);
  }
}

/** Damage can fail a load without failing a statement, as when a stored value no longer parses. */
async function diagnoseFailure(runtime: Runtime, cause: unknown): Promise<void> {
  try {
    if (await runtime.repository.repairIfDamaged(cause)) return await loadStoredData(runtime);
  } catch (error) {
    if (reportReadError(runtime, 'repairIfDamaged', error)) return;
  }
  runtime.store.setState({ loadStatus: 'unavailable' });
}
