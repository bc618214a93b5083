import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/dateFormat';
import { toClockTime } from '@/domain/days';
import { describeUpcomingDay } from '@/domain/reminders/descriptions';
import { findNextReminder } from '@/domain/reminders/plan';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';

export function NextReminderCard(): ReactNode {
  const format = useDisplayFormat();
  const today = useAppState((state) => state.today);
  const now = useCurrentMinute();
  const plan = useAppState((state) => state.scheduledPlan);
  const failedReminderIds = useAppState((state) => state.failedReminderIds);
  const deliverable = (plan?.occurrences ?? []).filter(
    ({ reminder }) => !failedReminderIds.includes(reminder.id),
  );
  const next = findNextReminder(deliverable, now);

  return (
    <Card testID="next-reminder" accessible style={styles.card}>
      <Text variant="label" color="accent">
        {next?.kind === 'snooze' ? 'Next reminder, snoozed' : 'Next reminder'}
      </Text>
      <Text variant="figure">
        {next ? formatClockTime(toClockTime(next.fireAt), format) : '—'}
        {next && (
          <Text variant="rowTitle" color="secondaryText" maxFontSizeMultiplier={1.2} isInline>
            {` ${describeUpcomingDay(next.fireAt, today)}`}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="secondaryText">
        {next ? next.reminder.label : 'Nothing is coming up.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
