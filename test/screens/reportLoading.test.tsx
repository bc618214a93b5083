import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AMERICAN_LOCALE } from '../standIns/testDevice';
import { overwriteRootPage } from '../support/damage';
import { buildEntry, buildFixedReminder } from '../support/records';
import { launchApp, pressNextNotification, resumeApp } from './support/app';
import { chooseOption, flushUpdates, openTab, pressButton } from './support/interactions';
import { getButton, queryHeading } from './support/queries';

describe.each([
  ['History', 'day-total'],
  ['Stats', 'stat-total'],
])('%s', (tab, totalTestId) => {
  test('shows a drink that was added while it was hidden', async () => {
    await launchApp({ tab });
    await openTab('Today');
    await pressButton('Add 250 ml');
    await openTab(tab);
    expect(screen.getByTestId(totalTestId)).toHaveTextContent(/^250 /);
  });

  test('shows a drink from a notification while it is visible', async () => {
    const app = await launchApp({ tab, reminders: [buildFixedReminder()] });
    await pressNextNotification(app, 'log');
    expect(screen.getByTestId(totalTestId)).toHaveTextContent(/^150 /);
  });

  test('offers Retry after a failed read', async () => {
    const app = await launchApp();
    app.shouldStatementFail.mockReturnValue(true);
    await openTab(tab);
    expect(screen.getByText('Couldn’t load this period')).toBeOnTheScreen();
    app.shouldStatementFail.mockReturnValue(false);
    await pressButton('Retry');
    expect(screen.queryByText('Couldn’t load this period')).toBeNull();
    expect(screen.getByTestId(totalTestId)).toBeOnTheScreen();
  });

  test('shows its figures after its read finds damaged totals', async () => {
    const app = await launchApp({ entries: [buildEntry(300, '2027-01-21T09:00:00.000+01:00')] });
    overwriteRootPage(app, 'DailyTotal');
    await openTab(tab);
    expect(screen.getByTestId(totalTestId)).toHaveTextContent(/^300 /);
  });
});

test('hidden tabs add no SQL statement to a quick add', async () => {
  const { shouldStatementFail } = await launchApp();
  async function recordQuickAddStatements() {
    shouldStatementFail.mockClear();
    await pressButton('Add 250 ml');
    return shouldStatementFail.mock.calls.flat();
  }

  const expectedStatements = await recordQuickAddStatements();
  for (const tab of ['History', 'Stats', 'Today']) await openTab(tab);
  expect(await recordQuickAddStatements()).toEqual(expectedStatements);
});

describe('while the previous week is loading', () => {
  let resolveSlowRead;

  beforeEach(async () => {
    const { repository } = await launchApp({
      path: '/stats',
      entries: [
        buildEntry(900, '2026-12-29T09:00:00.000+01:00'),
        buildEntry(700, '2027-01-14T09:00:00.000+01:00'),
        buildEntry(300, '2027-01-21T09:00:00.000+01:00'),
      ],
    });
    const slowRead = new Promise((resolve) => (resolveSlowRead = resolve));
    jest.spyOn(repository.statistics, 'listHourTotals').mockReturnValueOnce(slowRead);
    await pressButton('Previous week');
  });

  test('the title stays with the figures on screen', () => {
    expect(queryHeading('18 – 24 January')).toBeOnTheScreen();
    expect(screen.getByTestId('stat-total')).toHaveTextContent('300 ml');
  });

  test('each further tap on an arrow counts', async () => {
    await pressButton('Previous week');
    expect(queryHeading('4 – 10 January')).toBeOnTheScreen();
  });

  test('the opposite arrow is already enabled', () => {
    expect(getButton('Next week')).toBeEnabled();
  });

  test('its late result does not replace a newer period', async () => {
    await chooseOption('Month');
    resolveSlowRead([]);
    await flushUpdates();
    expect(queryHeading('January 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('stat-total')).toHaveTextContent('1000 ml');
  });
});

describe('a screen reader', () => {
  const entries = [buildEntry(700, '2027-01-14T09:00:00.000+01:00')];
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  test('hears the title of the period that an arrow opens', async () => {
    await launchApp({ path: '/stats', entries });
    await pressButton('Previous week');
    expect(listAnnouncements()).toEqual(['11 – 17 January']);
  });

  test('hears nothing when the title of a hidden tab changes', async () => {
    const app = await launchApp({ path: '/stats', entries });
    await openTab('Today');
    app.device.getLocale.mockReturnValue(AMERICAN_LOCALE);
    await resumeApp(app);
    expect(screen.getByText(/^January \d+ – /, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([]);
  });
});
