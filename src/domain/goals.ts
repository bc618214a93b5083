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
    ...listLaterPeriodsInUse(goals, loggedDays, now).filter(
      (period) => period.effectiveFrom > effectiveFrom,
    ),
  ];
}

/** The periods that keep the results of the days after today, which exist if the clock is behind. */
function listLaterPeriodsInUse(
  goals: readonly GoalPeriod[],
  loggedDays: readonly DayKey[],
  now: Date,
): GoalPeriod[] {
  const today = toDayKey(now);
  const laterDays = loggedDays.filter((dayKey) => dayKey > today);
  const usedGoals = new Set(laterDays.map((dayKey) => findGoalForDay(goals, dayKey)));
  const periods = goals.filter((period) => period.effectiveFrom > today && usedGoals.has(period));

  // Travel can leave entries on tomorrow, and the new goal applies to those.
  const tomorrow = shiftDay(today, 1);
  const resumeDay = laterDays.find((dayKey) => dayKey > tomorrow);
  const replacedGoal = findGoalForDay(goals, today);
  if (!resumeDay || periods.some((period) => period.effectiveFrom <= resumeDay)) return periods;
  return [{ ...replacedGoal, id: createId(now), effectiveFrom: resumeDay }, ...periods];
}
