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
  return {
    ...request,
    range,
    recordedRange: await statistics.getRecordedRange(today),
    days: kind === 'year' ? [] : fillMissingDays(await statistics.listDayTotals(range), range),
    months:
      kind === 'year' ? fillMissingMonths(await statistics.listMonthTotals(range), range) : [],
    entries: kind === 'day' ? await entries.listByDay(selectedDay) : [],
  };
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

  const months = await statistics.listMonthTotals(range);
  const previousMonths =
    kind === 'all'
      ? []
      : await statistics.listMonthTotals(
          getPeriodRange(kind, shiftDay(range.firstDay, -1), weekStart),
        );
  const isChartedByDay = kind === 'week' || kind === 'month';

  return {
    ...request,
    range,
    recordedRange,
    summary: combineSummaries(months),
    previousSummary: combineSummaries(previousMonths),
    days: isChartedByDay ? fillMissingDays(await statistics.listDayTotals(range), range) : [],
    months: fillMissingMonths(months, range),
    hours: await statistics.listHourTotals(range),
    weekdays: await statistics.listWeekdayTotals(range),
  };
}

export async function readStreaks(
  { statistics }: Repository,
  today: DayKey,
): Promise<{ current: number; best: number }> {
  const throughToday = await statistics.countStreakEndingOn(today);
  return {
    current: throughToday || (await statistics.countStreakEndingOn(shiftDay(today, -1))),
    best: await statistics.countBestStreak(),
  };
}
