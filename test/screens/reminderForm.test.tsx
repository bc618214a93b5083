import { fireEvent, screen } from '@testing-library/react-native';
import { describeOnPlatform } from '../platform/platforms';
import { buildFixedReminder, buildIntervalReminder, buildReminderList } from '../support/records';
import { launchApp, listPendingNotifications } from './support/app';
import {
  chooseOption,
  pickTime,
  pressAndroidBack,
  pressButton,
  pressControl,
  toggleSwitch,
  typeText,
} from './support/interactions';
import {
  getButton,
  getOption,
  listAccessibleNames,
  listNamesByTestId,
  listToastMessages,
  queryHeading,
} from './support/queries';
import { openNewReminder, openStoredReminder } from './support/reminders';

const MONDAY_MASK = 2;

async function typeInterval(text) {
  await chooseOption('Other');
  await typeText('Every (minutes)', text);
}

describe('saving', () => {
  test('a fixed reminder stores every field', async () => {
    const app = await openNewReminder();
    await typeText('Label', 'Lunch');
    await pickTime('Time', '12:30');
    await pressControl('checkbox', 'Sunday');
    await toggleSwitch('Advance alert');
    await chooseOption('30 min');
    await pressButton('Save');
    expect((await app.readContents()).reminders).toMatchObject([
      { label: 'Lunch', timeOfDay: '12:30', weekdays: 126, advance: true, snoozeMin: 30 },
    ]);
  });

  test('an interval reminder appears in the list', async () => {
    await openNewReminder();
    await chooseOption('Interval');
    await typeInterval('90');
    await pickTime('From', '08:00');
    await pickTime('Until', '14:00');
    await pressButton('Save');
    expect(listNamesByTestId('reminder-row')).toEqual([
      'Drink water, Every 1 h 30 min, 08:00–14:00',
    ]);
  });

  test('an edit reschedules the notifications', async () => {
    const app = await openStoredReminder(buildFixedReminder({ weekdays: MONDAY_MASK }));
    await pickTime('Time', '11:15');
    await pressButton('Save');
    expect(listPendingNotifications(app)).toMatchObject([
      { trigger: { weekday: 1, minuteOfDay: 11 * 60 + 15 } },
    ]);
  });

  test('without permission the reminder is listed as "not delivered"', async () => {
    await openNewReminder({ permission: 'denied' });
    await pressButton('Save');
    expect(getButton(/^Drink water/)).toHaveTextContent(/not delivered/);
  });

  test('a double press writes once', async () => {
    const app = await openNewReminder();
    fireEvent.press(getButton('Save'));
    await pressButton('Save');
    expect((await app.readContents()).reminders).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the input', async () => {
    const app = await openNewReminder();
    app.setWritesFailing(true);
    await typeText('Label', 'Lunch');
    await pressButton('Save');
    expect(listToastMessages()).toEqual(['Couldn’t save that reminder. Please try again.']);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Lunch');
  });

  test('a form that a link opened returns to the list', async () => {
    await launchApp({ path: '/reminder' });
    await pressButton('Save');
    expect(queryHeading('Reminders')).toBeOnTheScreen();
  });
});

test('a template prefills the form', async () => {
  await launchApp({ path: '/reminders' });
  await pressButton(/^At my desk/);
  expect(getOption('Interval')).toBeChecked();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('At my desk');
  expect(getOption('1 h')).toBeChecked();
  expect(listAccessibleNames(screen.getAllByRole('checkbox', { checked: false }))).toEqual([
    'Saturday',
    'Sunday',
  ]);
});

test('Delete removes the reminder and its notifications', async () => {
  const app = await openStoredReminder(buildFixedReminder());
  await pressButton('Delete');
  expect(screen.getByText('No reminders yet.')).toBeOnTheScreen();
  expect(listPendingNotifications(app)).toEqual([]);
});

test('Undo brings a deleted reminder back', async () => {
  await openStoredReminder(buildFixedReminder());
  await pressButton('Delete');
  expect(listToastMessages()).toEqual(['Deleted “First glass”']);
  await pressButton('Undo');
  expect(listNamesByTestId('reminder-row')).toEqual(['First glass, Every day at 10:00']);
});

describe('validation', () => {
  beforeEach(() => openStoredReminder(buildIntervalReminder({ weekdays: MONDAY_MASK })));

  test.each([
    ['Use 40 characters or fewer', () => typeText('Label', 'a'.repeat(41))],
    ['Enter 15–240 minutes', () => typeInterval('14')],
    ['Choose different start and end times', () => pickTime('Until', '09:00')],
    ['Choose at least one day', () => pressControl('checkbox', 'Monday')],
  ])('blocks Save with "%s"', async (expectedMessage, enterInvalidValue) => {
    await enterInvalidValue();
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('ignores the fields of the other type', async () => {
    await typeInterval('14');
    await chooseOption('Fixed time');
    await pressButton('Save');
    expect(listNamesByTestId('reminder-row')).toEqual(['At my desk, Mon at 09:00']);
  });
});

test('a 51st reminder is refused before the form opens', async () => {
  await openNewReminder({ reminders: buildReminderList(50) });
  expect(listToastMessages()).toEqual([
    'You can have up to 50 reminders. Delete one to add another.',
  ]);
  expect(queryHeading('New reminder')).toBeNull();
});

test('Back leaves an unchanged form without a question', async () => {
  await openNewReminder();
  await pressButton('Back');
  expect(queryHeading('Reminders')).toBeOnTheScreen();
});

describe('leaving a changed form', () => {
  beforeEach(async () => {
    await openNewReminder();
    await typeText('Label', 'Lunch');
  });

  test('Keep editing keeps the input', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(queryHeading('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Lunch');
  });

  test('Discard returns to the list without saving', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('No reminders yet.')).toBeOnTheScreen();
  });

  describeOnPlatform('android', () => {
    test('the back button asks first', async () => {
      await pressAndroidBack();
      expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
    });
  });
});
