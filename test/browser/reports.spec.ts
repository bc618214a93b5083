import { buildEntry } from '../support/records';
import { expect, PHONES, test } from './support/fixtures';
import { isUncovered } from './support/geometry';

const ENTRIES = [
  buildEntry(300, '2000-03-05T09:00:00.000+01:00'),
  buildEntry(400, '2027-01-02T09:00:00.000+01:00'),
  ...[10, 11, 12, 13].map((hour) => buildEntry(500, `2027-01-20T${hour}:00:00.000+01:00`)),
];

const getBar = (page, name) => page.getByRole('img', { name });

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.launch({ entries: ENTRIES }));

for (const phoneName of ['homeButton', 'smallest']) {
  test.describe(`on the ${phoneName} phone`, () => {
    test.use({ phone: PHONES[phoneName] });

    test('tapping a day shows its first entry and keeps + in reach', async ({ app, page }) => {
      await app.openTab('History');
      await page.getByTestId('calendar-2027-01-20').tap();

      await expect.poll(() => isUncovered(app.entryRows.first())).toBe(true);
      expect(await isUncovered(app.getButton('Add a drink to this day'))).toBe(true);
    });

    test('a day that is opened from Stats shows its first entry', async ({ app, page }) => {
      await app.openTab('Stats');
      await getBar(page, /^Wednesday/).tap();
      await app.pressButton('Open in History');

      await expect.poll(() => isUncovered(app.entryRows.first())).toBe(true);
    });
  });
}

test('selecting a bar does not move it', async ({ app, page }) => {
  await app.openTab('Stats');
  const bar = getBar(page, /^Wednesday/);
  const expectedBox = await bar.boundingBox();

  await bar.tap();

  await expect(page.getByTestId('chart-readout')).toBeVisible();
  expect(await bar.boundingBox()).toEqual(expectedBox);
});

test.describe('All time with a stray entry in 2000', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab('Stats');
    await app.selectOption('All time');
  });

  test('opens on the latest month, with a bar that is wide enough to tap', async ({ page }) => {
    const bar = getBar(page, /^January 2027/);

    await expect.poll(() => isUncovered(bar)).toBe(true);
    expect((await bar.boundingBox()).width).toBeGreaterThanOrEqual(30);
  });

  test('scrolls back to that entry', async ({ page }) => {
    const bar = getBar(page, /^March 2000/);

    await bar.tap();

    await expect(page.getByTestId('chart-readout')).toContainText('300 ml');
  });
});
