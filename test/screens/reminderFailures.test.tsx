import { screen } from '@testing-library/react-native';
import { SCHEDULER_TIMEOUT_MS } from '@/services/reminderScheduler';
import { buildIntervalReminder } from '../support/records';
import { listPendingNotifications, resumeApp } from './support/app';
import { advanceTime, pressButton, toggleSwitch } from './support/interactions';
import { listToastMessages } from './support/queries';
import { getNextReminderCard, openReminders } from './support/reminders';

const ERROR = new Error('Scheduler failed');
/** Its plan is cut, and starts with 15:30 and 16:00. */
const REMINDER = buildIntervalReminder({ intervalMin: 30, weekdays: 62, enabled: false });

describe('switching a reminder on', () => {
  let schedule;

  beforeEach(async () => {
    const app = await openReminders({ reminders: [REMINDER] });
    schedule = jest.spyOn(app.scheduler, 'schedule');
  });

  test('shows the first firing that is pending after one request fails', async () => {
    schedule.mockRejectedValueOnce(ERROR);
    await toggleSwitch('At my desk');
    expect(getNextReminderCard()).toHaveTextContent(/16:00 today/);
  });

  test('shows neither a next reminder nor "Set until" after every request fails', async () => {
    schedule.mockRejectedValue(ERROR);
    await toggleSwitch('At my desk');
    expect(screen.queryByTestId(/next-reminder|cap-warning/)).toBeNull();
    expect(screen.getByText('Couldn’t update reminders')).toBeOnTheScreen();
  });

  test('shows "not delivered" from a timeout until a retry succeeds', async () => {
    schedule.mockReturnValueOnce(new Promise(() => {}));
    await toggleSwitch('At my desk');
    await advanceTime(SCHEDULER_TIMEOUT_MS);
    expect(screen.getByText('not delivered')).toBeOnTheScreen();
    await pressButton('Update now');
    expect(screen.queryByText(/not delivered|Couldn’t update/)).toBeNull();
  });
});

describe('switching a reminder off while cancelling fails', () => {
  let app;
  let cancel;

  beforeEach(async () => {
    app = await openReminders();
    cancel = jest.spyOn(app.scheduler, 'cancel').mockRejectedValue(ERROR);
    await toggleSwitch('First glass');
  });

  test('shows an error and marks the row', () => {
    expect(listToastMessages()).toEqual(['Couldn’t stop that reminder.']);
    expect(screen.getByText('may still ring')).toBeOnTheScreen();
  });

  test('shows the error again if the retry fails', async () => {
    await pressButton('Try again');
    expect(listToastMessages()).toEqual(['Couldn’t stop that reminder.']);
  });

  test('is completed by a retry', async () => {
    cancel.mockRestore();
    await pressButton('Try again');
    expect(listPendingNotifications(app)).toEqual([]);
    expect(screen.queryByText(/may still ring|Couldn’t/)).toBeNull();
  });
});

test('the card keeps the next reminder when the pending list cannot be read', async () => {
  const app = await openReminders();
  jest.spyOn(app.scheduler, 'listPending').mockRejectedValue(ERROR);
  await resumeApp(app);
  expect(getNextReminderCard()).toHaveTextContent(/10:00 tomorrow/);
});
