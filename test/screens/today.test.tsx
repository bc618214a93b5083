import { fireEvent, screen } from '@testing-library/react-native';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { setNow } from '../support/clock';
import { buildEntry } from '../support/records';
import { launchApp, resumeApp } from './support/app';
import {
  advanceTime,
  flushUpdates,
  performAccessibilityAction,
  pressButton,
  swipeLeft,
} from './support/interactions';
import { getButton, listEntryRows, listToastMessages } from './support/queries';

const MORNING_ENTRY = buildEntry(300, '2027-01-21T09:00:12.345+01:00');
const MORNING_ROW = '300 ml, 09:00';

const getTotal = () => screen.getByTestId('today-total');

function launchWithTotal(totalMl) {
  return launchApp({ entries: [buildEntry(totalMl, MORNING_ENTRY.loggedAt)] });
}

test('an empty day shows the whole goal remaining', async () => {
  await launchApp();
  expect(getTotal()).toHaveTextContent('0 / 2000 ml');
  expect(screen.getByTestId('today-remaining')).toHaveTextContent('2000 ml remaining');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
  expect(screen.getByText('No water logged yet today')).toBeOnTheScreen();
});

test('amounts and times follow the unit and the 12-hour clock', async () => {
  await launchApp({ unit: 'oz', locale: AMERICAN_LOCALE });
  await pressButton('Add 8.5 fl oz');
  expect(getTotal()).toHaveTextContent('8.5 / 67.6 fl oz');
  expect(listEntryRows()).toEqual(['8.5 fl oz, 3:10 PM']);
});

describe('quick add', () => {
  test('updates the total, the drop and the top of the list', async () => {
    await launchApp({ entries: [MORNING_ENTRY] });
    await pressButton('Add 500 ml');
    expect(getTotal()).toHaveTextContent('800 / 2000 ml');
    expect(screen.getByTestId('today-remaining')).toHaveTextContent('1200 ml remaining');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
    expect(listEntryRows()).toEqual(['500 ml, 15:10', MORNING_ROW]);
  });

  test('shows the total before the write and the toast after it', async () => {
    await launchApp();
    fireEvent.press(getButton('Add 250 ml'));
    expect(getTotal()).toHaveTextContent('250 / 2000 ml');
    expect(listToastMessages()).toEqual([]);
    await flushUpdates();
    expect(listToastMessages()).toEqual(['Added 250 ml']);
  });

  test('stores every tap of a burst under one toast', async () => {
    const app = await launchApp();
    const button = getButton('Add 150 ml');
    for (let tapIndex = 0; tapIndex < 10; tapIndex++) fireEvent.press(button);
    await flushUpdates();
    expect((await app.readContents()).entries).toHaveLength(10);
    expect(listToastMessages()).toEqual(['Added 150 ml']);
  });

  test('announces the new total', async () => {
    const { device } = await launchApp();
    await pressButton('Add 250 ml');
    expect(device.announceMessage.mock.calls).toEqual([['Added 250 ml. 250 ml of 2000 ml today.']]);
  });

  test('Undo removes only the drink that the toast names', async () => {
    await launchApp({ entries: [MORNING_ENTRY] });
    await pressButton('Add 250 ml');
    await pressButton('Add 500 ml');
    await pressButton('Undo');
    expect(listEntryRows()).toEqual(['250 ml, 15:10', MORNING_ROW]);
  });

  test('a failed write removes the drink and shows an error', async () => {
    const app = await launchApp();
    app.setWritesFailing(true);
    await pressButton('Add 250 ml');
    expect(getTotal()).toHaveTextContent('0 / 2000 ml');
    expect(listEntryRows()).toEqual([]);
    expect(listToastMessages()).toEqual(['Couldn’t save that drink. Please try again.']);
  });

  test('a long press opens the Entry sheet with the amount', async () => {
    await launchApp();
    fireEvent(getButton('Add 350 ml'), 'longPress');
    await flushUpdates();
    expect(screen.getByLabelText('Amount in ml')).toHaveDisplayValue('350');
  });

  test('an accessibility action opens the Entry sheet with the amount', async () => {
    await launchApp();
    await performAccessibilityAction(getButton('Add 350 ml'), 'Adjust before adding');
    expect(screen.getByLabelText('Amount in ml')).toHaveDisplayValue('350');
  });
});

describe('deleting a row', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ entries: [MORNING_ENTRY] });
  });

  test('a swipe deletes it', async () => {
    await swipeLeft(getButton(MORNING_ROW));
    expect(listEntryRows()).toEqual([]);
    expect(listToastMessages()).toEqual(['Deleted 300 ml']);
  });

  test('a short swipe keeps it', async () => {
    await swipeLeft(getButton(MORNING_ROW), 40);
    expect(listEntryRows()).toEqual([MORNING_ROW]);
  });

  test('an accessibility action deletes it', async () => {
    await performAccessibilityAction(getButton(MORNING_ROW), 'Delete');
    expect(listEntryRows()).toEqual([]);
  });

  test('Undo restores the exact row', async () => {
    await swipeLeft(getButton(MORNING_ROW));
    await pressButton('Undo');
    expect(listEntryRows()).toEqual([MORNING_ROW]);
    expect((await app.readContents()).entries).toEqual([MORNING_ENTRY]);
  });

  test('a failed write keeps it and shows an error', async () => {
    app.setWritesFailing(true);
    await swipeLeft(getButton(MORNING_ROW));
    expect(listEntryRows()).toEqual([MORNING_ROW]);
    expect(listToastMessages()).toEqual(['Couldn’t delete that drink. Please try again.']);
  });
});

describe('reaching the goal', () => {
  test('shows the badge', async () => {
    await launchWithTotal(1850);
    expect(screen.queryByText('Goal reached')).toBeNull();
    await pressButton('Add 150 ml');
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  test('celebrates once, however many drinks follow', async () => {
    const { device } = await launchWithTotal(1850);
    await pressButton('Add 150 ml');
    const celebration = screen.getByTestId('goal-celebration');
    await pressButton('Add 150 ml');
    // The animation plays on mount, so a replay would replace this element.
    expect(celebration).toBeOnTheScreen();
    expect(device.playHaptic.mock.calls).toEqual([['success'], ['tap']]);
  });

  test('does not celebrate a goal that was met before launch', async () => {
    await launchWithTotal(2000);
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
    expect(screen.queryByTestId('goal-celebration')).toBeNull();
  });

  test('keeps counting the percent while the drop stays full', async () => {
    await launchWithTotal(2250);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100, text: '112%' });
  });

  test('extends the streak', async () => {
    await launchApp({
      entries: [
        buildEntry(2000, '2027-01-20T09:00:00.000+01:00'),
        buildEntry(1850, MORNING_ENTRY.loggedAt),
      ],
    });
    expect(screen.getByLabelText('Streak: 1 day')).toBeOnTheScreen();
    await pressButton('Add 150 ml');
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });
});

describe('a new day', () => {
  test('starts at midnight while the app is open', async () => {
    setNow('2027-01-21T23:59:59+01:00');
    await launchWithTotal(300);
    expect(getTotal()).toHaveTextContent('300 / 2000 ml');
    await advanceTime(1000);
    expect(screen.getByText(/Friday 22 January/)).toBeOnTheScreen();
    expect(getTotal()).toHaveTextContent('0 / 2000 ml');
  });

  test('starts on resume', async () => {
    const app = await launchWithTotal(300);
    setNow('2027-01-22T08:00+01:00');
    await resumeApp(app);
    expect(getTotal()).toHaveTextContent('0 / 2000 ml');
  });
});
