import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '@/store/hooks';
import { NotFoundScreen } from '../errors/NotFoundScreen';
import { BLANK_REMINDER, REMINDER_TEMPLATES } from '@/features/reminders/templates';
import { ReminderForm } from './ReminderForm';

export function ReminderFormScreen(): ReactNode {
  const { store } = useRuntime();
  const { id, templateIndex } = useLocalSearchParams<{ id?: string; templateIndex?: string }>();
  // Read once, so that the form stays on screen while it closes after Delete.
  const [reminders] = useState(() => store.getState().reminders);

  const initialValues =
    id === undefined
      ? (REMINDER_TEMPLATES[Number(templateIndex)]?.values ?? BLANK_REMINDER)
      : reminders.find((reminder) => reminder.id === id);
  if (!initialValues) return <NotFoundScreen />;
  return <ReminderForm key={id} reminderId={id} initialValues={initialValues} />;
}
