import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/dateFormat';
import { EMPTY_INTAKE } from '@/domain/intake';
import { formatProgress } from '@/domain/progress';
import type { HistoryReport } from '@/queries/history';
import { useDisplayFormat } from '@/store/hooks';
import { useDayProgress } from '@/features/reports/useDayProgress';

export function DayHeading({ report }: { report: HistoryReport }): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const { subtotals, selectedDay, today } = report;
  const intake = subtotals.find(({ firstDay }) => firstDay === selectedDay) ?? EMPTY_INTAKE;

  return (
    <View>
      <Text role="heading" variant="rowTitle">
        {formatDate(selectedDay, 'long', today, format)}
      </Text>
      <Text testID="day-total" variant="caption" color="secondaryText">
        {formatProgress(getProgress(selectedDay, intake), format)}
      </Text>
    </View>
  );
}
