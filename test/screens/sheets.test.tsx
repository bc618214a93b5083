import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { setNow } from '../support/clock';
import { buildEntry, buildFixedReminder } from '../support/records';
import { readTables } from '../unit/readTables';
import { launchApp, openLink, pressNextNotification, resumeApp } from './support/app';
import {
  advanceTime,
  pickTime,
  pressButton,
  submitForm,
  typeText,
  waitForSheetAnimation,
} from './support/interactions';
import { getButton, listToastMessages, queryButton, queryHeading } from './support/queries';

const getAmountInput = () => screen.getByLabelText('Amount in ml');

describe('a link', () => {
  test.each([
    ['/entry?amountMl=620&day=2027-01-19', 'Add to Tue 19 Jan'],
    ['/entry?id=missing', 'Drink not found'],
    ['/goal', 'Daily goal'],
    ['/identity', 'About you'],
    ['/unit', 'Unit'],
    ['/appearance', 'Appearance'],
    ['/week-start', 'First day of the week'],
    ['/quick-amount?amountMl=250', 'Quick amount'],
    ['/quick-amount?amountMl=999', 'No room for another'],
  ])('to %s opens "%s" and writes nothing', async (path, title) => {
    const app = await launchApp({
      entries: [18, 19, 20].map((day) => buildEntry(620, `2027-01-${day}T09:00:00.000+01:00`)),
    });
    const tables = readTables(app.file);
    await openLink(path);
    expect(queryHeading(title)).toBeOnTheScreen();
    expect(readTables(app.file)).toEqual(tables);
  });

  test.each([
    'amountMl=5001',
    'amountMl=250.5',
    'amountMl=abc',
    'amountMl=30&amountMl=40',
    'day=2027-02-30',
    'day=soon',
  ])('ignores the parameter %s', async (query) => {
    await launchApp();
    await openLink(`/entry?${query}`);
    await submitForm();
    expect(listToastMessages()).toEqual(['Added 250 ml']);
  });

  test('that launches the app has Today beneath its sheet', async () => {
    await launchApp({ path: '/entry' });
    await submitForm('Close');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});

test('a slow Save does not close a sheet that was opened after it', async () => {
  const app = await launchApp();
  app.setWriteDelay(1000);
  await pressButton('Custom');
  await pressButton('Save');
  await submitForm('Close');
  await pressButton('250 / 2000 ml');
  await advanceTime(1000);
  await advanceTime(1000);
  expect(queryHeading('Daily goal')).toBeOnTheScreen();
});

test('Undo is not offered while a sheet is open', async () => {
  await launchApp();
  await pressButton('Add 250 ml');
  await pressButton('Custom');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
  await submitForm('Close');
  expect(queryButton('Undo')).toBeOnTheScreen();
});

describe('while the Entry sheet is open', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ tab: 'History', reminders: [buildFixedReminder()] });
    await pressButton('Add a drink to this day');
    await typeText('Amount in ml', '330');
  });

  test('a tap on a notification keeps the amount, and shows Today beneath', async () => {
    await pressNextNotification(app, 'open');
    expect(getAmountInput()).toHaveDisplayValue('330');
    await submitForm('Close');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('the preview follows an entry that is logged from a notification', async () => {
    await pressNextNotification(app, 'log');
    expect(screen.getByText('Brings today to 480 / 2000 ml')).toBeOnTheScreen();
  });

  test('the preview counts the saved entry once while the sheet closes', async () => {
    await pressButton('Save');
    expect(screen.getByText('Brings today to 330 / 2000 ml')).toBeOnTheScreen();
  });

  test('the time is current after the phone has slept', async () => {
    setNow('2027-01-21T18:42+01:00');
    await resumeApp(app);
    expect(getButton('Time')).toHaveTextContent(/18:42/);
  });
});

test('the time of an entry from before 2000 can be corrected', async () => {
  const entry = buildEntry(250, '1970-01-01T09:00:00.000+01:00');
  const app = await launchApp({ entries: [entry] });
  await openLink(`/entry?id=${entry.id}`);
  await pickTime('Time', '10:00');
  await submitForm();
  expect((await app.readContents()).entries).toMatchObject([
    { loggedAt: '1970-01-01T10:00:00.000+01:00' },
  ]);
});

test('a failed Undo cannot be retried from a sheet', async () => {
  const app = await launchApp();
  await pressButton(/^Add 250 ml/);
  app.setWritesFailing(true);
  await pressButton('Undo');
  expect(getButton('Try again')).toBeOnTheScreen();
  await pressButton('Custom');
  expect(queryButton('Try again')).toBeNull();
});

test('a tap outside a sheet hides the keyboard and keeps the typed text', async () => {
  await launchApp();
  await pressButton('Custom');
  await typeText('Amount in ml', '620');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(screen.getByTestId('sheet-backdrop'));
  await waitForSheetAnimation();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(getAmountInput()).toHaveDisplayValue('620');
});
