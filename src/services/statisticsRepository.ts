import type { DayKey, DayRange } from '@/domain/model';
import type { DayTotal, HourTotal, MonthTotal, WeekdayTotal } from '@/domain/statistics';

/** Lists ascend by their key, and leave out keys that have no entries. */
export interface StatisticsRepository {
  /** The smallest range that contains every entry and `today`. */
  getRecordedRange(today: DayKey): Promise<DayRange>;
  listDayTotals(range: DayRange): Promise<DayTotal[]>;
  /** A month that `range` covers in part is summed over that part. */
  listMonthTotals(range: DayRange): Promise<MonthTotal[]>;
  listHourTotals(range: DayRange): Promise<HourTotal[]>;
  listWeekdayTotals(range: DayRange): Promise<WeekdayTotal[]>;
  /** The number of consecutive goal-met days that end on `lastDay`. */
  countStreakEndingOn(lastDay: DayKey): Promise<number>;
  countBestStreak(): Promise<number>;
}
