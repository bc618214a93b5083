import { screen } from '@testing-library/react-native';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../standIns/testDevice';
import { setNow } from '../support/clock';
import { buildEntry } from '../support/records';
import { launchApp, openLink } from './support/app';
import {
  chooseOption,
  openTab,
  pickDate,
  pressButton,
  submitForm,
  swipeLeft,
} from './support/interactions';
import {
  getButton,
  getOption,
  listEntryRows,
  listNamesByTestId,
  queryButton,
  queryHeading,
} from './support/queries';

const ENTRIES = [
  buildEntry(800, '2026-12-24T10:00:00.000+01:00'),
  buildEntry(2000, '2027-01-19T09:00:00.000+01:00'),
  buildEntry(500, '2027-01-20T14:30:00.000+01:00'),
];

const getCalendarCell = (dayKey) => screen.getByTestId(`calendar-${dayKey}`);

function openHistory(options) {
  return launchApp({ path: '/history', entries: ENTRIES, ...options });
}

describe('Day', () => {
  test('each cell is measured against the goal of its own day', async () => {
    await openHistory({
      goals: [
        { id: 'first', goalMl: 2500, effectiveFrom: '2000-01-01' },
        { id: 'second', goalMl: 500, effectiveFrom: '2027-01-20' },
      ],
    });
    expect(getCalendarCell('2027-01-19')).toHaveAccessibleName(/2000 ml, 80% of goal/);
    expect(getCalendarCell('2027-01-20')).toHaveAccessibleName(/500 ml, goal met/);
  });

  test('starts with today selected', async () => {
    await openHistory();
    expect(getCalendarCell('2027-01-21')).toHaveAccessibleName(/today.*selected/);
  });

  test('a future day is disabled unless it has entries', async () => {
    await openHistory({ entries: [buildEntry(250, '2027-01-22T01:00:00.000+13:00')] });
    expect(getCalendarCell('2027-01-22')).toBeEnabled();
    expect(getCalendarCell('2027-01-23')).toBeDisabled();
  });

  test("a day's entries follow the unit and the 12-hour clock", async () => {
    await openHistory({ unit: 'oz', locale: AMERICAN_LOCALE });
    await pressButton(/^Wednesday, January 20/);
    expect(listEntryRows()).toEqual(['16.9 fl oz, 2:30 PM']);
  });

  test.each([
    ['a British device', { locale: BRITISH_LOCALE }, 'MTWTFSS'],
    ['an American device', { locale: AMERICAN_LOCALE }, 'SMTWTFS'],
    ['the Profile setting', { settings: { weekStart: 6 } }, 'SSMTWTF'],
  ])('the week start follows %s', async (_source, options, expectedInitials) => {
    await openHistory(options);
    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map(({ props }) => props.children).join('')).toBe(expectedInitials);
  });

  test('a drink added to a past day starts in the morning', async () => {
    await openHistory();
    await pressButton(/^Tuesday 5 January/);
    await pressButton('Add a drink to this day');
    await submitForm();
    expect(listEntryRows()).toEqual(['250 ml, 09:00']);
    expect(getCalendarCell('2027-01-05')).toHaveAccessibleName(/250 ml/);
  });

  test('moving an entry updates both days', async () => {
    await openHistory();
    await pressButton(/^Wednesday 20 January/);
    await pressButton('500 ml, 14:30');
    await pickDate('Date', '2027-01-19');
    await submitForm();
    expect(getCalendarCell('2027-01-19')).toHaveAccessibleName(/, 2500 ml/);
    expect(getCalendarCell('2027-01-20')).toHaveAccessibleName(/, 0 ml/);
  });

  test('Undo restores a swiped entry', async () => {
    await openHistory();
    await pressButton(/^Wednesday 20 January/);
    await swipeLeft(getButton('500 ml, 14:30'));
    expect(listEntryRows()).toEqual([]);
    await pressButton('Undo');
    expect(listEntryRows()).toEqual(['500 ml, 14:30']);
  });
});

test('Month lists the days up to today, latest first', async () => {
  await openHistory();
  await chooseOption('Month');
  const rows = listNamesByTestId('total-row');
  expect(rows).toHaveLength(21);
  expect(rows.slice(0, 3)).toEqual([
    'Thu 21 Jan, 0 ml, 0% of goal',
    'Wed 20 Jan, 500 ml, 25% of goal',
    'Tue 19 Jan, 2000 ml, goal met',
  ]);
});

test('Month writes its dates as the region does', async () => {
  await openHistory({ locale: AMERICAN_LOCALE });
  await chooseOption('Month');
  expect(getButton(/500 ml/)).toHaveTextContent(/^Wed, Jan 20/);
});

