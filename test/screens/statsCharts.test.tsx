import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { launchApp } from './support/app';
import { chooseOption, performAccessibilityAction, pressButton } from './support/interactions';
import { getOption, listEntryRows, queryButton, queryHeading } from './support/queries';
import { buildDailyEntries, getBar, touchBar } from './support/reports';

const ENTRIES = [
  ...buildDailyEntries(1800, '2026-12-01', 31),
  ...buildDailyEntries(2400, '2027-01-01', 21),
];

const queryReadout = () => screen.queryByTestId('chart-readout');

/** A dashed path is the goal line if it has no fill, and otherwise a bar in progress. */
function listDashedShapes() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.strokeDasharray)
    .map(({ props }) => (props.fill === 'none' ? 'goal line' : 'bar in progress'));
}

function openStats(options) {
  return launchApp({ path: '/stats', entries: ENTRIES, ...options });
}

describe('a bar', () => {
  beforeEach(() => openStats());

  test('is read out after a tap', () => {
    touchBar(/^Tuesday/);
    expect(queryReadout()).toHaveTextContent('Tuesday 19 January2400 ml · goal met');
  });

  test('is deselected by a second tap', () => {
    touchBar(/^Tuesday/);
    touchBar(/^Tuesday/, { distanceX: 3 });
    expect(queryReadout()).toBeNull();
  });

  test('is selected by a drag that ends on it', () => {
    touchBar(/^Tuesday/, { distanceX: -20 });
    expect(queryReadout()).toHaveTextContent(/^Monday/);
  });

  test('is not selected by a vertical drag', () => {
    touchBar(/^Tuesday/, { distanceY: 40 });
    expect(queryReadout()).toBeNull();
  });

  test('does not pass its selection to the previous period', async () => {
    touchBar(/^Tuesday/);
    await pressButton('Previous week');
    expect(queryReadout()).toBeNull();
  });

  test('of a day opens that day in History', async () => {
    touchBar(/^Tuesday/);
    await pressButton('Open in History');
    expect(queryHeading('Tuesday 19 January')).toBeOnTheScreen();
    expect(listEntryRows()).toEqual(['2400 ml, 09:00']);
  });

  test('offers the same to a screen reader', async () => {
    await performAccessibilityAction(getBar(/^Tuesday/), 'Open in History');
    expect(queryHeading('Tuesday 19 January')).toBeOnTheScreen();
  });

  test('of a month opens that month in History', async () => {
    await chooseOption('All time');
    touchBar(/^December 2026/);
    await pressButton('Open in History');
    expect(getOption('Month')).toBeChecked();
    expect(queryHeading('December 2026')).toBeOnTheScreen();
  });

  test('of an hour opens nothing', () => {
    touchBar(/^09:00/);
    expect(queryReadout()).toBeOnTheScreen();
    expect(queryButton('Open in History')).toBeNull();
  });
});

test('only an unfinished day is drawn as in progress', async () => {
  await openStats();
  expect(listDashedShapes()).toEqual(['bar in progress', 'goal line']);
  await pressButton('Previous week');
  expect(listDashedShapes()).toEqual(['goal line']);
});

test('the legend marks only an unfinished period as in progress', async () => {
  await openStats();
  expect(screen.getByText('In progress')).toBeOnTheScreen();
  await pressButton('Previous week');
  expect(screen.queryByText('In progress')).toBeNull();
});

describe.each(['Year', 'All time'])('%s', (viewName) => {
  beforeEach(async () => {
    await openStats();
    await chooseOption(viewName);
  });

  test('starts with totals, which have no goal line', () => {
    expect(getBar('January 2027 · 50,400 ml so far')).toBeOnTheScreen();
    expect(listDashedShapes()).toEqual(['bar in progress']);
  });

  test('switches to daily averages with the goal line', async () => {
    await chooseOption('Daily average');
    expect(getBar('January 2027 · 2400 ml a day so far')).toBeOnTheScreen();
    expect(listDashedShapes()).toEqual(['bar in progress', 'goal line']);
  });
});

test('the legend spans a goal that changed during the period', async () => {
  await openStats({
    goals: [
      { id: 'first', goalMl: 2500, effectiveFrom: '2000-01-01' },
      { id: 'second', goalMl: 1800, effectiveFrom: '2027-01-20' },
    ],
  });
  expect(screen.getByText('Goal 1800–2500')).toBeOnTheScreen();
});
