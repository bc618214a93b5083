import { toDayKey } from '@/domain/days';
import { reportReadError } from './readFailures';
import type { Runtime } from './runtime';
import { readAmountUsage, refreshToday } from './today';

/** Sets `loadStatus` to the outcome. After a failure it may be called again. */
export async function loadStoredData(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  try {
    await repository.open();
    const today = toDayKey(new Date());
    const [preferences, reminders, storedTodayEntries, amountUsage] = await Promise.all([
      repository.preferences.get(),
      repository.reminders.list(),
      repository.entries.listByDay(today),
      readAmountUsage(repository, today),
    ]);
    store.setState({
      ...preferences,
      reminders,
      today,
      storedTodayEntries,
      amountUsage,
      loadStatus: 'ready',
    });
    // Counting the streak takes longer as it grows, so launch does not wait for it.
    void refreshToday(runtime);
  } catch (error) {
    if (!reportReadError(runtime, 'loadStoredData', error))
      store.setState({ loadStatus: 'unavailable' });
  }
}
