import type { ReactNode } from 'react';
import { FigureGrid, FigureTile } from '@/components/FigureTile';
import {
  type AmountFormat,
  formatQuantityWithUnit,
  formatQuantity,
  UNIT_LABELS,
} from '@/domain/amounts';
import { formatHour } from '@/domain/dateFormat';
import { getIntakeQuantity } from '@/domain/intake';
import { findBusiestHour, getDailyAverage } from '@/domain/statistics';
import { formatCount, pluralizeNoun } from '@/domain/text';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { readBestStreak, type StatsReport } from '@/queries/reports';
import { selectCurrentStreak } from '@/store/selectors';
import { useReport } from '@/queries/useReport';

export function StatCards({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const currentStreak = useAppState(selectCurrentStreak);
  // Read apart from the period, because it covers all history and paging must not repeat that.
  const bestStreak = useReport(readBestStreak, null).report;

  const { summary, hours } = report;
  const average = getDailyAverage(summary, format.unit);
  const busiestHour = findBusiestHour(hours);
  const unit = UNIT_LABELS[format.unit];

  return (
    <FigureGrid>
      <FigureTile
        testID="stat-total"
        label="Total"
        icon="water-outline"
        value={formatQuantity(getIntakeQuantity(summary, format.unit), format)}
        unit={unit}
        note={`${formatCount(summary.loggedDayCount, 'day')} logged`}
      />
      <FigureTile
        testID="stat-average"
        label="Daily average"
        icon="analytics-outline"
        value={average === null ? null : formatQuantity(average, format)}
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
  const average = getDailyAverage(summary, format.unit);
  const previousAverage = getDailyAverage(previousSummary, format.unit);
  if (average === null || previousAverage === null) return null;

  const difference = Math.abs(average - previousAverage);
  if (difference === 0) return `Same as ${kind} before`;
  const sign = average > previousAverage ? '+' : '−';
  return `${sign}${formatQuantityWithUnit(difference, format)} vs ${kind} before`;
}
