import { screen } from '@testing-library/react-native';
import { buildFixedReminder } from '../../support/records';
import { launchApp } from './app';
import { pressButton } from './interactions';

export const getNextReminderCard = () => screen.getByTestId('next-reminder');

export function openReminders(options) {
  return launchApp({ path: '/reminders', reminders: [buildFixedReminder()], ...options });
}

export async function openNewReminder(options) {
  const app = await openReminders({ reminders: [], ...options });
  await pressButton('Add reminder');
  return app;
}

export async function openStoredReminder(reminder) {
  const app = await openReminders({ reminders: [reminder] });
  await pressButton(new RegExp(`^${reminder.label}`));
  return app;
}
