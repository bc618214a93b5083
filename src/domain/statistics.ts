import type { DayKey, DayRange, Weekday } from './model';
import { listDays, listMonthStarts } from './periods';

export interface Consumption {
  totalMl: number;
  /** The days that have at least one entry. */
  loggedDayCount: number;
}

export interface PeriodSummary extends Consumption {
  metDayCount: number;
}

export interface DayTotal {
  dayKey: DayKey;
  totalMl: number;
}

export interface MonthTotal extends PeriodSummary {
  monthStart: DayKey;
}

export interface HourTotal {
  hour: number;
  totalMl: number;
}

export interface WeekdayTotal extends Consumption {
  weekday: Weekday;
}

export const EMPTY_SUMMARY: PeriodSummary = { totalMl: 0, loggedDayCount: 0, metDayCount: 0 };

export function combineSummaries(summaries: readonly PeriodSummary[]): PeriodSummary {
  return summaries.reduce(
    (combined, summary) => ({
      totalMl: combined.totalMl + summary.totalMl,
      loggedDayCount: combined.loggedDayCount + summary.loggedDayCount,
      metDayCount: combined.metDayCount + summary.metDayCount,
    }),
    EMPTY_SUMMARY,
  );
}

/** Counts only days with entries. Returns `null` if there are none. */
export function getDailyAverage({ totalMl, loggedDayCount }: Consumption): number | null {
  return loggedDayCount === 0 ? null : Math.round(totalMl / loggedDayCount);
}

/** `hourTotals` ascends by hour, so a tie goes to the earliest. */
export function findBusiestHour(hourTotals: readonly HourTotal[]): number | null {
  const maxMl = Math.max(...hourTotals.map(({ totalMl }) => totalMl));
  return hourTotals.find(({ totalMl }) => totalMl === maxMl)?.hour ?? null;
}

/** One total for each day of `range`, with 0 for the days that `totals` lacks. */
export function fillMissingDays(totals: readonly DayTotal[], range: DayRange): DayTotal[] {
  const totalsByDay = new Map(totals.map((total) => [total.dayKey, total]));
  return listDays(range).map((dayKey) => totalsByDay.get(dayKey) ?? { dayKey, totalMl: 0 });
}

export function fillMissingMonths(totals: readonly MonthTotal[], range: DayRange): MonthTotal[] {
  const totalsByMonth = new Map(totals.map((total) => [total.monthStart, total]));
  return listMonthStarts(range).map(
    (monthStart) => totalsByMonth.get(monthStart) ?? { ...EMPTY_SUMMARY, monthStart },
  );
}
