import { logDrink } from '@/store/entries';
import { selectTodayTotal } from '@/store/selectors';
import { DEFAULT_NOW } from '../../support/clock';
import { createInstallation } from '../../support/installation';
import { launchRuntime } from '../../support/launchRuntime';

test('a drink counts toward the total before its write completes', async () => {
  const runtime = await launchRuntime(await createInstallation());

  const write = logDrink(runtime, 250);

  expect(selectTodayTotal(runtime.store.getState())).toBe(250);
  await write;
});

test('a drink is stored with the local time and its offset', async () => {
  const installation = await createInstallation();

  await logDrink(await launchRuntime(installation), 250);

  const { entries } = await installation.readContents();
  expect(entries).toMatchObject([{ amountMl: 250, loggedAt: DEFAULT_NOW, dayKey: '2027-01-21' }]);
});