test('Year lists twelve totals', async () => {
  await openHistory();
  await chooseOption('Year');
  const rows = listNamesByTestId('total-row');
  expect(rows).toHaveLength(12);
  expect(rows[0]).toBe('January, 2500 ml');
});

test('a month opens its days and a day opens its entries', async () => {
  await openHistory();
  await chooseOption('Year');
  await pressButton('Previous year');
  await pressButton('December, 800 ml');
  await pressButton(/^Thu 24 Dec/);
  expect(getOption('Day')).toBeChecked();
  expect(listEntryRows()).toEqual(['800 ml, 10:00']);
});

test.each(['Day', 'Month', 'Year'])('an empty %s says so', async (viewName) => {
  await openHistory({ entries: [] });
  await chooseOption(viewName);
  expect(screen.getByText('No records for this period.')).toBeOnTheScreen();
});

describe('paging', () => {
  test('stops at the current month', async () => {
    await openHistory();
    await pressButton('Previous month');
    expect(queryHeading('December 2026')).toBeOnTheScreen();
    await pressButton('Next month');
    expect(getButton('Next month')).toBeDisabled();
  });

  test('stops at January 2000', async () => {
    setNow('2000-02-10T12:00+01:00');
    await openHistory({ entries: [] });
    await pressButton('Previous month');
    expect(queryHeading('January 2000')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  test('returns to the 31st through a shorter month', async () => {
    setNow('2027-04-10T12:00+02:00');
    await openHistory({ path: '/history?day=2027-03-31' });
    await pressButton('Previous month');
    expect(queryHeading('Sunday 28 February')).toBeOnTheScreen();
    await pressButton('Next month');
    expect(queryHeading('Wednesday 31 March')).toBeOnTheScreen();
  });

  test('one tap returns to today', async () => {
    await openHistory();
    await pressButton('Previous month');
    await pressButton('Back to today');
    expect(queryHeading('Thursday 21 January')).toBeOnTheScreen();
    expect(queryButton('Back to today')).toBeNull();
  });
});

describe('an entry from a wrong clock', () => {
  const openWithEntryOn = (dayKey) =>
    openHistory({ entries: [buildEntry(330, `${dayKey}T01:00:00.000+01:00`), ...ENTRIES] });

  async function openEntryFrom1970() {
    await openWithEntryOn('1970-01-01');
    await chooseOption('Year');
    await pressButton('Previous year');
    await pressButton('Previous year');
    await pressButton('January, 330 ml');
    await pressButton(/^Thu 1 Jan/);
  }

  test('in 1970 can be corrected without paging through the empty years', async () => {
    await openEntryFrom1970();
    await pressButton('330 ml, 01:00');
    await pickDate('Date', '2027-01-18');
    await submitForm();
    expect(getCalendarCell('2027-01-18')).toHaveAccessibleName(/330 ml/);
  });

  test('in 1970 comes back into view when its deletion is undone', async () => {
    await openEntryFrom1970();
    await swipeLeft(getButton('330 ml, 01:00'));
    await pressButton('Undo');
    expect(listEntryRows()).toEqual(['330 ml, 01:00']);
  });

  test('in 2099 is one page after today', async () => {
    await openWithEntryOn('2099-06-07');
    await pressButton('Next month');
    expect(listEntryRows()).toEqual(['330 ml, 01:00']);
  });
});

describe('opening a day from outside', () => {
  async function openWednesdayFromToday() {
    await openTab('Today');
    await pressButton(/^Wed 20 Jan, 500 ml/);
  }

  test('the week strip shows the entries of its day, whichever view was open', async () => {
    await openHistory();
    await chooseOption('Year');
    await openWednesdayFromToday();
    expect(listEntryRows()).toEqual(['500 ml, 14:30']);
  });

  test('the same day opens a second time', async () => {
    await launchApp({ entries: ENTRIES });
    await openWednesdayFromToday();
    await pressButton('Previous month');
    await openWednesdayFromToday();
    expect(queryHeading('Wednesday 20 January')).toBeOnTheScreen();
  });

  test('the tab does not open that day again', async () => {
    await openHistory({ path: '/history?day=2027-01-20' });
    await pressButton(/^Tuesday 19 January/);
    await openTab('Today');
    await openTab('History');
    expect(queryHeading('Tuesday 19 January')).toBeOnTheScreen();
  });

  test('a link opens a day while the app is running', async () => {
    await openHistory();
    await openLink('/history?day=2026-12-24');
    expect(listEntryRows()).toEqual(['800 ml, 10:00']);
  });

  test.each(['soon', '2026-02-30', '2027-01-22', '0001-01-01', '2027-01-19&day=2027-01-20'])(
    'a link with day=%s shows today',
    async (day) => {
      await openHistory({ path: `/history?day=${day}` });
      expect(queryHeading('Thursday 21 January')).toBeOnTheScreen();
    },
  );
});
