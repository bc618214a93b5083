import { shiftDay, toDayKey } from '@/domain/days';
import { USAGE_WINDOW_DAYS } from '@/domain/preferredAmounts';
import type { Repository } from '@/services/repository';
import { reportReadError } from './readFailures';
import type { Runtime } from './runtime';
import type { TodayState } from './state';
import { showMessage } from './toasts';

/** With today, these make a week. */
export const RECENT_DAY_COUNT = 6;

export async function readTodayState({ entries, statistics }: Repository): Promise<TodayState> {
  const today = toDayKey(new Date());
  const lastDay = shiftDay(today, -1);
  // Queued together, so that no write runs between them.
  const [streakBeforeToday, usageBeforeToday, recentDayTotals, storedTodayEntries] =
    await Promise.all([
      statistics.countStreakEndingOn(lastDay),
      entries.listAmountUsage({ firstDay: shiftDay(today, 1 - USAGE_WINDOW_DAYS), lastDay }),
      statistics.listDayTotals({ firstDay: shiftDay(today, -RECENT_DAY_COUNT), lastDay }),
      entries.listByDay(today),
    ]);
  return { today, streakBeforeToday, usageBeforeToday, recentDayTotals, storedTodayEntries };
}

export function hasDayChanged({ store }: Runtime): boolean {
  return store.getState().today !== toDayKey(new Date());
}

/** Reads what Today shows again, for the current date. */
export async function refreshToday(runtime: Runtime): Promise<void> {
  try {
    runtime.store.setState(await readTodayState(runtime.repository));
  } catch (error) {
    if (reportReadError(runtime, 'refreshToday', error)) return;
    showMessage(runtime, 'error', 'Couldn’t read your latest drinks.');
  }
}
