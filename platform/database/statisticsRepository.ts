import type { DayKey, DayRange } from '@/domain/model';
import { getMonthRange, getMonthStart } from '@/domain/periods';
import type { Consumption, SubtotalUnit } from '@/domain/statistics';
import type { StatisticsRepository } from '@/services/statisticsRepository';
import type { Database } from './database';
import {
  buildMlToTenths,
  buildScaledOunces,
  buildScaledToOunces,
  buildScaledToTenths,
} from './ounceSql';

/** Whether the DailyTotal row in scope meets its goal. Mirrors `findGoalForDay` and `isGoalMet`. */
const IS_GOAL_MET = `(
  SELECT iif(
    unit = 'oz',
    ${buildScaledToTenths('scaledOz')} >= ${buildMlToTenths('goalMl')},
    totalMl >= goalMl
  )
  FROM GoalPeriod
  WHERE effectiveFrom <= max(dayKey, (SELECT min(effectiveFrom) FROM GoalPeriod))
  ORDER BY effectiveFrom DESC
)`;

/** The columns of an `Intake`, summed over the rows of a totals table. */
const INTAKE_SUMS = `
  coalesce(sum(totalMl), 0) AS totalMl,
  ${buildScaledToOunces('coalesce(sum(scaledOz), 0)')} AS totalOz
`;

const SELECT_RECORDED_RANGE = `
  SELECT
    min(?1, coalesce((SELECT min(dayKey) FROM DailyTotal), ?1)) AS firstDay,
    max(?1, coalesce((SELECT max(dayKey) FROM DailyTotal), ?1)) AS lastDay
`;

/** Seeks from year to year, so the cost depends on the number of years and not of days. */
const SELECT_BOUNDARY_DAYS = `
  WITH RECURSIVE LoggedYear (year) AS (
    SELECT substr(min(dayKey), 1, 4) FROM DailyTotal
    UNION ALL
    SELECT (SELECT substr(min(dayKey), 1, 4) FROM DailyTotal WHERE dayKey > year || '-12-31')
    FROM LoggedYear WHERE year NOT NULL
  )
  SELECT dayKey FROM (
    SELECT ?1 AS dayKey
    UNION SELECT dayKey FROM DailyTotal WHERE dayKey > ?1
    UNION SELECT (SELECT min(dayKey) FROM DailyTotal WHERE dayKey >= year || '-01-01') FROM LoggedYear
    UNION SELECT (SELECT max(dayKey) FROM DailyTotal WHERE dayKey <= year || '-12-31') FROM LoggedYear
  )
  WHERE dayKey NOT NULL ORDER BY dayKey
`;

const SELECT_DAY_TOTALS = `
  SELECT dayKey, totalMl, ${buildScaledToOunces('scaledOz')} AS totalOz
  FROM DailyTotal WHERE dayKey BETWEEN ? AND ? ORDER BY dayKey
`;

function buildSelectSubtotals(firstDayExpression: string): string {
  return `
    SELECT
      ${firstDayExpression} AS firstDay,
      ${INTAKE_SUMS},
      count(*) AS loggedDayCount,
      sum(${IS_GOAL_MET}) AS metDayCount
    FROM DailyTotal WHERE dayKey BETWEEN ? AND ?
    GROUP BY firstDay ORDER BY firstDay
  `;
}

const SELECT_SUBTOTALS: Record<SubtotalUnit, string> = {
  day: buildSelectSubtotals('dayKey'),
  month: buildSelectSubtotals(`substr(dayKey, 1, 7) || '-01'`),
};

/** The parameter is a JSON object of ranges. */
const SELECT_RANGE_SUMS = `
  SELECT key AS name, ${INTAKE_SUMS}, count(dayKey) AS loggedDayCount
  FROM json_each(?)
  LEFT JOIN DailyTotal ON dayKey BETWEEN value ->> 'firstDay' AND value ->> 'lastDay'
  GROUP BY name
`;

