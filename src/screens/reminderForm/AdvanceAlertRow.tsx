import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '@/components/SwitchRow';
import { describeAlertSilencing } from '@/domain/reminders/descriptions';
import { getQuietHours } from '@/domain/reminders/quietHours';
import { ADVANCE_MINUTES } from '@/domain/reminders/schedule';
import { useAppState } from '@/store/hooks';
import { CARD_PADDING, SPACING } from '@/theme/metrics';
import { type ReminderControl, SCHEDULE_SCHEMA } from './reminderSchema';
import { SilencingNote } from './SilencingNote';

export function AdvanceAlertRow({ control }: { control: ReminderControl }): ReactNode {
  const { value, onChange } = useController({ control, name: 'advance' }).field;
  const schedule = SCHEDULE_SCHEMA.safeParse(useWatch({ control, name: 'schedule' })).data;
  const quietHours = useAppState((state) => getQuietHours(state.settings));
  const silencing = value && schedule ? describeAlertSilencing(schedule, quietHours) : null;

  return (
    <View>
      <SwitchRow
        icon="notifications-outline"
        title="Advance alert"
        subtitle={`${ADVANCE_MINUTES} minutes before`}
        value={value}
        onChange={onChange}
      />
      {silencing !== null && (
        <View style={styles.note}>
          <SilencingNote message={silencing} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
});
