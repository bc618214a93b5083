import type { StatisticsRepository } from '@/services/statisticsRepository';
import type { Database } from './database';

/** Whether the DailyTotal row in scope meets its goal. Mirrors `findGoalForDay` and `isGoalMet`. */
const IS_GOAL_MET = `
  totalMl >= coalesce(
    (SELECT metFromMl FROM GoalPeriod WHERE effectiveFrom <= dayKey ORDER BY effectiveFrom DESC),
    (SELECT metFromMl FROM GoalPeriod ORDER BY effectiveFrom)
  )
`;

export function createStatisticsRepository(database: Database): StatisticsRepository {
  return {
    async countStreakEndingOn(lastDay) {
      const { dayCount } = await database.queryRow<{ dayCount: number }>(
        `WITH RECURSIVE Visited (day) AS (
           SELECT ?
           UNION ALL
           SELECT date(day, '-1 day') FROM Visited JOIN DailyTotal ON dayKey = day
           WHERE ${IS_GOAL_MET}
         )
         SELECT count(*) - 1 AS dayCount FROM Visited`,
        [lastDay],
      );
      return dayCount;
    },
  };
}
