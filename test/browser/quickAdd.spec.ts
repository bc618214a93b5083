import { buildEntry } from '../support/records';
import { expect, PHONES, test } from './support/fixtures';
import { getCenter, isUncovered } from './support/geometry';

function listButtonBounds(app) {
  return app.quickAddButtons.evaluateAll((buttons) =>
    buttons.map((button) => button.getBoundingClientRect().toJSON()),
  );
}

async function expectButtonsUsable(app, expectedBounds) {
  await app.finishTransitions();
  expect(await listButtonBounds(app)).toEqual(expectedBounds);
  expect(await isUncovered(app.quickAddButtons.or(app.getButton('Custom')))).toBe(true);
}

test('40 fast taps are 40 entries that survive a reload', async ({ app, page }) => {
  await app.launch();
  const { x, y } = await getCenter(app.getButton('Add 150 ml'));
  for (let tapIndex = 0; tapIndex < 40; tapIndex++) await page.touchscreen.tap(x, y);
  await expect.poll(async () => (await app.readData()).entries).toHaveLength(40);

  await app.relaunch();

  await expect(app.total).toHaveText('6000 / 2000 ml');
});

for (const phone of Object.values(PHONES)) {
  test.describe(`at ${phone.width} × ${phone.height}`, () => {
    test.use({ phone });

    test('the buttons stay in position and uncovered from an empty day to past the goal', async ({
      app,
      page,
    }) => {
      await app.launch();
      await app.pauseClock();
      const initialBounds = await listButtonBounds(app);

      for (const expectedStatus of [
        'to catch up',
        'On track',
        'about 1 × 500 ml',
        'Goal reached',
      ]) {
        await app.getButton('Add 500 ml').tap();
        await expect(page.getByTestId('today-status')).toContainText(expectedStatus);
        await expect(app.toasts).toContainText('Added 500 ml');
        await expectButtonsUsable(app, initialBounds);
      }
    });
  });
}

test.describe('on the usual phone, without scrolling', () => {
  test.beforeEach(({ app }) => app.launch());

  test('the empty message is visible', async ({ page }) => {
    expect(await isUncovered(page.getByText('No water logged yet today'))).toBe(true);
  });

  test('the newest row is visible above the toast', async ({ app }) => {
    await app.pauseClock();
    await app.getButton('Add 250 ml').tap();
    await expect(app.toasts).toBeVisible();
    await app.finishTransitions();

    expect(await isUncovered(app.entryRows)).toBe(true);
  });
});

test('a list of 500 drinks stays virtualized after a quick add', async ({ app, page }) => {
  const entries = Array.from({ length: 500 }, (_, index) =>
    buildEntry(100, `2027-01-21T09:00:00.${100 + index}+01:00`),
  );
  await app.launch({ entries });
  await page.getByTestId('entry-row').nth(17).waitFor();
  await app.finishTransitions();
  await app.pressButton('Add 250 ml');
  await page.getByTestId('toast').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });

  expect(await page.getByTestId('entry-row').count()).toBeLessThan(50);
});
