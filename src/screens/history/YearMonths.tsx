import type { ReactNode } from 'react';
import { formatDay } from '@/domain/dateFormat';
import { formatIntake } from '@/domain/intake';
import { getMonthStart } from '@/domain/periods';
import { useDisplayFormat } from '@/store/hooks';
import { isSelectable } from './selectable';
import { type TotalListProps, TotalRows } from './TotalRows';

/** The twelve months, with bars relative to the largest. */
export function YearMonths({ report, onOpen }: TotalListProps): ReactNode {
  const format = useDisplayFormat();
  const { months, today } = report;
  const maxTotalMl = Math.max(1, ...months.map(({ totalMl }) => totalMl));

  return (
    <TotalRows
      rows={months.map((month) => {
        const { monthStart, totalMl } = month;
        const title = formatDay(monthStart, 'MMMM');
        const amount = formatIntake(month, format);
        return {
          title,
          label: `${title}, ${amount}`,
          amount,
          fraction: totalMl / maxTotalMl,
          barColor: 'accent',
          disabled: !isSelectable(monthStart, totalMl, today),
          onPress: () => onOpen('month', monthStart === getMonthStart(today) ? today : monthStart),
        };
      })}
    />
  );
}
