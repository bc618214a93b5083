import type { DayKey, DayRange } from '@/domain/model';
import type {
  Consumption,
  DayTotal,
  HourTotal,
  Subtotal,
  SubtotalUnit,
  WeekdayTotal,
} from '@/domain/statistics';

/** Lists ascend by their key, and leave out keys that have no entries. */
export interface StatisticsRepository {
  /** The smallest range that contains every entry and `today`. */
  getRecordedRange(today: DayKey): Promise<DayRange>;
  /** The first and last logged day of each year, `today`, and every logged day after `today`. */
  listBoundaryDays(today: DayKey): Promise<DayKey[]>;
  listDayTotals(range: DayRange): Promise<DayTotal[]>;
  /** A month that `range` covers in part is summed over that part. */
  listSubtotals(range: DayRange, unit: SubtotalUnit): Promise<Subtotal[]>;
  listHourTotals(range: DayRange): Promise<HourTotal[]>;
  listWeekdayTotals(range: DayRange): Promise<WeekdayTotal[]>;
  /** Sums several named ranges in one read. A range that ends before it starts is empty. */
  sumRanges<Name extends string>(
    ranges: Record<Name, DayRange>,
  ): Promise<Record<Name, Consumption>>;
  /** The number of consecutive goal-met days that end on `lastDay`. */
  countStreakEndingOn(lastDay: DayKey): Promise<number>;
  countBestStreak(): Promise<number>;
}
