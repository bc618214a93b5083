import type { ReactNode } from 'react';
import { FigureTile } from '@/components/FigureTile';
import {
  type AmountFormat,
  formatQuantity,
  formatQuantityWithUnit,
  UNIT_LABELS,
} from '@/domain/amounts';
import { compareAverages, compareWithYesterday } from '@/domain/comparisons';
import { toClockTime } from '@/domain/days';
import { getDailyAverage } from '@/domain/statistics';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';
import type { StatsReport } from '@/queries/stats';
import { useDisplayFormat } from '@/store/hooks';

/** The daily average includes today. Its note compares finished days, or equal parts of two days. */
export function AverageTile({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const now = useCurrentMinute();
  const average = getDailyAverage(report.summary, format.unit);
  return (
    <FigureTile
      testID="stat-average"
      label="Daily average"
      icon="analytics-outline"
      value={average === null ? null : formatQuantity(average, format)}
      unit={UNIT_LABELS[format.unit]}
      note={describeChange(report, now, format)}
    />
  );
}

function describeChange(
  { kind, summary, comparison, yesterdayEntries }: StatsReport,
  now: Date,
  format: AmountFormat,
): string | null {
  if (yesterdayEntries) {
    const difference = compareWithYesterday(
      summary,
      yesterdayEntries,
      toClockTime(now),
      format.unit,
    );
    return difference === null ? null : formatDifference(difference, 'this time yesterday', format);
  }
  if (!comparison) return null;

  const difference = compareAverages(comparison, format.unit);
  if (difference === null) return null;
  const text = formatDifference(difference, `${kind} before`, format);
  const hasUnfinishedDay = comparison.current.loggedDayCount < summary.loggedDayCount;
  return hasUnfinishedDay ? `${text}, not counting today` : text;
}

function formatDifference(difference: number, baseline: string, format: AmountFormat): string {
  if (difference === 0) return `Same as ${baseline}`;
  const sign = difference > 0 ? '+' : '−';
  return `${sign}${formatQuantityWithUnit(Math.abs(difference), format)} vs ${baseline}`;
}
