import { findGoalForDay } from '@/domain/goals';
import type { Intake } from '@/domain/intake';
import type { DayKey } from '@/domain/model';
import { type DayProgress, getDayProgress } from '@/domain/progress';
import { useAppState } from '@/store/hooks';
import { selectUnit } from '@/store/selectors';

/** Returns a function that measures any day against the goal that applied on it. */
export function useDayProgress(): (dayKey: DayKey, intake: Intake) => DayProgress {
  const goals = useAppState((state) => state.goals);
  const unit = useAppState(selectUnit);
  return (dayKey, intake) => getDayProgress(intake, findGoalForDay(goals, dayKey), unit);
}
