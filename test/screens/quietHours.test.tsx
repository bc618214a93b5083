import { screen } from '@testing-library/react-native';
import { buildFixedReminder } from '../support/records';
import { listPendingNotifications } from './support/app';
import { advanceTime, openTab, pickTime, toggleSwitch } from './support/interactions';
import { getButton } from './support/queries';
import { getNextReminderCard, openReminders } from './support/reminders';

describe('quiet hours', () => {
  test('a later end silences a reminder', async () => {
    const app = await openReminders();
    await pickTime('Quiet until', '10:30');
    expect(getButton(/^First glass/)).toHaveTextContent(/Silenced by quiet hours/);
    expect(listPendingNotifications(app)).toEqual([]);
  });

  test('switching them off schedules a night reminder', async () => {
    await openReminders({ reminders: [buildFixedReminder({ timeOfDay: '23:00' })] });
    expect(getNextReminderCard()).toHaveTextContent(/Nothing is coming up/);
    await toggleSwitch('Quiet hours');
    expect(getNextReminderCard()).toHaveTextContent(/23:00 today/);
  });

  test('with slow writes, a new start and then a new end are both kept', async () => {
    const app = await openReminders();
    app.setWriteDelay(1000);
    await pickTime('Quiet from', '23:00');
    await pickTime('Quiet until', '08:00');
    await advanceTime(5000);
    expect((await app.readContents()).settings).toMatchObject({
      quietStart: '23:00',
      quietEnd: '08:00',
    });
  });

  test('a time whose write fails reverts', async () => {
    const app = await openReminders();
    app.setWritesFailing(true);
    await pickTime('Quiet from', '23:00');
    expect(getButton('Quiet from')).toHaveAccessibilityValue({ text: '22:00' });
  });
});

describe('an equal start and end of quiet hours', () => {
  const queryError = () => screen.queryByText('Choose different start and end times');
  let app;

  beforeEach(async () => {
    app = await openReminders();
    await pickTime('Quiet from', '07:00');
  });

  test('stay in the fields with an error, and are not stored', async () => {
    expect(queryError()).toBeOnTheScreen();
    expect(getButton('Quiet from')).toHaveAccessibilityValue({ text: '07:00' });
    expect((await app.readContents()).settings.quietStart).toBe('22:00');
  });

  test('are corrected by changing the other time', async () => {
    await pickTime('Quiet until', '15:00');
    expect(queryError()).toBeNull();
    expect((await app.readContents()).settings).toMatchObject({
      quietStart: '07:00',
      quietEnd: '15:00',
    });
  });

  test.each([
    ['the switch', () => toggleSwitch('Quiet hours')],
    ['leaving the tab', () => openTab('Today').then(() => openTab('Reminders'))],
  ])('are discarded with their error by %s', async (_, runAction) => {
    await runAction();
    expect(queryError()).toBeNull();
    expect(getButton('Quiet from')).toHaveAccessibilityValue({ text: '22:00' });
  });
});
