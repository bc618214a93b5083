import {
  type AmountFormat,
  convertFromMl,
  DISPLAY_RESOLUTION,
  formatQuantity,
  formatQuantityWithUnit,
  roundQuantity,
  toResolutionSteps,
} from './amounts';
import { isGoalMet } from './goals';
import { getIntakeQuantity, type Intake } from './intake';
import type { Goal, Unit } from './model';

/** A day's intake against its goal. Quantities are in the display unit, rounded for display. */
export interface DayProgress {
  isMet: boolean;
  totalQuantity: number;
  goalQuantity: number;
  /** 0 if and only if the goal is met. */
  remainingQuantity: number;
  /** Rounded down. At least 100 if and only if the goal is met. */
  percent: number;
  /** From 0 to 1, and 1 if and only if the goal is met. */
  fraction: number;
}

export function getDayProgress(intake: Intake, goal: Goal, unit: Unit): DayProgress {
  const isMet = isGoalMet(intake, goal);
  const totalQuantity = getIntakeQuantity(intake, unit);
  const goalQuantity = convertFromMl(goal.goalMl, unit);
  // Differs from `totalQuantity` only on a borderline day whose goal has the other unit.
  const countedQuantity = isMet
    ? Math.max(totalQuantity, goalQuantity)
    : Math.min(totalQuantity, goalQuantity - DISPLAY_RESOLUTION[unit]);
  const countedSteps = toResolutionSteps(countedQuantity, unit);
  const goalSteps = toResolutionSteps(goalQuantity, unit);

  return {
    isMet,
    totalQuantity,
    goalQuantity,
    remainingQuantity: isMet ? 0 : roundQuantity(goalQuantity - countedQuantity, unit),
    percent: Math.floor((countedSteps * 100) / goalSteps),
    fraction: isMet ? 1 : countedSteps / goalSteps,
  };
}

/** "1250 / 2000 ml". */
export function formatProgress(progress: DayProgress, format: AmountFormat): string {
  const total = formatQuantity(progress.totalQuantity, format);
  return `${total} / ${formatQuantityWithUnit(progress.goalQuantity, format)}`;
}

/** "2600 ml, goal met" or "1250 ml, 62% of goal". */
export function describeProgress(progress: DayProgress, format: AmountFormat): string {
  const status = progress.isMet ? 'goal met' : `${progress.percent}% of goal`;
  return `${formatQuantityWithUnit(progress.totalQuantity, format)}, ${status}`;
}
