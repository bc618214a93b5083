import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildFixedReminder, buildIntervalReminder } from '../support/records';
import { openStoredReminder } from './support/reminders';
import {
  chooseOption,
  pickTime,
  pressButton,
  toggleSwitch,
  typeText,
} from './support/interactions';
import { getOption, listAccessibleNames, listNamesByTestId } from './support/queries';

const queryIntervalField = () => screen.queryByLabelText('Every (minutes)');
const listTimes = () => screen.getAllByRole('listitem');

describe('an interval that is not a preset', () => {
  beforeEach(() => openStoredReminder(buildIntervalReminder({ intervalMin: 45 })));

  test('opens as Other', () => {
    expect(getOption('Other')).toBeChecked();
    expect(queryIntervalField()).toHaveDisplayValue('45');
  });

  test('keeps its field when a preset value is typed', async () => {
    await typeText('Every (minutes)', '30');
    expect(queryIntervalField()).toBeOnTheScreen();
  });

  test('is replaced by a preset, even if it is invalid', async () => {
    await typeText('Every (minutes)', '5');
    await chooseOption('1 h');
    await pressButton('Save');
    expect(listNamesByTestId('reminder-row')).toEqual(['At my desk, Hourly, 09:00–17:00']);
  });
});

describe('the list of times', () => {
  const denseReminder = buildIntervalReminder({
    intervalMin: 15,
    windowStart: '06:00',
    windowEnd: '23:00',
  });

  test('follows the fields and marks silenced times', async () => {
    await openStoredReminder(buildIntervalReminder({ intervalMin: 240 }));
    await pickTime('From', '06:00');
    expect(listAccessibleNames(listTimes())).toEqual(['06:00, silenced', '10:00', '14:00']);
  });

  test('collapses to two rows', async () => {
    await openStoredReminder(denseReminder);
    const widthPercent = parseFloat(StyleSheet.flatten(listTimes()[0].props.style).width);
    expect(listTimes()).toHaveLength(2 * Math.floor(100 / widthPercent));
  });

  test('expands to every time', async () => {
    await openStoredReminder(denseReminder);
    await pressButton('Show all');
    expect(listTimes()).toHaveLength(69);
  });
});

test('the form says that quiet hours silence an alert, until the time changes', async () => {
  await openStoredReminder(buildFixedReminder({ timeOfDay: '07:00' }));
  await toggleSwitch('Advance alert');
  expect(screen.getByText('Alert silenced by quiet hours')).toBeOnTheScreen();
  await pickTime('Time', '07:05');
  expect(screen.queryByText(/silenced/)).toBeNull();
});
