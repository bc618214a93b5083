import { DISPLAY_RESOLUTION, roundQuantity, toResolutionSteps } from './amounts';
import { EMPTY_INTAKE, getIntakeQuantity, type Intake } from './intake';
import type { DayKey, DayRange, Unit, Weekday } from './model';
import { listDays, listMonthStarts } from './periods';

export interface Consumption extends Intake {
  /** The days that have at least one entry. */
  loggedDayCount: number;
}

export interface PeriodSummary extends Consumption {
  metDayCount: number;
}

export interface DayTotal extends Intake {
  dayKey: DayKey;
}

export interface MonthTotal extends PeriodSummary {
  monthStart: DayKey;
}

export interface HourTotal extends Intake {
  hour: number;
}

export interface WeekdayTotal extends Consumption {
  weekday: Weekday;
}

export const EMPTY_SUMMARY: PeriodSummary = { ...EMPTY_INTAKE, loggedDayCount: 0, metDayCount: 0 };

export function combineSummaries(summaries: readonly PeriodSummary[]): PeriodSummary {
  return summaries.reduce(
    (combined, summary) => ({
      totalMl: combined.totalMl + summary.totalMl,
      totalOz: combined.totalOz + summary.totalOz,
      loggedDayCount: combined.loggedDayCount + summary.loggedDayCount,
      metDayCount: combined.metDayCount + summary.metDayCount,
    }),
    EMPTY_SUMMARY,
  );
}

/** The displayed total divided by the days with entries, in `unit`. `null` if there are none. */
export function getDailyAverage(consumption: Consumption, unit: Unit): number | null {
  if (consumption.loggedDayCount === 0) return null;
  const totalSteps = toResolutionSteps(getIntakeQuantity(consumption, unit), unit);
  const averageSteps = Math.round(totalSteps / consumption.loggedDayCount);
  return roundQuantity(averageSteps * DISPLAY_RESOLUTION[unit], unit);
}

/** `hourTotals` ascends by hour, so a tie goes to the earliest. */
export function findBusiestHour(hourTotals: readonly HourTotal[]): number | null {
  const maxMl = Math.max(...hourTotals.map(({ totalMl }) => totalMl));
  return hourTotals.find(({ totalMl }) => totalMl === maxMl)?.hour ?? null;
}

/** One total for each day of `range`, with 0 for the days that `totals` lacks. */
export function fillMissingDays(totals: readonly DayTotal[], range: DayRange): DayTotal[] {
  const totalsByDay = new Map(totals.map((total) => [total.dayKey, total]));
  return listDays(range).map((dayKey) => totalsByDay.get(dayKey) ?? { ...EMPTY_INTAKE, dayKey });
}

export function fillMissingMonths(totals: readonly MonthTotal[], range: DayRange): MonthTotal[] {
  const totalsByMonth = new Map(totals.map((total) => [total.monthStart, total]));
  return listMonthStarts(range).map(
    (monthStart) => totalsByMonth.get(monthStart) ?? { ...EMPTY_SUMMARY, monthStart },
  );
}
