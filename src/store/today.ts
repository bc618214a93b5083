import { shiftDay, toDayKey } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { USAGE_WINDOW_DAYS } from '@/domain/preferredAmounts';
import type { Repository } from '@/services/repository';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';
import type { AppState } from './state';

const READ_ERROR = 'Couldn’t read your latest drinks.';

type RecentHistory = Pick<AppState, 'streakBeforeToday' | 'amountUsage'>;

async function readRecentHistory(repository: Repository, today: DayKey): Promise<RecentHistory> {
  const [streakBeforeToday, amountUsage] = await Promise.all([
    repository.statistics.countStreakEndingOn(shiftDay(today, -1)),
    repository.entries.listAmountUsage({
      firstDay: shiftDay(today, 1 - USAGE_WINDOW_DAYS),
      lastDay: today,
    }),
  ]);
  return { streakBeforeToday, amountUsage };
}

/** Reads the current day from the clock and loads everything that Today shows. */
export async function loadToday({ repository, store }: Runtime): Promise<void> {
  const today = toDayKey(new Date());
  // Queued together, so no write can complete between these reads and the state update.
  const [recentHistory, storedTodayEntries] = await Promise.all([
    readRecentHistory(repository, today),
    repository.entries.listByDay(today),
  ]);
  store.setState({ ...recentHistory, today, storedTodayEntries });
}

export function hasDayChanged({ store }: Runtime): boolean {
  return store.getState().today !== toDayKey(new Date());
}

/** Moves to the new day if the date has changed; otherwise updates the streak and amount usage. */
export async function refreshToday(runtime: Runtime): Promise<void> {
  const { repository, store } = runtime;
  await attemptTask(runtime, READ_ERROR, async () => {
    if (hasDayChanged(runtime)) await loadToday(runtime);
    else store.setState(await readRecentHistory(repository, store.getState().today));
  });
}
