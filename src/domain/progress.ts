import {
  type AmountFormat,
  convertFromMl,
  convertToMl,
  DISPLAY_RESOLUTION,
  formatAmount,
  formatAmountValue,
} from './amounts';
import { isGoalMet } from './goals';
import type { Goal, Unit } from './model';

/** A day's total against its goal, adjusted so that rounding never contradicts `isMet`. */
export interface DayProgress {
  isMet: boolean;
  goalMl: number;
  /** The total to display. In fl oz, a met day shows at least its goal. */
  displayTotalMl: number;
  /** From 0 to 1. */
  fraction: number;
  /** Rounded down, and 100 only if the goal is met. */
  percent: number;
  /** Displays as zero only if the goal is met. */
  remainingMl: number;
  /** The amount above the goal, or 0 if it is too small to display. */
  excessMl: number;
}

export function getDayProgress(totalMl: number, goal: Goal, unit: Unit): DayProgress {
  const { goalMl } = goal;
  if (isGoalMet(totalMl, goal)) {
    return {
      isMet: true,
      goalMl,
      displayTotalMl: unit === 'oz' ? Math.max(totalMl, goalMl) : totalMl,
      fraction: 1,
      percent: 100,
      remainingMl: 0,
      excessMl: convertFromMl(totalMl - goalMl, unit) > 0 ? totalMl - goalMl : 0,
    };
  }
  return {
    isMet: false,
    goalMl,
    displayTotalMl: totalMl,
    fraction: totalMl / goalMl,
    percent: Math.floor((totalMl * 100) / goalMl),
    remainingMl: Math.max(goalMl - totalMl, convertToMl(DISPLAY_RESOLUTION[unit], unit)),
    excessMl: 0,
  };
}

/** "1250 / 2000 ml". */
export function formatProgress(progress: DayProgress, format: AmountFormat): string {
  const total = formatAmountValue(progress.displayTotalMl, format);
  return `${total} / ${formatAmount(progress.goalMl, format)}`;
}

/** "2600 ml, goal met" or "1250 ml, 62% of goal". */
export function describeProgress(progress: DayProgress, format: AmountFormat): string {
  const status = progress.isMet ? 'goal met' : `${progress.percent}% of goal`;
  return `${formatAmount(progress.displayTotalMl, format)}, ${status}`;
}
