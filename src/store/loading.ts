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
    if (reportReadError(runtime, 'loadStoredData', error)) return;
    if (!(await checkForDamage(runtime, error))) store.setState({ loadStatus: 'unavailable' });
  }
}

/**
 * For a failure that damage may have caused without failing a statement, as when a stored value no
 * longer parses. Returns whether there was damage, which is then repaired or on screen.
 */
export async function checkForDamage(runtime: Runtime, cause: unknown): Promise<boolean> {
  try {
    const isRepaired = await runtime.repository.repairIfDamaged(cause);
    if (isRepaired) await loadStoredData(runtime);
    return isRepaired;
  } catch (error) {
    return reportReadError(runtime, 'checkForDamage', error);
  }
}
