import { buildHistory, PAGE_SIZE } from '../support/damage';
import { overwriteDatabase, truncateDatabase } from '../support/poolFiles';
import { expect, test } from './support/fixtures';

const ENTRIES = buildHistory(40);
const NOISE_PAGE = 'x'.repeat(PAGE_SIZE);

async function overwriteRootPage(page, name) {
  const [pageNumber] = await page.evaluate(
    (sql) => brimfulStorage.queryFile('brimful.db', sql),
    `SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`,
  );
  await overwriteDatabase(page, (pageNumber - 1) * PAGE_SIZE, NOISE_PAGE);
}

test.beforeEach(({ app }) => app.launch({ entries: ENTRIES }));

test.describe('with a backup and a newer drink', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.evaluate(() => brimfulStorage.backUp());
    await app.pressButton('Add 250 ml');
    await expect(page.getByTestId('toast')).toContainText('Added 250 ml');
  });

  test('damaged totals are rebuilt without a question', async ({ app, page }) => {
    await overwriteRootPage(page, 'DailyTotal');

    await app.relaunch();

    expect((await app.readData()).entries).toMatchObject([...ENTRIES, { amountMl: 250 }]);
  });

  for (const [description, applyDamage, newerEntries] of [
    ['an empty file', (page) => truncateDatabase(page, 0), []],
    ['a truncated file', (page) => truncateDatabase(page, 2.5 * PAGE_SIZE), []],
    ['an overwritten header', (page) => overwriteDatabase(page, 0, NOISE_PAGE), []],
    ['a damaged profile', (page) => overwriteRootPage(page, 'Profile'), [{ amountMl: 250 }]],
  ]) {
    test(`Restore recovers from ${description}`, async ({ app, page }) => {
      await applyDamage(page);
      await page.goto('/');
      await expect(page.getByText('from Thursday 21 January with 40 drinks')).toBeVisible();

      await app.pressButton('Restore');

      await expect(app.total).toBeVisible();
      expect((await app.readData()).entries).toMatchObject([...ENTRIES, ...newerEntries]);
    });
  }
});

test('without a backup, starting again keeps the damaged file', async ({ app, page }) => {
  await truncateDatabase(page, 1000);
  await page.goto('/');

  await app.pressButton('Start again');
  await app.pressButton('Yes, start again');

  await expect(app.getButton('Get started')).toBeVisible();
  expect(await page.evaluate(() => brimfulStorage.listFiles())).toContainEqual({
    name: 'damaged-1-2027-01-21.db',
    byteCount: 1000,
  });
});
