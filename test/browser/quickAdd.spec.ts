import { PHONE_CONTEXT } from '../../scripts/browserProfile';
import { expect, SMALL_PHONE_VIEWPORT, test } from './support/fixtures';
import { getCenter, isUncovered } from './support/geometry';
import { swipeLeft } from './support/gestures';

function listButtonBounds(app) {
  return app.quickAddButtons.evaluateAll((buttons) =>
    buttons.map((button) => button.getBoundingClientRect().toJSON()),
  );
}

async function expectButtonsUsable(app, expectedBounds) {
  await app.finishTransitions();
  expect(await listButtonBounds(app)).toEqual(expectedBounds);
  expect(await isUncovered(app.quickAddButtons)).toBe(true);
}

test('40 fast taps are 40 rows that survive a reload', async ({ app, page }) => {
  await app.launch();
  const { x, y } = await getCenter(app.getButton('Add 150 ml'));
  for (let tapIndex = 0; tapIndex < 40; tapIndex++) await page.touchscreen.tap(x, y);
  await expect(app.entryRows).toHaveCount(40);
  await expect.poll(async () => (await app.readData()).entries).toHaveLength(40);

  await app.relaunch();

  await expect(app.entryRows).toHaveCount(40);
  await expect(app.total).toHaveText('6000 / 2000 ml');
});

for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_CONTEXT.viewport]) {
  test.describe(`at ${viewport.width} × ${viewport.height}, the buttons stay in place and uncovered`, () => {
    test.use({ viewport });

    test('when the hint appears', async ({ app, page }) => {
      await app.launch();
      await app.pauseClock();
      const initialBounds = await listButtonBounds(app);

      await app.getButton('Add 250 ml').click({ clickCount: 3 });
      await expect(app.toasts).toContainText('Added 3 drinks');
      await app.finishTransitions();

      await expect(page.getByText('about 5 × 250 ml')).toBeVisible();
      await expectButtonsUsable(app, initialBounds);
    });

    test('when the goal is passed', async ({ app, page }) => {
      await app.launch();
      await app.pauseClock();
      const initialBounds = await listButtonBounds(app);

      await app.getButton('Add 500 ml').click({ clickCount: 5 });
      await expect(app.toasts).toContainText('Added 5 drinks');

      await expect(page.getByText('Goal reached')).toBeVisible();
      await expectButtonsUsable(app, initialBounds);
    });

    test('under several toasts', async ({ app, page }) => {
      await app.launch();
      await app.pauseClock();
      const initialBounds = await listButtonBounds(app);
      await app.getButton('Add 150 ml').click({ clickCount: 8 });
      await expect(app.toasts).toContainText('Added 8 drinks');
      await expect(app.entryRows).toHaveCount(8);

      for (const deletedCount of [1, 2, 3]) {
        await swipeLeft(app.entryRows.first());
        await expect(app.toasts).toHaveCount(1 + deletedCount);
        await expect(app.entryRows).toHaveCount(8 - deletedCount);
        await app.finishTransitions();
      }
      await page
        .getByRole('heading', { name: 'Today', exact: true })
        .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));

      await expectButtonsUsable(app, initialBounds);
    });
  });
}