const SELECT_WEEKDAY_TOTALS = `
  SELECT
    CAST(strftime('%w', dayKey) AS INTEGER) AS weekday,
    ${INTAKE_SUMS},
    count(*) AS loggedDayCount
  FROM DailyTotal WHERE dayKey BETWEEN ? AND ?
  GROUP BY weekday ORDER BY weekday
`;

const SELECT_HOUR_TOTALS_OF_DAYS = `
  SELECT
    CAST(substr(loggedAt, 12, 2) AS INTEGER) AS hour,
    sum(amountMl) AS totalMl,
    ${buildScaledToOunces(`sum(${buildScaledOunces('amountMl')})`)} AS totalOz
  FROM WaterEntry WHERE dayKey BETWEEN ? AND ?
  GROUP BY hour ORDER BY hour
`;

const SELECT_HOUR_TOTALS_OF_MONTHS = `
  SELECT hour, ${INTAKE_SUMS}
  FROM MonthlyHourTotal WHERE monthKey BETWEEN substr(?, 1, 7) AND substr(?, 1, 7)
  GROUP BY hour ORDER BY hour
`;

/** Walks back a day at a time, so the cost depends on the streak and not on the history. */
const SELECT_STREAK_ENDING_ON = `
  WITH RECURSIVE Visited (day) AS (
    SELECT ?
    UNION ALL
    SELECT date(day, '-1 day') FROM Visited JOIN DailyTotal ON dayKey = day WHERE ${IS_GOAL_MET}
  )
  SELECT count(*) - 1 AS dayCount FROM Visited
`;

/** The date minus the row number is constant within a run of consecutive days. */
const SELECT_BEST_STREAK = `
  WITH MetDay AS (
    SELECT julianday(dayKey) - row_number() OVER (ORDER BY dayKey) AS runId
    FROM DailyTotal WHERE ${IS_GOAL_MET}
  )
  SELECT coalesce(max(runLength), 0) AS dayCount
  FROM (SELECT count(*) AS runLength FROM MetDay GROUP BY runId)
`;

export function createStatisticsRepository(database: Database): StatisticsRepository {
  function queryRange<Row>(sql: string, { firstDay, lastDay }: DayRange): Promise<Row[]> {
    return database.queryRows(sql, [firstDay, lastDay]);
  }

  async function queryDayCount(sql: string, ...parameters: string[]): Promise<number> {
    return (await database.queryRow<{ dayCount: number }>(sql, parameters)).dayCount;
  }

  async function listBoundaryDays(today: DayKey): Promise<DayKey[]> {
    const rows = await database.queryRows<{ dayKey: DayKey }>(SELECT_BOUNDARY_DAYS, [today]);
    return rows.map(({ dayKey }) => dayKey);
  }

  async function sumRanges(ranges: Record<string, DayRange>): Promise<Record<string, Consumption>> {
    const rows = await database.queryRows<Consumption & { name: string }>(SELECT_RANGE_SUMS, [
      JSON.stringify(ranges),
    ]);
    return Object.fromEntries(rows.map(({ name, ...consumption }) => [name, consumption]));
  }

  return {
    getRecordedRange: (today) => database.queryRow(SELECT_RECORDED_RANGE, [today]),
    listBoundaryDays,
    listDayTotals: (range) => queryRange(SELECT_DAY_TOTALS, range),
    listSubtotals: (range, unit) => queryRange(SELECT_SUBTOTALS[unit], range),
    listWeekdayTotals: (range) => queryRange(SELECT_WEEKDAY_TOTALS, range),
    listHourTotals: (range) =>
      queryRange(
        coversWholeMonths(range) ? SELECT_HOUR_TOTALS_OF_MONTHS : SELECT_HOUR_TOTALS_OF_DAYS,
        range,
      ),
    sumRanges,
    countStreakEndingOn: (lastDay) => queryDayCount(SELECT_STREAK_ENDING_ON, lastDay),
    countBestStreak: () => queryDayCount(SELECT_BEST_STREAK),
  };
}

function coversWholeMonths({ firstDay, lastDay }: DayRange): boolean {
  return firstDay === getMonthStart(firstDay) && lastDay === getMonthRange(lastDay).lastDay;
}
