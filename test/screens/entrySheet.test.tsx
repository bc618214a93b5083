import { fireEvent, screen, within } from '@testing-library/react-native';
import { describeOnPlatform } from '../platform/platforms';
import { setNow } from '../support/clock';
import { buildEntry } from '../support/records';
import { launchApp } from './support/app';
import {
  chooseOption,
  pickDate,
  pickTime,
  pressAndroidBack,
  pressButton,
  submitForm,
  typeText,
} from './support/interactions';
import {
  getButton,
  getOption,
  listAccessibleNames,
  listEntryRows,
  listToastMessages,
  queryButton,
  queryHeading,
} from './support/queries';

const STORED_ENTRY = buildEntry(250, '2027-01-21T09:00:12.345+01:00');

const getAmountInput = () => screen.getByLabelText(/^Amount in /);
const typeAmount = (text) => typeText(/^Amount in /, text);

async function openNewEntry(options) {
  const app = await launchApp(options);
  await pressButton('Custom');
  return app;
}

async function openStoredEntry(options) {
  const app = await launchApp({ entries: [STORED_ENTRY], ...options });
  await pressButton(/, 09:00$/);
  return app;
}

describe('the amount', () => {
  test('Custom, a chip and Save log a drink', async () => {
    await openNewEntry();
    await chooseOption('750 ml');
    expect(getOption('750 ml')).toBeChecked();
    await submitForm();
    expect(listEntryRows()).toEqual(['750 ml, 15:10']);
  });

  test('the chips are quick amounts, logged amounts and common sizes, by size', async () => {
    await openNewEntry({
      quickAmountsMl: [500],
      entries: [buildEntry(420, STORED_ENTRY.loggedAt)],
    });
    const chips = within(screen.getByLabelText('Preferred amounts')).getAllByRole('radio');
    expect(listAccessibleNames(chips)).toEqual(['200 ml', '330 ml', '420 ml', '500 ml', '750 ml']);
  });

  test.each([
    ['ml', 'Increase', '260'],
    ['oz', 'Decrease', '7.5'],
  ])('in %s, %s steps a glass to %s', async (unit, buttonName, expectedText) => {
    await openNewEntry({ unit });
    await pressButton(buttonName);
    expect(getAmountInput()).toHaveDisplayValue(expectedText);
  });

  test.each([
    ['ml', 'numeric'],
    ['oz', 'decimal'],
  ])('in %s, the keypad is %s', async (unit, expectedInputMode) => {
    await openNewEntry({ unit });
    expect(getAmountInput()).toHaveProp('inputMode', expectedInputMode);
  });

  test.each([
    ['ml', '5', 'Enter 10–5000 ml'],
    ['oz', '170', 'Enter 0.4–169.0 fl oz'],
  ])('in %s, %s blocks Save with "%s"', async (unit, text, expectedMessage) => {
    const app = await openNewEntry({ unit });
    await typeAmount(text);
    await submitForm();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await app.readContents()).entries).toEqual([]);
  });

  test('an unchanged fl oz value keeps its ml', async () => {
    const app = await openStoredEntry({ unit: 'oz' });
    await chooseOption('Now');
    await submitForm();
    expect(listEntryRows()).toEqual(['8.5 fl oz, 15:10']);
    expect((await app.readContents()).entries).toMatchObject([{ amountMl: 250 }]);
  });
});

describe('the time', () => {
  test.each([
    ['15 min ago', '14:55'],
    ['1 h ago', '14:10'],
  ])('"%s" logs at %s', async (chipName, expectedTime) => {
    await openNewEntry();
    await chooseOption(chipName);
    await submitForm();
    expect(listEntryRows()).toEqual([`250 ml, ${expectedTime}`]);
  });

  test('"Now" is read at Save', async () => {
    await openNewEntry();
    setNow('2027-01-21T15:25+01:00');
    await submitForm();
    expect(listEntryRows()).toEqual(['250 ml, 15:25']);
  });

  test('the system pickers set the date and the time', async () => {
    const app = await openNewEntry();
    await pickDate('Date', '2027-01-19');
    await pickTime('Time', '18:45');
    await submitForm();
    expect((await app.readContents()).entries).toMatchObject([
      { loggedAt: '2027-01-19T18:45:00.000+01:00', dayKey: '2027-01-19' },
    ]);
  });

  test('a future time blocks Save', async () => {
    const app = await openNewEntry();
    await pickTime('Time', '15:12');
    await submitForm();
    expect(screen.getByText('Choose a time that isn’t in the future')).toBeOnTheScreen();
    expect((await app.readContents()).entries).toEqual([]);
  });
});

describe('the preview line', () => {
  test('adds a new drink to the total', async () => {
    await openNewEntry({ entries: [STORED_ENTRY] });
    await typeAmount('400');
    expect(screen.getByText('Brings today to 650 / 2000 ml')).toBeOnTheScreen();
  });

  test('counts an edited drink once', async () => {
    await openStoredEntry();
    await typeAmount('400');
    expect(screen.getByText('Brings today to 400 / 2000 ml')).toBeOnTheScreen();
  });

  test('follows the chosen date', async () => {
    await openNewEntry({ entries: [buildEntry(900, '2027-01-19T09:00:00.000+01:00')] });
    await pickDate('Date', '2027-01-19');
    expect(screen.getByText('Brings Tue 19 Jan to 1150 / 2000 ml')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('an edited amount keeps the exact time', async () => {
    const app = await openStoredEntry();
    await typeAmount('400');
    await submitForm();
    expect((await app.readContents()).entries).toMatchObject([
      { amountMl: 400, loggedAt: STORED_ENTRY.loggedAt },
    ]);
  });

  test('a double press writes once', async () => {
    const app = await openNewEntry();
    fireEvent.press(getButton('Save'));
    await submitForm();
    expect((await app.readContents()).entries).toHaveLength(1);
  });

  test('a failed write shows an error and keeps the input', async () => {
    const app = await openNewEntry();
    app.setWritesFailing(true);
    await typeAmount('420');
    await submitForm();
    expect(listToastMessages()).toEqual(['Couldn’t save that drink. Please try again.']);
    expect(getAmountInput()).toHaveDisplayValue('420');
  });

  test('a failed write can be retried', async () => {
    const app = await openNewEntry();
    app.setWritesFailing(true);
    await submitForm();
    app.setWritesFailing(false);
    await submitForm();
    expect(listEntryRows()).toEqual(['250 ml, 15:10']);
  });
});

describe('Delete', () => {
  test('is absent for a new drink', async () => {
    await openNewEntry();
    expect(queryButton('Delete')).toBeNull();
  });

  test('removes the drink and offers Undo', async () => {
    await openStoredEntry();
    await submitForm('Delete');
    expect(screen.getByText('No water logged yet today')).toBeOnTheScreen();
    expect(queryButton('Undo')).toBeOnTheScreen();
  });
});

test('Close discards an edit', async () => {
  await openStoredEntry();
  await typeAmount('400');
  await submitForm('Close');
  expect(listEntryRows()).toEqual(['250 ml, 09:00']);
});

test('the screen behind is hidden from screen readers until the sheet closes', async () => {
  await openNewEntry();
  expect(queryHeading('Today')).toBeNull();
  await submitForm('Close');
  expect(queryHeading('Today')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('the back button closes the sheet and stays on the tab', async () => {
    await launchApp({ tab: 'History' });
    await pressButton('Add a drink to this day');
    await pressAndroidBack();
    expect(queryHeading('Add water')).toBeNull();
    expect(queryHeading('History')).toBeOnTheScreen();
  });
});
