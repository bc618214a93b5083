import { memo, type ReactNode } from 'react';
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
import { useDisplayFormat } from '@/store/hooks';
import { readStreaks, type StatsReport } from '@/store/reports';
import { useDayProgress } from '../reports/useDayProgress';
import { useReport } from '../reports/useReport';

export const StatCards = memo(function StatCards({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  // Read apart from the period, because streaks cover all history and paging must not repeat that.
  const streaks = useReport(readStreaks, report.today).report;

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
        {...formatDayCount(streaks?.current)}
      />
      <FigureTile
        testID="stat-best-streak"
        label="Best streak"
        icon="trophy-outline"
        {...formatDayCount(streaks?.best)}
      />
    </FigureGrid>
  );
});

function formatDayCount(dayCount: number | undefined): { value: string | null; unit?: string } {
  if (dayCount === undefined) return { value: null };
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
