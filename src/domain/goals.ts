import type { ParsedAmount } from './amountInput';
import type { DayKey, Goal, GoalPeriod } from './model';

export const DEFAULT_GOAL: Goal = { goalMl: 2000, metFromMl: 2000 };

/** The lowest ml-per-ounce ratio that a whole-ounce drink rounds to (2 fl oz is stored as 59 ml). */
const MIN_ROUNDED_ML_PER_OZ = 29.5;

export function createGoal({ amountMl, typedOz }: ParsedAmount): Goal {
  return {
    goalMl: amountMl,
    metFromMl: typedOz === null ? amountMl : Math.floor(typedOz * MIN_ROUNDED_ML_PER_OZ),
  };
}

/** `goals` ascends by `effectiveFrom`. Days before the first period use the first period. */
export function findGoalForDay(goals: readonly GoalPeriod[], dayKey: DayKey): Goal {
  return goals.findLast((goal) => goal.effectiveFrom <= dayKey) ?? goals[0] ?? DEFAULT_GOAL;
}

export function isGoalMet(totalMl: number, goal: Goal): boolean {
  return totalMl >= goal.metFromMl;
}
