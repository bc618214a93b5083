import type { ReactNode } from 'react';
import { FigureGrid, FigureTile } from '@/components/FigureTile';
import { formatQuantity, UNIT_LABELS } from '@/domain/amounts';
import { formatHour } from '@/domain/dateFormat';
import { getIntakeQuantity } from '@/domain/intake';
import { formatLargeVolume } from '@/domain/largeVolumes';
import { findBusiestHour } from '@/domain/statistics';
import { formatCount, pluralizeNoun } from '@/domain/text';
import type { StatsReport } from '@/queries/stats';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectCurrentStreak } from '@/store/selectors';
import { AverageTile } from './AverageTile';

interface StatCardsProps {
  report: StatsReport;
  /** `null` if it could not be read. */
  bestStreak: number | null;
}

export function StatCards({ report, bestStreak }: StatCardsProps): ReactNode {
  const format = useDisplayFormat();
  const currentStreak = useAppState(selectCurrentStreak);
  const { summary, hours } = report;
  const busiestHour = findBusiestHour(hours, format.unit);
  const loggedDays = `${formatCount(summary.loggedDayCount, 'day')} logged`;

  return (
    <FigureGrid>
      <FigureTile
        testID="stat-total"
        label="Total"
        icon="water-outline"
        value={formatQuantity(getIntakeQuantity(summary, format.unit), format)}
        unit={UNIT_LABELS[format.unit]}
        note={formatLargeVolume(summary, format) ?? loggedDays}
      />
      <AverageTile report={report} />
      <FigureTile
        testID="stat-goal-days"
        label="Goal completed"
        icon="checkmark-circle-outline"
        {...formatDayCount(summary.metDayCount)}
        note={summary.loggedDayCount > 0 ? `of ${loggedDays}` : null}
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
