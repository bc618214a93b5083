import { buildFixedReminder, buildIntervalReminder } from '../../support/records';

export const TOUR_REMINDERS = [
  buildFixedReminder({ label: 'W'.repeat(40), advance: true }),
  buildIntervalReminder({
    intervalMin: 45,
    weekdays: 62,
    windowStart: '06:00',
    windowEnd: '23:00',
  }),
];

export async function tourReminders(app, visitView) {
  await app.openTab('Reminders');
  await visitView('Reminders, permission denied', 'not delivered');
  await app.pressButton('Open settings');
  await visitView('System settings dialog', 'Return to Brimful');
  await app.selectOption('Notifications on');
  await app.pressButton('Return to Brimful');
  await visitView('Reminders, capped', 'Set until');

  await app.pressButton(/^At my desk/);
  await visitView('Reminder form, interval', 'Every (minutes)');
  await app.selectOption('Fixed time');
  await visitView('Reminder form, fixed time', '1 reminder a day');
  await app.pressButton('Back');
  await visitView('Discard dialog', 'Discard your changes?');
  await app.pressButton('Discard');
}
