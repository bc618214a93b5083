import { screen } from '@testing-library/react-native';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { buildEntry } from '../support/records';
import { launchApp } from './support/app';
import { chooseOption, pressButton } from './support/interactions';
import { getButton, queryButton, queryHeading } from './support/queries';
import { getBar, getFigure, getNote } from './support/reports';

const ENTRIES = [
  buildEntry(2000, '2027-01-12T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-13T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-14T09:00:00.000+01:00'),
  buildEntry(2000, '2027-01-19T09:00:00.000+01:00'),
  buildEntry(2200, '2027-01-20T14:30:00.000+01:00'),
  buildEntry(300, '2027-01-21T08:15:00.000+01:00'),
];

function openStats(options) {
  return launchApp({ path: '/stats', entries: ENTRIES, ...options });
}

test.each([
  ['Day', 'Thursday 21 January', '300 ml', '08:00 · 300 ml'],
  ['Week', '18 – 24 January', '4500 ml', 'Wednesday 20 January · 2200 ml · goal met'],
  ['Month', 'January 2027', '10,500 ml', 'Thursday 21 January · 300 ml so far'],
  ['Year', '2027', '10,500 ml', 'January 2027 · 10,500 ml so far'],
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

  test('give the completed days out of the logged ones', async () => {
    await openStats();
    expect(getNote('goal-days')).toBe('of 3 days logged');
  });

  test.each([
    ['ml', '10.5 litres'],
    ['oz', '2.8 US gallons'],
  ])('give a large total in %s as %s', async (unit, expectedNote) => {
    await openStats({ unit });
    await chooseOption('Month');
    expect(getNote('total')).toBe(expectedNote);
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

test('today does not lower the average of its weekday', async () => {
  await openStats();
  await chooseOption('Month');
  expect(getBar('Thursday · 2000 ml')).toBeOnTheScreen();
});

test('Week has no chart by weekday', async () => {
  await openStats();
  expect(queryHeading('Intake by hour of day')).toBeOnTheScreen();
  expect(queryHeading('Average by weekday')).toBeNull();
});

test('an empty period has a message and no average', async () => {
  await openStats({ entries: [] });
  expect(screen.getByText('No records for this period.')).toBeOnTheScreen();
  expect(getFigure('average')).toHaveTextContent('—');
});

test('figures follow the unit', async () => {
  await openStats({ unit: 'oz' });
  expect(getFigure('total')).toHaveTextContent('152.2 fl oz');
  expect(getBar('Wednesday 20 January · 74.4 fl oz · goal met')).toBeOnTheScreen();
});

test('the week start, dates and clock follow the device', async () => {
  await openStats({ locale: AMERICAN_LOCALE });
  expect(queryHeading('January 17 – 23')).toBeOnTheScreen();
  expect(getBar(/^Wednesday, January 20 /)).toBeOnTheScreen();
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
