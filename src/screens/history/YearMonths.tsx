import type { ReactNode } from 'react';
import { getMonthName } from '@/domain/dateFormat';
import { formatIntake } from '@/domain/intake';
import { getMonthStart } from '@/domain/periods';
import { useDisplayFormat } from '@/store/hooks';
import { canOpenSubtotal, type HistoryViewProps } from './historyView';
import { TotalRows } from './TotalRows';

/** The twelve months, with bars relative to the largest. */
export function YearMonths({ report, onOpen }: HistoryViewProps): ReactNode {
  const format = useDisplayFormat();
  const { subtotals: months, today } = report;
  const maxTotalMl = Math.max(1, ...months.map(({ totalMl }) => totalMl));

  return (
    <TotalRows
      rows={months.map((month) => {
        const { firstDay: monthStart, totalMl } = month;
        const title = getMonthName(monthStart);
        const amount = formatIntake(month, format);
        return {
          title,
          label: `${title}, ${amount}`,
          amount,
          fraction: totalMl / maxTotalMl,
          barColor: 'accent',
          disabled: !canOpenSubtotal(month, today),
          onPress: () => onOpen('month', monthStart === getMonthStart(today) ? today : monthStart),
        };
      })}
    />
  );
}
