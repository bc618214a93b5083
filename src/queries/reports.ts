import { shiftDay } from '@/domain/days';
import type { DayKey, DayRange, WaterEntry, Weekday } from '@/domain/model';
import { getPeriodRange, type PeriodKind } from '@/domain/periods';
import {
  combineSummaries,
  type DayTotal,
  fillMissingDays,
  fillMissingMonths,
  type HourTotal,
  type MonthTotal,
  type PeriodSummary,
  type WeekdayTotal,
} from '@/domain/statistics';
import type { Repository } from '@/services/repository';
import type { StatisticsRepository } from '@/services/statisticsRepository';

/** A report repeats its request, so a screen draws the title and figures from one object. */
export interface ReportRequest<Kind extends PeriodKind> {
  kind: Kind;
  selectedDay: DayKey;
  today: DayKey;
  weekStart: Weekday;
}

export type HistoryKind = 'day' | 'month' | 'year';

export interface HistoryReport extends ReportRequest<HistoryKind> {
  /** The month or year on screen. */
  range: DayRange;
  recordedRange: DayRange;
  /** Every day of `range`. Empty for a year. */
  days: DayTotal[];
  /** Every month of `range`. Empty unless it is a year. */
  months: MonthTotal[];
  /** The entries of `selectedDay`. Empty unless `kind` is "day". */
  entries: WaterEntry[];
}

export interface StatsReport extends ReportRequest<PeriodKind> {
  range: DayRange;
  recordedRange: DayRange;
  summary: PeriodSummary;
  previousSummary: PeriodSummary;
  /** Every day of `range`. Empty unless it is a week or a month. */
  days: DayTotal[];
  /** Every month of `range`. */
  months: MonthTotal[];
  hours: HourTotal[];
  weekdays: WeekdayTotal[];
}

/** The Day view pages by month, because it shows a month's calendar. */
export function getHistoryPageUnit(kind: HistoryKind): 'month' | 'year' {
  return kind === 'year' ? 'year' : 'month';
}

export async function readHistoryReport(
  { entries, statistics }: Repository,
  request: ReportRequest<HistoryKind>,
): Promise<HistoryReport> {
  const { kind, selectedDay, today, weekStart } = request;
  const range = getPeriodRange(getHistoryPageUnit(kind), selectedDay, weekStart);
  const isYear = kind === 'year';
  const [recordedRange, days, months, dayEntries] = await Promise.all([
    statistics.getRecordedRange(today),
    isYear ? [] : readAllDays(statistics, range),
    isYear ? readAllMonths(statistics, range) : [],
    kind === 'day' ? entries.listByDay(selectedDay) : [],
  ]);
  return { ...request, range, recordedRange, days, months, entries: dayEntries };
}

export async function readStatsReport(
  { statistics }: Repository,
  request: ReportRequest<PeriodKind>,
): Promise<StatsReport> {
  const { kind, selectedDay, today, weekStart } = request;
  const recordedRange = await statistics.getRecordedRange(today);
  const range =
    kind === 'all'
      ? {
          firstDay: getPeriodRange('month', recordedRange.firstDay, weekStart).firstDay,
          lastDay: getPeriodRange('month', recordedRange.lastDay, weekStart).lastDay,
        }
      : getPeriodRange(kind, selectedDay, weekStart);

  const dayBefore = shiftDay(range.firstDay, -1);

  const [days, months, previousMonths, hours, weekdays] = await Promise.all([
    kind === 'week' || kind === 'month' ? readAllDays(statistics, range) : [],
    readAllMonths(statistics, range),
    kind === 'all' ? [] : statistics.listMonthTotals(getPeriodRange(kind, dayBefore, weekStart)),
    statistics.listHourTotals(range),
    statistics.listWeekdayTotals(range),
  ]);
  const summaries = {
    summary: combineSummaries(months),
    previousSummary: combineSummaries(previousMonths),
  };
  return { ...request, ...summaries, range, recordedRange, days, months, hours, weekdays };
}

export function readBestStreak({ statistics }: Repository): Promise<number> {
  return statistics.countBestStreak();
}

async function readAllDays(statistics: StatisticsRepository, range: DayRange): Promise<DayTotal[]> {
  return fillMissingDays(await statistics.listDayTotals(range), range);
}

async function readAllMonths(
  statistics: StatisticsRepository,
  range: DayRange,
): Promise<MonthTotal[]> {
  return fillMissingMonths(await statistics.listMonthTotals(range), range);
}
