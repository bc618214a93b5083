import { expect, PHONES, test } from './support/fixtures';
import { isUncovered } from './support/geometry';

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

  test('shows a toast that does not cover Save or Close', async ({ app }) => {
    expect(await isUncovered(app.toasts)).toBe(true);
    expect(await isUncovered(app.getButton(/^(Save|Close)$/))).toBe(true);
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
