import { buildEntry } from '../support/records';
import { expect, PHONES, test } from './support/fixtures';
import { getCenter, isUncovered } from './support/geometry';
import { swipeLeft } from './support/gestures';

const MORNING_ENTRY = buildEntry(300, '2027-01-21T09:00:00.000+01:00');

async function readAmounts(app) {
  return (await app.readData()).entries.map(({ amountMl }) => amountMl).sort();
}

test('a double tap on Undo restores a deleted entry and keeps an added one', async ({ app }) => {
  await app.launch({ entries: [MORNING_ENTRY] });
  await app.pauseClock();
  await app.getButton('Add 500 ml').tap();
  await expect(app.entryRows).toHaveCount(2);
  await swipeLeft(app.getButton('300 ml, 09:00'));
  await expect(app.toasts).toContainText('Deleted 300 ml');

  await app.doubleTap(app.getButton('Undo'));

  await expect(app.toasts).toContainText('Added 500 ml');
  expect(await readAmounts(app)).toEqual([300, 500]);
});

test('the last row scrolls clear of the toast', async ({ app }) => {
  await app.launch({ entries: [MORNING_ENTRY] });
  await app.pauseClock();
  await app.getButton('Add 500 ml').tap();
  await expect(app.toasts).toBeVisible();
  await expect(app.entryRows).toHaveCount(2);

  await app.entryRows.last().evaluate((row) => row.scrollIntoView());

  expect(await isUncovered(app.entryRows.last())).toBe(true);
});

test('a short mouse drag on a row does not open it', async ({ app, page }) => {
  await app.launch({ entries: [MORNING_ENTRY] });
  const { x, y } = await getCenter(app.entryRows);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 40, y, { steps: 8 });
  await page.mouse.up();
  await app.finishTransitions();

  await expect(page).toHaveURL('/');
});

test.describe('on a short phone', () => {
  test.use({ phone: PHONES.shortAndroid });

  test('closing the sheet just after a quick add keeps the entry', async ({ app, page }) => {
    await app.launch();
    await app.getButton('Add 250 ml').tap();
    await app.openSheet('Custom');
    const { x, y } = await getCenter(app.getButton('Close'));

    await page.touchscreen.tap(x, y);

    await expect(app.dialog).toBeHidden();
    expect(await readAmounts(app)).toEqual([250]);
  });
});
