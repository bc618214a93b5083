import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/dateFormat';
import { toClockTime } from '@/domain/days';
import { describeUpcomingDay } from '@/domain/reminders/descriptions';
import { useNextReminder } from '@/features/reminders/useNextReminder';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

export function NextReminderCard(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const hasSyncFailed = useAppState((state) => state.hasSyncFailed);
  const next = useNextReminder();
  // After a failure, the system may hold notifications that the app could not list.
  if (next === undefined || (next === null && hasSyncFailed)) return null;

  return (
    <Card testID="next-reminder" accessible style={styles.card}>
      <Text variant="label" color="accent">
        {next?.kind === 'snooze' ? 'Next reminder, snoozed' : 'Next reminder'}
      </Text>
      <Text variant="figure">
        {next ? formatClockTime(toClockTime(next.fireAt), format) : '—'}
        {next && (
          <Text variant="rowTitle" color="secondaryText" maxFontSizeMultiplier={1.2} isInline>
            {` ${describeUpcomingDay(next.fireAt, today, format)}`}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="secondaryText">
        {next ? next.title : 'Nothing is coming up.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
