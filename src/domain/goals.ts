import { convertFromMl } from './amounts';
import { EARLIEST_DAY, shiftDay, toDayKey } from './days';
import { createId } from './ids';
import { getIntakeQuantity, type Intake } from './intake';
import type { DayKey, Goal, GoalPeriod } from './model';

export const DEFAULT_GOAL: Goal = { goalMl: 2000, unit: 'ml' };

/** `goals` ascends by `effectiveFrom`. Days before the first period use the first period. */
export function findGoalForDay(goals: readonly GoalPeriod[], dayKey: DayKey): Goal {
  return goals.findLast((goal) => goal.effectiveFrom <= dayKey) ?? goals[0] ?? DEFAULT_GOAL;
}

export function isGoalMet(intake: Intake, { goalMl, unit }: Goal): boolean {
  return getIntakeQuantity(intake, unit) >= convertFromMl(goalMl, unit);
}

interface GoalChangeContext {
  now: Date;
  onboardingDay: DayKey;
  /** The days that have entries, ascending. */
  loggedDays: readonly DayKey[];
}

/** Returns all periods, ascending, once `goal` applies from today. */
export function applyGoalChange(
  goals: readonly GoalPeriod[],
  goal: Goal,
  { now, onboardingDay, loggedDays }: GoalChangeContext,
): GoalPeriod[] {
  const today = toDayKey(now);
  const isCorrection = today === onboardingDay && !loggedDays.some((dayKey) => dayKey < today);
  const effectiveFrom = isCorrection ? EARLIEST_DAY : today;
  const id = goals.find((period) => period.effectiveFrom === effectiveFrom)?.id ?? createId(now);

  return [
    ...goals.filter((period) => period.effectiveFrom < effectiveFrom),
    { ...goal, id, effectiveFrom },
    ...listLaterPeriods(goals, goal, loggedDays, now),
  ];
}

/**
 * Days after today have entries if the clock is behind or was ahead. Returns the periods that keep
 * their goals, followed by one that returns to `newGoal`.
 */
function listLaterPeriods(
  goals: readonly GoalPeriod[],
  newGoal: Goal,
  loggedDays: readonly DayKey[],
  now: Date,
): GoalPeriod[] {
  const today = toDayKey(now);
  const laterDays = loggedDays.filter((dayKey) => dayKey > today);
  const firstDay = laterDays[0];
  const lastDay = laterDays.at(-1);
  if (!firstDay || !lastDay) return [];

  const createPeriod = (goal: Goal, effectiveFrom: DayKey): GoalPeriod => ({
    ...goal,
    id: createId(now),
    effectiveFrom,
  });
  const usedGoals = new Set(laterDays.map((dayKey) => findGoalForDay(goals, dayKey)));
  const periods = goals.filter(
    (period) =>
      usedGoals.has(period) && period.effectiveFrom > today && period.effectiveFrom <= lastDay,
  );
  // Entries on tomorrow alone come from travel, and take `newGoal` unless they have their own.
  if (periods.length === 0 && lastDay === shiftDay(today, 1)) return [];

  if (!periods.some((period) => period.effectiveFrom <= firstDay)) {
    periods.unshift(createPeriod(findGoalForDay(goals, firstDay), firstDay));
  }
  return [...periods, createPeriod(newGoal, shiftDay(lastDay, 1))];
}
