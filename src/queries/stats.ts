import { type Comparison, getFinishedRange, getTrendRangeBefore } from '@/domain/comparisons';
import { ALL_DAYS, shiftDay } from '@/domain/days';
import type { DayKey, WaterEntry } from '@/domain/model';
import {
  containsDay,
  getMonthStart,
  getPeriodRange,
  getYear,
  listMonthStarts,
  type PeriodKind,
} from '@/domain/periods';
import {
  combineSummaries,
  fillSubtotals,
  type HourTotal,
  type PeriodSummary,
  type WeekdayTotal,
} from '@/domain/statistics';
import type { Repository } from '@/services/repository';
import { type Overview, type PeriodReport, type PeriodRequest, readSubtotals } from './periods';

export interface StatsReport extends PeriodReport<PeriodKind> {
  summary: PeriodSummary;
  hours: HourTotal[];
  /** Of finished days. Empty for a day or a week, in which no weekday repeats. */
  weekdays: WeekdayTotal[];
  /** With the period before. All time has none. */
  comparison: Comparison | null;
  /** `null` unless the period is today. */
  yesterdayEntries: WaterEntry[] | null;
}

export interface StatsOverview extends Overview {
  trend: Comparison;
  bestStreak: number;
}

export async function readStatsReport(
  repository: Repository,
  request: PeriodRequest<PeriodKind>,
): Promise<StatsReport> {
  const { kind, selectedDay, today, weekStart } = request;
  if (kind === 'all') return readAllTimeReport(repository, request);

  const { entries, statistics } = repository;
  const range = getPeriodRange(kind, selectedDay, weekStart);
  const finishedRange = getFinishedRange(range, today);
  const dayBefore = shiftDay(range.firstDay, -1);
  const [subtotals, hours, weekdays, comparison, yesterdayEntries] = await Promise.all([
    readSubtotals(repository, kind, range),
    statistics.listHourTotals(range),
    kind === 'month' || kind === 'year' ? statistics.listWeekdayTotals(finishedRange) : [],
    statistics.sumRanges({
      current: finishedRange,
      previous: getFinishedRange(getPeriodRange(kind, dayBefore, weekStart), today),
    }),
    kind === 'day' && selectedDay === today ? entries.listByDay(dayBefore) : null,
  ]);
  const summary = combineSummaries(subtotals);
  return { ...request, range, subtotals, summary, hours, weekdays, comparison, yesterdayEntries };
}

/** Its subtotals leave out the years without entries, which one stray entry can make decades. */
async function readAllTimeReport(
  { statistics }: Repository,
  request: PeriodRequest<PeriodKind>,
): Promise<StatsReport> {
  const { today } = request;
  const [recordedRange, months, hours, weekdays] = await Promise.all([
    statistics.getRecordedRange(today),
    statistics.listSubtotals(ALL_DAYS, 'month'),
    statistics.listHourTotals(ALL_DAYS),
    statistics.listWeekdayTotals(getFinishedRange(ALL_DAYS, today)),
  ]);
  const range = { ...recordedRange, firstDay: getMonthStart(recordedRange.firstDay) };
  const loggedMonths = new Set(months.map(({ firstDay }) => firstDay));
  const years = new Set([today, ...loggedMonths].map(getYear));
  const monthStarts = [...years]
    .sort()
    .flatMap(listMonthStarts)
    .filter((monthStart) => containsDay(range, monthStart))
    // An entry from a clock that was ahead must not fill the chart with empty months.
    .filter((monthStart) => monthStart <= today || loggedMonths.has(monthStart));

  return {
    ...request,
    range,
    subtotals: fillSubtotals(months, monthStarts),
    summary: combineSummaries(months),
    hours,
    weekdays,
    comparison: null,
    yesterdayEntries: null,
  };
}

export async function readStatsOverview(
  { statistics }: Repository,
  today: DayKey,
): Promise<StatsOverview> {
  const current = getTrendRangeBefore(today);
  const [boundaryDays, trend, bestStreak] = await Promise.all([
    statistics.listBoundaryDays(today),
    statistics.sumRanges({ current, previous: getTrendRangeBefore(current.firstDay) }),
    statistics.countBestStreak(),
  ]);
  return { boundaryDays, trend, bestStreak };
}
