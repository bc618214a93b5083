import { fireEvent, screen } from '@testing-library/react-native';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { buildEntry } from '../support/records';
import { launchApp } from './support/app';
import { chooseOption, pressButton } from './support/interactions';
import { getButton, queryButton, queryHeading } from './support/queries';

const ENTRIES = [
  buildEntry(2000, '2027-01-12T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-13T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-14T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-19T09:00:00.000+01:00'),
  buildEntry(2200, '2027-01-20T14:30:00.000+01:00'),
  buildEntry(300, '2027-01-21T08:15:00.000+01:00'),
];

const getFigure = (name) => screen.getByTestId(`stat-${name}`);
const getBar = (name) => screen.getByRole('img', { name });

function openStats(options) {
  return launchApp({ path: '/stats', entries: ENTRIES, ...options });
}

function touchBar(name) {
  fireEvent(getBar(name), 'responderGrant', { nativeEvent: { pageX: 100, locationX: 5 } });
}

test.each([
  ['Day', 'Thursday 21 January', '300 ml', '08:00 · 300 ml'],
  ['Week', '18 – 24 January', '4500 ml', 'Wednesday · 2200 ml · goal met'],
  ['Month', 'January 2027', '10,500 ml', 'Thu 21 · 300 ml'],
  ['Year', '2027', '10,500 ml', 'January 2027 · 10,500 ml'],
  ['All time', 'Since December 2026', '11,300 ml', 'December 2026 · 800 ml'],
])('%s shows its period', async (viewName, expectedTitle, expectedTotal, expectedBar) => {
  await openStats({ entries: [buildEntry(800, '2026-12-24T10:00:00.000+01:00'), ...ENTRIES] });
  await chooseOption(viewName);
  expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  expect(getFigure('total')).toHaveTextContent(expectedTotal);
  expect(getBar(expectedBar)).toBeOnTheScreen();
});

describe('the cards', () => {
  test('summarise the period', async () => {
    await openStats();
    expect(getFigure('average')).toHaveTextContent('1500 ml');
    expect(getFigure('goal-days')).toHaveTextContent('2 days');
    expect(getFigure('busiest-hour')).toHaveTextContent('14:00');
  });

  test('compare the average with the period before', async () => {
    await openStats();
    expect(screen.getByText('−500 ml vs week before')).toBeOnTheScreen();
  });

  test('count streaks over all history', async () => {
    await openStats();
    await chooseOption('Day');
    expect(getFigure('current-streak')).toHaveTextContent('2 days');
    expect(getFigure('best-streak')).toHaveTextContent('3 days');
  });
});

test('the patterns show totals by hour and averages by weekday', async () => {
  await openStats();
  await chooseOption('Month');
  expect(getBar('09:00 · 8000 ml')).toBeOnTheScreen();
  expect(getBar('Wednesday · 2100 ml')).toBeOnTheScreen();
});

test('an empty period has a message and no average', async () => {
  await openStats({ entries: [] });
  expect(screen.getByText('No records for this period.')).toBeOnTheScreen();
  expect(getFigure('average')).toHaveTextContent('—');
});

test('figures follow the unit', async () => {
  await openStats({ unit: 'oz' });
  expect(getFigure('total')).toHaveTextContent('152.2 fl oz');
  expect(getBar('Wednesday · 74.4 fl oz · goal met')).toBeOnTheScreen();
});

test('the week start and the clock follow the device', async () => {
  await openStats({ locale: AMERICAN_LOCALE });
  expect(queryHeading('17 – 23 January')).toBeOnTheScreen();
  expect(getFigure('busiest-hour')).toHaveTextContent('2 PM');
});

describe('the arrows', () => {
  test('stop at today and at the first record', async () => {
    await openStats();
    expect(getButton('Next week')).toBeDisabled();
    await pressButton('Previous week');
    expect(queryHeading('11 – 17 January')).toBeOnTheScreen();
    expect(getButton('Previous week')).toBeDisabled();
  });

  test('are absent from All time', async () => {
    await openStats();
    await chooseOption('All time');
    expect(queryButton(/^(Previous|Next) /)).toBeNull();
  });
});

describe('the readout', () => {
  const BAR_NAME = 'Tuesday · 2000 ml · goal met';

  test('shows the touched bar', async () => {
    await openStats();
    touchBar(BAR_NAME);
    expect(screen.getByTestId('chart-readout')).toHaveTextContent(BAR_NAME);
  });

  test('clears when the period changes', async () => {
    await openStats();
    touchBar(BAR_NAME);
    await pressButton('Previous week');
    expect(screen.queryByTestId('chart-readout')).toBeNull();
  });
});
