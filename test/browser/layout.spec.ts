import { expect, PHONES, test } from './support/fixtures';
import { isUncovered } from './support/geometry';
import { tourApp } from './support/tour';

/** The texts and controls that extend past the window, and the texts wider than their own box. */
function listOverflowingElements(page) {
  return page.locator('[dir], [role], input').evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && element.ariaHidden !== 'true')
      .filter((element) => !element.parentElement.closest('[data-testid=scrolling-plot]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isTextCut =
          element.matches('div[dir]') && element.scrollWidth > element.clientWidth + 1;
        return left < 0 || right > document.documentElement.clientWidth || isTextCut;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

test.use({ phone: PHONES.smallest });

test('nothing overflows horizontally at a width of 320', async ({ app, page }) => {
  await tourApp(app, async (viewName) => {
    expect.soft(await listOverflowingElements(page), viewName).toEqual([]);
  });
});

test('the error for a future time is visible without scrolling the Entry sheet', async ({
  app,
}) => {
  await app.launch();
  await app.openSheet('Custom');
  await app.getField('Time').fill('23:00');
  await app.pressButton('Save');

  await expect.poll(() => isUncovered(app.dialog.getByRole('alert'))).toBe(true);
});

test('Save scrolls the Entry sheet back to an invalid amount', async ({ app }) => {
  await app.launch();
  await app.openSheet('Custom');
  await app.getField('Amount in ml').fill('5');
  await app.getField('Time').fill('09:00');
  await app.pressButton('Save');

  await expect(app.getField('Amount in ml')).toBeFocused();
  await expect.poll(() => isUncovered(app.dialog.getByRole('alert'))).toBe(true);
});

test('a press on the selected tab scrolls its page to the top', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Profile');
  const title = page.getByRole('heading', { name: 'Profile' });
  await page.getByText('Your records are kept').scrollIntoViewIfNeeded();
  await expect(title).not.toBeInViewport();
  await app.openTab('Profile');

  await expect(title).toBeInViewport();
});

test('a tap outside a sheet closes it', async ({ app, page }) => {
  await app.launch();
  await app.openSheet('Custom');
  await page.getByTestId('sheet-backdrop').tap({ position: { x: 160, y: 10 } });

  await expect(app.dialog).toBeHidden();
});
