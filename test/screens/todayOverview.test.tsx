import { screen, within } from '@testing-library/react-native';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { setNow } from '../support/clock';
import { buildEntry, buildFixedReminder } from '../support/records';
import { launchApp } from './support/app';
import {
  advanceTime,
  chooseOption,
  pickDate,
  pressButton,
  submitForm,
} from './support/interactions';
import { listAccessibleNames, listEntryRows, queryButton, queryHeading } from './support/queries';

const getStatus = () => screen.getByTestId('today-status');
const buildEntries = (...amountsMl) =>
  amountsMl.map((amountMl) => buildEntry(amountMl, '2027-01-21T07:30:00.000+01:00'));

describe('the status line', () => {
  test.each([
    ['08:10', [500], 'On track'],
    ['20:10', [500], '1260 ml to catch up'],
    ['20:10', [], 'Tap an amount to log your first drink'],
    ['08:10', [250, 250, 250], 'On track · about 5 × 250 ml to go'],
    ['08:10', [600, 600, 600], 'On track'],
  ])('at %s after %j reads %j', async (clockTime, amountsMl, expected) => {
    setNow(`2027-01-21T${clockTime}+01:00`);
    await launchApp({ entries: buildEntries(...amountsMl) });
    expect(getStatus()).toHaveTextContent(expected);
  });

  test('follows the clock', async () => {
    setNow('2027-01-21T12:30+01:00');
    await launchApp({ entries: buildEntries(500) });
    expect(getStatus()).toHaveTextContent('On track');
    await advanceTime(15 * 60_000);
    expect(getStatus()).toHaveTextContent('270 ml to catch up');
  });

  test('paces the hours outside quiet hours', async () => {
    await launchApp({
      entries: buildEntries(150),
      settings: { quietStart: '00:00', quietEnd: '15:00' },
    });
    expect(getStatus()).toHaveTextContent('On track');
  });
});

describe('the week strip', () => {
  const listDays = () =>
    listAccessibleNames(within(screen.getByTestId('week-strip')).getAllByRole('button'));

  beforeEach(() =>
    launchApp({
      entries: [
        buildEntry(2000, '2027-01-15T09:00:00.000+01:00'),
        buildEntry(500, '2027-01-19T09:00:00.000+01:00'),
      ],
    }),
  );

  test('describes the last seven days', () => {
    expect(listDays()).toEqual([
      'Fri 15 Jan, 2000 ml, goal met',
      'Sat 16 Jan, 0 ml, 0% of goal',
      'Sun 17 Jan, 0 ml, 0% of goal',
      'Mon 18 Jan, 0 ml, 0% of goal',
      'Tue 19 Jan, 500 ml, 25% of goal',
      'Wed 20 Jan, 0 ml, 0% of goal',
      'Today, 0 ml, 0% of goal',
    ]);
  });

  test('follows an entry that is added to yesterday', async () => {
    await pressButton('Custom');
    await chooseOption('500 ml');
    await pickDate('Date', '2027-01-20');
    await submitForm();
    expect(listDays()).toContain('Wed 20 Jan, 500 ml, 25% of goal');
  });
});

describe('the streak', () => {
  test('is hidden at 0', async () => {
    await launchApp();
    expect(queryButton(/^Streak/)).toBeNull();
  });

  test('opens Stats', async () => {
    await launchApp({ entries: buildEntries(2000) });
    await pressButton('Streak: 1 day');
    expect(queryHeading('Stats')).toBeOnTheScreen();
  });
});

test.each([
  ['Set a reminder', {}],
  ['Next at 17:00', { reminders: [buildFixedReminder({ timeOfDay: '17:00' })] }],
  ['Next at 10:00 Fri', { reminders: [buildFixedReminder()] }],
  ['Reminders are off', { reminders: [buildFixedReminder({ enabled: false })] }],
  ['Reminders are off', { reminders: [buildFixedReminder()], permission: 'denied' }],
])('the link "%s" opens Reminders (case %#)', async (label, options) => {
  await launchApp(options);
  await pressButton(label);
  expect(queryHeading('Reminders')).toBeOnTheScreen();
});

test('the goal opens its sheet', async () => {
  await launchApp();
  await pressButton('0 / 2000 ml');
  expect(screen.getByLabelText('Daily goal in ml')).toHaveDisplayValue('2000');
});

test('the date follows the region', async () => {
  await launchApp({ locale: AMERICAN_LOCALE });
  expect(screen.getByText('Thursday, January 21')).toBeOnTheScreen();
});

test('a day of 500 entries mounts only the first rows', async () => {
  await launchApp({ entries: buildEntries(...Array(500).fill(10)) });
  expect(listEntryRows()).toHaveLength(2);
});
