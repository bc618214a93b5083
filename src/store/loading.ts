import { RepositoryOpenError } from '@/services/repository';
import type { Runtime } from './runtime';
import { loadToday } from './today';

/** Sets `loadStatus` to the outcome. After a failure it may be called again. */
export async function loadStoredData(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  try {
    await repository.open();
    const [preferences, reminders] = await Promise.all([
      repository.preferences.get(),
      repository.reminders.list(),
      loadToday(runtime),
    ]);
    store.setState({ ...preferences, reminders, loadStatus: 'ready' });
  } catch (error) {
    const failure = error instanceof RepositoryOpenError ? error.failure : 'unavailable';
    store.setState({ loadStatus: failure });
  }
}
