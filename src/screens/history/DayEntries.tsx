import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { Text } from '@/components/Text';
import { formatLongDay } from '@/domain/dateFormat';
import { sumAmounts } from '@/domain/entries';
import { formatProgress } from '@/domain/progress';
import { useDisplayFormat } from '@/store/hooks';
import type { HistoryReport } from '@/queries/reports';
import { SPACING } from '@/theme/metrics';
import { EntryList } from '@/features/entries/EntryList';
import { EntrySheet } from '../entry/EntrySheet';
import { NO_RECORDS_MESSAGE } from '@/features/reports/ReportPage';
import { useDayProgress } from '@/features/reports/useDayProgress';

export function DayEntries({ report }: { report: HistoryReport }): ReactNode {
  const format = useDisplayFormat();
  const { openSheet } = useSheetActions();
  const { entries, selectedDay, today } = report;
  const getProgress = useDayProgress();
  const progress = getProgress({ dayKey: selectedDay, totalMl: sumAmounts(entries) });

  return (
    <>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text role="heading" variant="rowTitle">
            {formatLongDay(selectedDay, today)}
          </Text>
          <Text testID="day-total" variant="caption" color="secondaryText">
            {formatProgress(progress, format)}
          </Text>
        </View>
        <IconButton
          label="Add a drink to this day"
          icon="add"
          variant="filled"
          onPress={() => openSheet(<EntrySheet initialDay={selectedDay} />)}
        />
      </View>
      <EntryList
        entries={entries}
        emptyTitle={NO_RECORDS_MESSAGE}
        emptyHint="Tap + to add a drink to this day."
      />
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
