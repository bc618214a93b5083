import type { ReactNode } from 'react';
import { formatQuantityWithUnit } from '@/domain/amounts';
import { formatDay } from '@/domain/dateFormat';
import { describeProgress } from '@/domain/progress';
import { useDisplayFormat } from '@/store/hooks';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { isSelectable } from './selectable';
import { type TotalListProps, TotalRows } from './TotalRows';

/** The month's days, latest first. */
export function MonthDays({ report, onOpen }: TotalListProps): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const days = report.days
    .filter(({ dayKey, totalMl }) => isSelectable(dayKey, totalMl, report.today))
    .reverse();

  return (
    <TotalRows
      rows={days.map((day) => {
        const progress = getProgress(day);
        const title = formatDay(day.dayKey, 'EEEE d');
        return {
          title,
          label: `${title}, ${describeProgress(progress, format)}`,
          amount: formatQuantityWithUnit(progress.totalQuantity, format),
          fraction: progress.fraction,
          barColor: progress.isMet ? 'accent' : 'waterMuted',
          hasTick: progress.isMet,
          onPress: () => onOpen('day', day.dayKey),
        };
      })}
    />
  );
}
