import { screen } from '@testing-library/react-native';
import { buildEntry, buildFixedReminder } from '../support/records';
import { launchApp, pressNextNotification } from './support/app';
import { chooseOption, flushUpdates, openTab, pressButton } from './support/interactions';
import { queryHeading } from './support/queries';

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

  test('shows the damaged-file screen if its read finds a corrupt page', async () => {
    const { file } = await launchApp();
    jest.spyOn(file, 'each').mockImplementation(() => {
      throw new Error('database disk image is malformed');
    });
    await openTab(tab);
    expect(screen.getByText(/looks damaged/)).toBeOnTheScreen();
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

  test('its late result does not replace a newer period', async () => {
    await chooseOption('Month');
    resolveSlowRead([]);
    await flushUpdates();
    expect(queryHeading('January 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('stat-total')).toHaveTextContent('1000 ml');
  });
});
