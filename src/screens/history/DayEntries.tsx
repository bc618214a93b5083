import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/dateFormat';
import { sumEntries } from '@/domain/intake';
import { formatProgress } from '@/domain/progress';
import { useDisplayFormat } from '@/store/hooks';
import type { HistoryReport } from '@/queries/reports';
import { SPACING } from '@/theme/metrics';
import { useDayProgress } from '@/features/reports/useDayProgress';

export function DayEntries({ report }: { report: HistoryReport }): ReactNode {
  const format = useDisplayFormat();
  const { entries, selectedDay, today } = report;
  const getProgress = useDayProgress();
  const progress = getProgress({ dayKey: selectedDay, ...sumEntries(entries) });

  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text role="heading" variant="rowTitle">
            {formatDate(selectedDay, 'long', today, format)}
          </Text>
          <Text testID="day-total" variant="caption" color="secondaryText">
            {formatProgress(progress, format)}
          </Text>
        </View>
        <IconButton
          label="Add a drink to this day"
          icon="add"
          variant="filled"
          onPress={() => router.navigate({ pathname: '/entry', params: { day: selectedDay } })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  summary: { flex: 1 },
});
