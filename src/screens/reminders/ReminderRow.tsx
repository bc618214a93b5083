import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import type { Reminder } from '@/domain/model';
import { describeSchedule, describeSilencing } from '@/domain/reminders/descriptions';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { ADVANCE_MINUTES } from '@/domain/reminders/schedule';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { updateReminder } from '@/store/reminders/edits';
import { selectIsPausedToday } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';
import { SCHEDULE_ICONS } from '@/features/reminders/templates';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const quietHours = useAppState((state) => getQuietHours(state.settings));
  const isPausedToday = useAppState(selectIsPausedToday);
  const isUndelivered = useAppState(
    ({ settings, failedReminderIds }) =>
      reminder.enabled &&
      (settings.permission !== 'granted' || failedReminderIds.includes(reminder.id)),
  );
  const isPaused = isPausedToday && reminder.enabled && reminder.kind === 'interval';
  const details = [
    describeSchedule(reminder, format),
    reminder.advance ? `Alert ${ADVANCE_MINUTES} min before` : null,
    reminder.enabled ? describeSilencing(reminder, quietHours) : null,
    isPaused ? 'Resting until tomorrow' : null,
  ].filter((detail) => detail !== null);

  return (
    <ListRow
      testID="reminder-row"
      icon={SCHEDULE_ICONS[reminder.kind]}
      title={reminder.label}
      subtitle={details.join('\n')}
      label={[reminder.label, ...details, ...(isUndelivered ? ['not delivered'] : [])].join(', ')}
      onPress={() => router.navigate({ pathname: '/reminder', params: { id: reminder.id } })}
      trailing={
        <Switch
          label={reminder.label}
          value={reminder.enabled}
          onChange={(enabled) => updateReminder(runtime, reminder.id, { enabled })}
        />
      }
    >
      {isUndelivered && (
        <View style={styles.badge}>
          <Badge text="not delivered" icon="alert-circle" tone="warning" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
