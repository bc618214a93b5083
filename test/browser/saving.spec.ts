import { expect, PHONES, test } from './support/fixtures';
import { getCenter, isUncovered } from './support/geometry';

/** Near the longest gap that a phone still treats as a double tap. */
const DOUBLE_PRESS_GAP_MS = 250;

test.describe('a double press on Save', () => {
  test('writes one drink', async ({ app }) => {
    await app.launch();
    await app.openSheet('Custom');
    await app.getButton('Save').dblclick();

    await expect(app.dialog).toBeHidden();
    expect((await app.readData()).entries).toHaveLength(1);
  });

  test('does not reach the tab beneath the Entry sheet', async ({ app, page }) => {
    await app.launch();
    await app.openSheet('Custom');
    await app.pauseClock();
    const { x, y } = await getCenter(app.getButton('Save'));

    await page.touchscreen.tap(x, y);
    await expect(app.toasts).toContainText('Added');
    await page.clock.runFor(DOUBLE_PRESS_GAP_MS);
    await page.touchscreen.tap(x, y);
    await app.finishTransitions();

    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
  });

  test('does not reach the tab beneath the reminder form', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Reminders');
    await app.pressButton('Add reminder');
    await app.pauseClock();
    const { x, y } = await getCenter(app.getButton('Save'));

    await page.touchscreen.tap(x, y);
    await expect(page.getByTestId('reminder-row')).toBeVisible();
    await page.clock.runFor(DOUBLE_PRESS_GAP_MS);
    await page.touchscreen.tap(x, y);
    await app.finishTransitions();

    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Reminders');
  });
});

test.describe('a failed write', () => {
  test.use({ phone: PHONES.smallest });

  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openSheet('Custom');
    await app.amountInput.fill('420');
    await app.pauseClock();
    await app.failWrites(true);
    await app.pressButton('Save');
    await expect(app.toasts).toContainText('Couldn’t save that drink');
    await app.finishTransitions();
  });

  test('shows a toast that does not cover Save', async ({ app }) => {
    expect(await isUncovered(app.toasts)).toBe(true);
    expect(await isUncovered(app.getButton('Save'))).toBe(true);
  });

  test('keeps the sheet and its amount for another attempt', async ({ app }) => {
    await expect(app.amountInput).toHaveValue('420');
    await app.failWrites(false);
    await app.pressButton('Save');

    await expect
      .poll(async () => (await app.readData()).entries)
      .toMatchObject([{ amountMl: 420 }]);
  });
});
