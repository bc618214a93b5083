import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePageLayout } from '@/components/PageFrame';
import { PageTitle } from '@/components/PageTitle';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/dateFormat';
import { EntryListPage } from '@/features/entries/EntryListPage';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectTodayEntries } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';
import { IntakeCard } from './IntakeCard';
import { NextReminderLink } from './NextReminderLink';
import { QuickAddPanel } from './QuickAddPanel';
import { StreakIndicator } from './StreakIndicator';
import { getTodayLayout, SECTION_GAP } from './todayLayout';

export function TodayScreen(): ReactNode {
  // Deferred, because mounting the new row would double the time until the new total shows.
  const entries = useDeferredValue(useAppState(selectTodayEntries));
  return (
    <EntryListPage
      hasGradient
      header={<TodayHeader />}
      entries={entries}
      emptyMessage="No water logged yet today"
    />
  );
}

function TodayHeader(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const buttonCount = useAppState((state) => state.quickAmounts.length);
  const { width, height, fontScale } = useWindowDimensions();
  const { paddingTop, paddingBottom } = usePageLayout();
  const layout = getTodayLayout(
    { width, height: height - paddingTop - paddingBottom, fontScale },
    buttonCount,
  );

  return (
    <View style={styles.header}>
      <PageTitle
        title="Today"
        overline={formatDate(today, 'long', today, format)}
        trailing={<StreakIndicator />}
      />
      <IntakeCard layout={layout} />
      <QuickAddPanel layout={layout} />
      <View style={styles.listHeading}>
        <Text role="heading" variant="rowTitle">
          Today’s drinks
        </Text>
        <NextReminderLink />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP, marginBottom: 6 },
  listHeading: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
