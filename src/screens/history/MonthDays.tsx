import type { ReactNode } from 'react';
import { formatQuantityWithUnit } from '@/domain/amounts';
import { formatDateWithoutYear } from '@/domain/dateFormat';
import { describeProgress } from '@/domain/progress';
import { useDisplayFormat } from '@/store/hooks';
import { canOpenSubtotal, type HistoryViewProps } from './historyView';
import { TotalRows } from './TotalRows';
import { useDayProgress } from '@/features/reports/useDayProgress';

/** The month's days, latest first. */
export function MonthDays({ report, onOpen }: HistoryViewProps): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const days = report.subtotals.filter((day) => canOpenSubtotal(day, report.today)).reverse();

  return (
    <TotalRows
      rows={days.map((day) => {
        const progress = getProgress(day.firstDay, day);
        const title = formatDateWithoutYear(day.firstDay, 'medium', format);
        return {
          title,
          label: `${title}, ${describeProgress(progress, format)}`,
          amount: formatQuantityWithUnit(progress.totalQuantity, format),
          fraction: progress.fraction,
          barColor: progress.isMet ? 'accent' : 'waterMuted',
          hasTick: progress.isMet,
          onPress: () => onOpen('day', day.firstDay),
        };
      })}
    />
  );
}
