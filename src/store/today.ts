import { shiftDay, toDayKey } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { type AmountUsage, USAGE_WINDOW_DAYS } from '@/domain/preferredAmounts';
import type { Repository } from '@/services/repository';
import { showMessage } from './notices';
import { reportReadError } from './readFailures';
import type { Runtime } from './runtime';

export function readAmountUsage(repository: Repository, today: DayKey): Promise<AmountUsage[]> {
  const firstDay = shiftDay(today, 1 - USAGE_WINDOW_DAYS);
  return repository.entries.listAmountUsage({ firstDay, lastDay: today });
}

export function hasDayChanged({ store }: Runtime): boolean {
  return store.getState().today !== toDayKey(new Date());
}

/** Updates the streak and amount usage, and moves to the new day if the date has changed. */
export async function refreshToday(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  const today = toDayKey(new Date());
  try {
    // Queued together, so no write can complete between these reads and the state update.
    const [streakBeforeToday, amountUsage, newDayEntries] = await Promise.all([
      repository.statistics.countStreakEndingOn(shiftDay(today, -1)),
      readAmountUsage(repository, today),
      today === store.getState().today ? null : repository.entries.listByDay(today),
    ]);
    store.setState((state) => ({
      today,
      streakBeforeToday,
      amountUsage,
      storedTodayEntries: newDayEntries ?? state.storedTodayEntries,
    }));
  } catch (error) {
    if (reportReadError(runtime, 'refreshToday', error)) return;
    showMessage(runtime, 'error', 'Couldn’t read your latest drinks.');
  }
}
