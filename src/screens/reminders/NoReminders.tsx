import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { describeSchedule } from '@/domain/reminders/descriptions';
import { useDisplayFormat } from '@/store/hooks';
import { CARD_PADDING } from '@/theme/metrics';
import { REMINDER_TEMPLATES, SCHEDULE_ICONS } from '@/features/reminders/templates';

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
      {REMINDER_TEMPLATES.map((template, templateIndex) => (
        <ListRow
          key={template.label}
          icon={SCHEDULE_ICONS[template.kind]}
          title={template.label}
          subtitle={describeSchedule(template, format)}
          onPress={() => router.navigate({ pathname: '/reminder', params: { templateIndex } })}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ message: { padding: CARD_PADDING } });
