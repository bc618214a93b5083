import type { ReactNode } from 'react';
import { FigureGrid, FigureTile } from '@/components/FigureTile';
import {
  type AmountFormat,
  convertFromMl,
  formatAmount,
  formatAmountValue,
  UNIT_LABELS,
} from '@/domain/amounts';
import { formatHour } from '@/domain/dateFormat';
import { findBusiestHour, getDailyAverage } from '@/domain/statistics';
import { formatCount, pluralizeNoun } from '@/domain/text';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { readBestStreak, type StatsReport } from '@/queries/reports';
import { selectCurrentStreak } from '@/store/selectors';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { useReport } from '@/queries/useReport';

export function StatCards({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const currentStreak = useAppState(selectCurrentStreak);
  // Read apart from the period, because it covers all history and paging must not repeat that.
  const bestStreak = useReport(readBestStreak, null).report;

  const { kind, selectedDay, summary, hours } = report;
  const totalMl =
    kind === 'day'
      ? getProgress({ dayKey: selectedDay, totalMl: summary.totalMl }).displayTotalMl
      : summary.totalMl;
  const averageMl = getDailyAverage({ ...summary, totalMl });
  const busiestHour = findBusiestHour(hours);
  const unit = UNIT_LABELS[format.unit];

  return (
    <FigureGrid>
      <FigureTile
        testID="stat-total"
        label="Total"
        icon="water-outline"
        value={formatAmountValue(totalMl, format)}
        unit={unit}
        note={`${formatCount(summary.loggedDayCount, 'day')} logged`}
      />
      <FigureTile
        testID="stat-average"
        label="Daily average"
        icon="analytics-outline"
        value={averageMl === null ? null : formatAmountValue(averageMl, format)}
        unit={unit}
        note={describeAverageChange(report, format)}
      />
      <FigureTile
        testID="stat-goal-days"
        label="Goal completed"
        icon="checkmark-circle-outline"
        {...formatDayCount(summary.metDayCount)}
      />
      <FigureTile
        testID="stat-busiest-hour"
        label="Busiest hour"
        icon="time-outline"
        value={busiestHour === null ? null : formatHour(busiestHour, format)}
      />
      <FigureTile
        testID="stat-current-streak"
        label="Current streak"
        icon="flame-outline"
        {...formatDayCount(currentStreak)}
      />
      <FigureTile
        testID="stat-best-streak"
        label="Best streak"
        icon="trophy-outline"
        {...formatDayCount(bestStreak)}
      />
    </FigureGrid>
  );
}

function formatDayCount(dayCount: number | null): { value: string | null; unit?: string } {
  if (dayCount === null) return { value: null };
  return { value: String(dayCount), unit: pluralizeNoun('day', dayCount) };
}

function describeAverageChange(
  { kind, summary, previousSummary }: StatsReport,
  format: AmountFormat,
): string | null {
  const averageMl = getDailyAverage(summary);
  const previousAverageMl = getDailyAverage(previousSummary);
  if (averageMl === null || previousAverageMl === null) return null;

  const differenceMl = Math.abs(averageMl - previousAverageMl);
  if (convertFromMl(differenceMl, format.unit) === 0) return `Same as ${kind} before`;
  const sign = averageMl > previousAverageMl ? '+' : '−';
  return `${sign}${formatAmount(differenceMl, format)} vs ${kind} before`;
}
