import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { describeSchedule } from '@/domain/reminders/descriptions';
import { getScheduleLabel, ScheduleText } from '@/features/reminders/ScheduleText';
import { REMINDER_TEMPLATES } from '@/features/reminders/templates';
import { useDisplayFormat } from '@/store/hooks';
import { CARD_PADDING } from '@/theme/metrics';

export function NoReminders(): ReactNode {
  const format = useDisplayFormat();
  return (
    <ListCard>
      <View style={styles.message}>
        <EmptyState
          icon="notifications-outline"
          title="No reminders yet."
          hint="Start from one of these, or add your own."
        />
      </View>
      {REMINDER_TEMPLATES.map(({ icon, values }, templateIndex) => {
        const schedule = describeSchedule(values, format);
        return (
          <ListRow
            key={values.label}
            icon={icon}
            title={values.label}
            label={`${values.label}, ${getScheduleLabel(schedule)}`}
            onPress={() => router.navigate({ pathname: '/reminder', params: { templateIndex } })}
          >
            <ScheduleText {...schedule} />
          </ListRow>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ message: { padding: CARD_PADDING } });
