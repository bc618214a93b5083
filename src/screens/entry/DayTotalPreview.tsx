import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDay } from '@/domain/dateFormat';
import { sumAmounts } from '@/domain/entries';
import { findGoalForDay } from '@/domain/goals';
import type { DayKey } from '@/domain/model';
import { formatProgress, getDayProgress } from '@/domain/progress';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { selectTodayEntries } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';
import { DropGlyph } from '@/features/drop/DropGlyph';

interface DayTotalPreviewProps {
  dayKey: DayKey;
  /** `null` while the typed amount is invalid. */
  amountMl: number | null;
  editedEntryId: string | undefined;
}

export function DayTotalPreview({
  dayKey,
  amountMl,
  editedEntryId,
}: DayTotalPreviewProps): ReactNode {
  const { repository, store } = useRuntime();
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const goal = useAppState((state) => findGoalForDay(state.goals, dayKey));
  // A snapshot: live entries would count the drink twice between Save and the sheet closing.
  const [day, setDay] = useState(() => ({
    dayKey: today,
    entries: selectTodayEntries(store.getState()),
  }));

  useEffect(() => {
    if (day.dayKey === dayKey) return;
    // If the read fails the preview stays hidden, and saving does not depend on it.
    repository.entries.listByDay(dayKey).then(
      (entries) => setDay({ dayKey, entries }),
      () => undefined,
    );
  }, [repository, dayKey, day.dayKey]);

  if (amountMl === null || day.dayKey !== dayKey) return null;

  const otherEntries = day.entries.filter(({ id }) => id !== editedEntryId);
  const progress = getDayProgress(sumAmounts(otherEntries) + amountMl, goal, format.unit);
  const dayName = dayKey === today ? 'today' : formatDay(dayKey, 'd MMM');
  return (
    <View style={styles.row}>
      <DropGlyph height={20} fraction={progress.fraction} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {`Brings ${dayName} to ${formatProgress(progress, format)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
