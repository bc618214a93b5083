import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import type { Reminder } from '@/domain/model';
import {
  describeAlertSilencing,
  describeSchedule,
  describeSilencing,
} from '@/domain/reminders/descriptions';
import { getQuietHours, type QuietHours } from '@/domain/reminders/quietHours';
import { ADVANCE_MINUTES } from '@/domain/reminders/schedule';
import { isReminderPaused } from '@/domain/reminders/skips';
import { getScheduleLabel, ScheduleText } from '@/features/reminders/ScheduleText';
import { SCHEDULE_ICONS } from '@/features/reminders/templates';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { setReminderEnabled } from '@/store/reminders/edits';
import { selectHasCancelFailed, selectIsPausedToday } from '@/store/reminders/selectors';
import type { AppState } from '@/store/state';
import { SPACING } from '@/theme/metrics';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const runtime = useRuntime();
  const schedule = describeSchedule(reminder, useDisplayFormat());
  const quietHours = useAppState((state) => getQuietHours(state.settings));
  const details = listDetails(reminder, quietHours, useAppState(selectIsPausedToday));
  const warning = useAppState((state) => selectWarning(state, reminder));
  const label = [reminder.label, getScheduleLabel(schedule), ...details, warning]
    .filter(Boolean)
    .join(', ');

  return (
    <ListRow
      testID="reminder-row"
      icon={SCHEDULE_ICONS[reminder.kind]}
      title={reminder.label}
      label={label}
      onPress={() => router.navigate({ pathname: '/reminder', params: { id: reminder.id } })}
      trailing={
        <Switch
          label={reminder.label}
          value={reminder.enabled}
          onChange={(enabled) => setReminderEnabled(runtime, reminder.id, enabled)}
        />
      }
    >
      <ScheduleText {...schedule} />
      {details.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {details.join('\n')}
        </Text>
      )}
      {warning !== null && (
        <View style={styles.badge}>
          <Badge text={warning} icon="alert-circle" tone="warning" />
        </View>
      )}
    </ListRow>
  );
}

function listDetails(
  reminder: Reminder,
  quietHours: QuietHours | null,
  isPausedToday: boolean,
): string[] {
  const { advance, enabled } = reminder;
  return [
    enabled && describeSilencing(reminder, quietHours),
    advance &&
      (describeAlertSilencing(reminder, quietHours) ?? `Alert ${ADVANCE_MINUTES} min before`),
    enabled && isReminderPaused(reminder, isPausedToday) && 'Resting until tomorrow',
  ].filter((detail) => typeof detail === 'string');
}

function selectWarning(state: AppState, { id, enabled }: Reminder): string | null {
  if (selectHasCancelFailed(state, id)) return 'may still ring';
  const isScheduled =
    state.settings.permission === 'granted' && !state.failedReminderIds.includes(id);
  return enabled && !isScheduled ? 'not delivered' : null;
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
