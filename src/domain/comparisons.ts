import { roundQuantity } from './amounts';
import { getClockTime, shiftDay } from './days';
import { getIntakeQuantity, type Intake, sumEntries } from './intake';
import type { ClockTime, DayKey, DayRange, Unit, WaterEntry } from './model';
import { type Consumption, getDailyAverage } from './statistics';

export const TREND_DAY_COUNT = 30;
const MIN_TREND_LOGGED_DAY_COUNT = 7;
/** A smaller relative change of the daily average counts as steady. */
const MIN_TREND_CHANGE = 0.02;

/** The finished days of two consecutive periods. */
export interface Comparison {
  current: Consumption;
  previous: Consumption;
}

export interface Trend {
  direction: 'up' | 'steady' | 'down';
  /** The change of the daily average, in the display unit. */
  difference: number;
}

/** The part of `range` before today. If there is none, the result ends before it starts. */
export function getFinishedRange(range: DayRange, today: DayKey): DayRange {
  return range.lastDay < today ? range : { ...range, lastDay: shiftDay(today, -1) };
}

/** The `TREND_DAY_COUNT` days before `dayKey`. */
export function getTrendRangeBefore(dayKey: DayKey): DayRange {
  return { firstDay: shiftDay(dayKey, -TREND_DAY_COUNT), lastDay: shiftDay(dayKey, -1) };
}

/** The difference of the displayed daily averages. `null` unless both periods have one. */
export function compareAverages({ current, previous }: Comparison, unit: Unit): number | null {
  const currentAverage = getDailyAverage(current, unit);
  const previousAverage = getDailyAverage(previous, unit);
  if (currentAverage === null || previousAverage === null) return null;
  return roundQuantity(currentAverage - previousAverage, unit);
}

/** Today's total minus yesterday's up to `clockTime`. `null` unless both days have entries. */
export function compareWithYesterday(
  todayIntake: Intake,
  yesterdayEntries: readonly WaterEntry[],
  clockTime: ClockTime,
  unit: Unit,
): number | null {
  if (todayIntake.totalMl === 0 || yesterdayEntries.length === 0) return null;
  const yesterdayIntake = sumEntries(
    yesterdayEntries.filter(({ loggedAt }) => getClockTime(loggedAt) <= clockTime),
  );
  const difference =
    getIntakeQuantity(todayIntake, unit) - getIntakeQuantity(yesterdayIntake, unit);
  return roundQuantity(difference, unit);
}

/** `null` until both periods have enough logged days. */
export function findTrend(comparison: Comparison, unit: Unit): Trend | null {
  const { current, previous } = comparison;
  const difference = compareAverages(comparison, unit);
  const previousAverage = getDailyAverage(previous, unit);
  if (difference === null || previousAverage === null) return null;
  if (Math.min(current.loggedDayCount, previous.loggedDayCount) < MIN_TREND_LOGGED_DAY_COUNT) {
    return null;
  }

  if (Math.abs(difference) < previousAverage * MIN_TREND_CHANGE) {
    return { direction: 'steady', difference };
  }
  return { direction: difference > 0 ? 'up' : 'down', difference };
}
