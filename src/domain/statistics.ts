import { DISPLAY_RESOLUTION, roundQuantity, toResolutionSteps } from './amounts';
import { findGoalForDay } from './goals';
import { EMPTY_INTAKE, getIntakeQuantity, type Intake } from './intake';
import type { DayKey, Goal, GoalPeriod, Unit, Weekday } from './model';
import { getMonthStart } from './periods';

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

export type SubtotalUnit = 'day' | 'month';

/** One day or one month of a period. */
export interface Subtotal extends PeriodSummary {
  firstDay: DayKey;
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

/** The goal with which the month ends. */
export function findGoalForMonth(goals: readonly GoalPeriod[], monthStart: DayKey): Goal {
  const lastChange = goals.findLast(
    ({ effectiveFrom }) => getMonthStart(effectiveFrom) === monthStart,
  );
  return lastChange ?? findGoalForDay(goals, monthStart);
}

/** Compares the totals as displayed. `hourTotals` ascends by hour, so a tie goes to the earliest. */
export function findBusiestHour(hourTotals: readonly HourTotal[], unit: Unit): number | null {
  const quantities = hourTotals.map((total) => getIntakeQuantity(total, unit));
  return hourTotals[quantities.indexOf(Math.max(...quantities))]?.hour ?? null;
}

/** One subtotal for each of `firstDays`, which is empty if `subtotals` lacks it. */
export function fillSubtotals(
  subtotals: readonly Subtotal[],
  firstDays: readonly DayKey[],
): Subtotal[] {
  const subtotalsByDay = new Map(subtotals.map((subtotal) => [subtotal.firstDay, subtotal]));
  return firstDays.map(
    (firstDay) => subtotalsByDay.get(firstDay) ?? { ...EMPTY_SUMMARY, firstDay },
  );
}
