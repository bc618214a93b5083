import { screen } from '@testing-library/react-native';
import { describeOnPlatform, IS_ANDROID } from '../platform/platforms';
import { buildEntry, buildFixedReminder, buildIntervalReminder } from '../support/records';
import { listPendingNotifications, pressNextNotification, resumeApp } from './support/app';
import { pressButton, toggleSwitch, typeText } from './support/interactions';
import {
  getButton,
  listNamesByTestId,
  listToastMessages,
  queryButton,
  queryHeading,
} from './support/queries';
import { getNextReminderCard, openReminders } from './support/reminders';

const queryBanner = () => screen.queryByText('Notifications are off');

test('each reminder is described in words', async () => {
  await openReminders({
    reminders: [buildFixedReminder({ advance: true }), buildIntervalReminder({ weekdays: 62 })],
  });
  expect(listNamesByTestId('reminder-row')).toEqual([
    'First glass, Every day at 10:00, Alert 5 min before',
    'At my desk, Weekdays, every 2 h, 09:00–17:00',
  ]);
});

test('the card names the next reminder due', async () => {
  await openReminders({ reminders: [buildFixedReminder(), buildIntervalReminder()] });
  expect(getNextReminderCard()).toHaveTextContent(/17:00 today.*At my desk/);
});

describe("a reminder's switch", () => {
  // `toBeChecked` does not recognize Android's native switch.
  const valueProp = IS_ANDROID ? 'on' : 'value';

  test('cancels its notifications', async () => {
    const app = await openReminders();
    expect(listPendingNotifications(app)).toHaveLength(7);
    await toggleSwitch('First glass');
    expect(screen.getByRole('switch', { name: 'First glass' })).toHaveProp(valueProp, false);
    expect(listPendingNotifications(app)).toEqual([]);
  });

  test('shows its new value while the write is in progress', async () => {
    const app = await openReminders();
    app.setWriteDelay(1000);
    await toggleSwitch('First glass');
    expect(screen.getByRole('switch', { name: 'First glass' })).toHaveProp(valueProp, false);
  });

  test('stays on after a failed write', async () => {
    const app = await openReminders();
    app.setWritesFailing(true);
    await toggleSwitch('First glass');
    expect(screen.getByRole('switch', { name: 'First glass' })).toHaveProp(valueProp, true);
    expect(listToastMessages()).toEqual(['Couldn’t save that reminder. Please try again.']);
  });
});

describe('the permission banner', () => {
  test('requests a permission that was skipped', async () => {
    const app = await openReminders({ permission: 'undetermined' });
    await pressButton('Allow notifications');
    expect(queryBanner()).toBeNull();
    expect(listPendingNotifications(app)).toHaveLength(7);
  });

  test('opens system settings for a permission that was refused', async () => {
    const { device } = await openReminders({ permission: 'denied' });
    await pressButton('Open settings');
    expect(device.openSystemSettings).toHaveBeenCalledWith('notifications');
  });

  test('clears on resume once the permission is granted', async () => {
    const app = await openReminders({ permission: 'denied' });
    expect(queryBanner()).toBeOnTheScreen();
    app.scheduler.system.setState({ permission: 'granted' });
    await resumeApp(app);
    expect(queryBanner()).toBeNull();
  });
});

describe('the cap warning', () => {
  test('says until when reminders are set', async () => {
    await openReminders({ reminders: [buildIntervalReminder({ intervalMin: 30, weekdays: 62 })] });
    expect(screen.getByText('Set until 13:00 on Wed 27 Jan')).toBeOnTheScreen();
  });

  test('is above the list', async () => {
    await openReminders({ reminders: [buildIntervalReminder({ intervalMin: 30, weekdays: 62 })] });
    expect(screen.getAllByTestId(/cap-warning|reminder-row/)[0].props.testID).toBe('cap-warning');
  });

  test('is absent while every notification fits', async () => {
    await openReminders({ reminders: [buildIntervalReminder()] });
    expect(screen.queryByTestId('cap-warning')).toBeNull();
  });
});

test('the skip switch moves the next reminder past a recent drink', async () => {
  await openReminders({
    reminders: [buildIntervalReminder({ intervalMin: 30 })],
    entries: [buildEntry(250, '2027-01-21T15:05:00.000+01:00')],
  });
  expect(getNextReminderCard()).toHaveTextContent(/15:30 today/);
  await toggleSwitch('Skip when I’ve just had a drink');
  expect(getNextReminderCard()).toHaveTextContent(/16:00 today/);
});

test('a row says that quiet hours silence its alert', async () => {
  await openReminders({ reminders: [buildFixedReminder({ timeOfDay: '07:00', advance: true })] });
  expect(listNamesByTestId('reminder-row')).toEqual([
    'First glass, Every day at 07:00, Alert silenced by quiet hours',
  ]);
});

test('the rest switch pauses interval reminders on a day whose goal is met', async () => {
  await openReminders({
    reminders: [buildIntervalReminder()],
    entries: [buildEntry(2000, '2027-01-21T09:00:00.000+01:00')],
  });
  await toggleSwitch('Rest once the goal is met');
  expect(getButton(/^At my desk/)).toHaveTextContent(/Resting until tomorrow/);
  expect(getNextReminderCard()).toHaveTextContent(/09:00 tomorrow/);
});

test('a snooze becomes the next reminder', async () => {
  const app = await openReminders();
  await pressNextNotification(app, 'snooze');
  expect(getNextReminderCard()).toHaveTextContent(/snoozed.*15:20 today/);
});

describe("a notification's body opens Today", () => {
  let app;

  beforeEach(async () => {
    app = await openReminders();
  });

  test('from another tab', async () => {
    await pressNextNotification(app, 'open');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('from the reminder form', async () => {
    await pressButton('Add reminder');
    await pressNextNotification(app, 'open');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('from a changed reminder form, after Discard', async () => {
    await pressButton('Add reminder');
    await typeText('Label', 'Lunch');
    await pressNextNotification(app, 'open');
    await pressButton('Discard');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

describeOnPlatform('android', () => {
  test('the late reminders row opens the alarm and battery settings', async () => {
    const { device } = await openReminders();
    await pressButton(/^Reminders arriving late/);
    await pressButton('Open alarm settings');
    await pressButton('Open battery settings');
    expect(device.openSystemSettings.mock.calls).toEqual([['exactAlarms'], ['battery']]);
  });
});

describeOnPlatform('ios', () => {
  test('the late reminders row is absent', async () => {
    await openReminders();
    expect(queryButton(/^Reminders arriving late/)).toBeNull();
  });
});
