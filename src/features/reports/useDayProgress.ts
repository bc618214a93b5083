import { findGoalForDay } from '@/domain/goals';
import { type DayProgress, getDayProgress } from '@/domain/progress';
import type { DayTotal } from '@/domain/statistics';
import { useAppState } from '@/store/hooks';
import { selectUnit } from '@/store/selectors';

export type GetDayProgress = (day: DayTotal) => DayProgress;

/** Returns a function that measures any day against the goal that applied on it. */
export function useDayProgress(): GetDayProgress {
  const goals = useAppState((state) => state.goals);
  const unit = useAppState(selectUnit);
  return (day) => getDayProgress(day, findGoalForDay(goals, day.dayKey), unit);
}
