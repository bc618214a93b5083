import type { DayKey } from '@/domain/model';

export interface StatisticsRepository {
  /** The number of consecutive goal-met days that end on `lastDay`. */
  countStreakEndingOn(lastDay: DayKey): Promise<number>;
}
