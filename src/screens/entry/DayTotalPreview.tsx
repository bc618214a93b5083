import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { describeDay } from '@/domain/dateFormat';
import { replaceInIntake } from '@/domain/intake';
import type { DayKey, WaterEntry } from '@/domain/model';
import { formatProgress } from '@/domain/progress';
import { DropGlyph } from '@/features/drop/DropGlyph';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { readDayTotal } from '@/queries/entries';
import { useReport } from '@/queries/useReport';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

interface DayTotalPreviewProps {
  dayKey: DayKey;
  /** `null` while the typed amount is invalid. */
  amountMl: number | null;
  editedEntry: WaterEntry | null;
  /** Freezes the stored total, which is about to include this entry. */
  isSubmitted: boolean;
}

export function DayTotalPreview({
  dayKey,
  amountMl,
  editedEntry,
  isSubmitted,
}: DayTotalPreviewProps): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const getProgress = useDayProgress();
  const { report } = useReport(readDayTotal, dayKey);
  const [storedTotal, setStoredTotal] = useState(report);
  if (!isSubmitted && storedTotal !== report) setStoredTotal(report);
  if (amountMl === null || storedTotal?.dayKey !== dayKey) return null;

  const replacedMl = editedEntry?.dayKey === dayKey ? editedEntry.amountMl : 0;
  const progress = getProgress(dayKey, replaceInIntake(storedTotal, replacedMl, amountMl));
  return (
    <View style={styles.row}>
      <DropGlyph height={20} fraction={progress.fraction} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {`Brings ${describeDay(dayKey, today, format)} to ${formatProgress(progress, format)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
