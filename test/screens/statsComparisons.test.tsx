import { screen } from '@testing-library/react-native';
import { setNow } from '../support/clock';
import { buildEntry } from '../support/records';
import { launchApp } from './support/app';
import { advanceTime, chooseOption, pressButton } from './support/interactions';
import { buildDailyEntries, getFigure, getNote } from './support/reports';

const LAST_WEEK = buildDailyEntries(2000, '2027-01-11', 7);
const FIRST_GLASS = buildEntry(250, '2027-01-21T08:00:00.000+01:00');

function openStats(...entries) {
  return launchApp({ path: '/stats', entries: entries.flat() });
}

describe('Week', () => {
  test('compares finished days, although its average includes today', async () => {
    await openStats(LAST_WEEK, buildDailyEntries(2280, '2027-01-18', 3), FIRST_GLASS);
    expect(getFigure('average')).toHaveTextContent('1773 ml');
    expect(getNote('average')).toBe('+280 ml vs week before, not counting today');
  });

  test('has no comparison after the first glass on Monday', async () => {
    setNow('2027-01-18T10:10+01:00');
    await openStats(LAST_WEEK, buildDailyEntries(250, '2027-01-18', 1));
    expect(getFigure('average')).toHaveTextContent('250 ml');
    expect(getNote('average')).toBeUndefined();
  });

  test('has no comparison with an empty week', async () => {
    await openStats(buildDailyEntries(2280, '2027-01-18', 3));
    expect(getFigure('average')).toHaveTextContent('2280 ml');
    expect(getNote('average')).toBeUndefined();
  });

  test.each([
    [2100, '−100 ml vs week before'],
    [2000, 'Same as week before'],
  ])('that is finished and follows one of %i ml a day reads %j', async (amountMl, expectedNote) => {
    await openStats(buildDailyEntries(amountMl, '2027-01-04', 7), LAST_WEEK);
    await pressButton('Previous week');
    expect(getNote('average')).toBe(expectedNote);
  });
});

describe('Day', () => {
  beforeEach(async () => {
    await openStats(
      buildEntry(1000, '2027-01-19T20:00:00.000+01:00'),
      buildEntry(200, '2027-01-20T15:10:30.000+01:00'),
      buildEntry(1500, '2027-01-20T15:11:00.000+01:00'),
      FIRST_GLASS,
    );
    await chooseOption('Day');
  });

  test('compares today with yesterday up to the same minute', () => {
    expect(getNote('average')).toBe('+50 ml vs this time yesterday');
  });

  test('follows the clock', async () => {
    await advanceTime(60_000);
    expect(getNote('average')).toBe('−1450 ml vs this time yesterday');
  });

  test('compares a finished day with the whole day before', async () => {
    await pressButton('Previous day');
    expect(getNote('average')).toBe('+700 ml vs day before');
  });
});

describe('the trend', () => {
  // The two spans are 22 November to 21 December, and 22 December to 20 January.
  const EARLIER_DAYS = buildDailyEntries(2000, '2026-11-22', 7);

  test.each([
    [2180, 'On the rise', '180 ml a day more than'],
    [1820, 'Every glass counts', '180 ml a day less than'],
    [1990, 'Nice and steady', '10 ml a day less than'],
    [2000, 'Nice and steady', 'the same as'],
  ])('from 2000 to %i ml a day is titled %j', async (amountMl, expectedTitle, expectedChange) => {
    await openStats(EARLIER_DAYS, buildDailyEntries(amountMl, '2027-01-14', 7), FIRST_GLASS);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByTestId('trend')).toHaveTextContent(
      `Your last 30 days averaged ${expectedChange} the 30 before.`,
    );
  });

  test('does not count today as the seventh logged day', async () => {
    await openStats(EARLIER_DAYS, buildDailyEntries(2000, '2027-01-15', 7));
    expect(getFigure('total')).toBeOnTheScreen();
    expect(screen.queryByTestId('trend')).toBeNull();
  });
});
