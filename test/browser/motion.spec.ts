import { buildEntry, buildFixedReminder } from '../support/records';
import { expect, test } from './support/fixtures';

/** Longer than the drop's animation and the toast together. */
const SETTLE_DURATION_MS = 6000;

async function addEntryWithClockPaused(app, options) {
  await app.launch(options);
  await app.pauseClock();
  await app.quickAddButtons.last().tap();
  await expect(app.toasts).toContainText('Added');
  await app.finishTransitions();
}

/** The height of the water as a fraction of the drop's. */
async function readWaterLevel(app) {
  const water = await app.drop.locator('path[fill^="url"]').boundingBox();
  return water.height / (await app.drop.boundingBox()).height;
}

test('idle Today requests no animation frames once settled', async ({ app, page }) => {
  await page.addInitScript(() => {
    const requestFrame = requestAnimationFrame;
    globalThis.frameRequestCount = 0;
    globalThis.requestAnimationFrame = (callback) => {
      globalThis.frameRequestCount++;
      return requestFrame(callback);
    };
  });
  async function countFrameRequests(durationMs) {
    await page.evaluate(() => (globalThis.frameRequestCount = 0));
    await page.clock.runFor(durationMs);
    return page.evaluate(() => globalThis.frameRequestCount);
  }
  await addEntryWithClockPaused(app);

  expect(await countFrameRequests(SETTLE_DURATION_MS)).toBeGreaterThan(0);
  await expect(app.toasts).toBeHidden();
  await app.finishTransitions();
  expect(await countFrameRequests(120_000)).toBe(0);
});

test('the drop keeps moving after a drink', async ({ app, page }) => {
  await addEntryWithClockPaused(app);
  const earlyMarkup = await app.drop.innerHTML();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await app.drop.innerHTML()).not.toBe(earlyMarkup);
});

test('with reduced motion, the drop goes straight to its new level', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addEntryWithClockPaused(app);
  const earlyMarkup = await app.drop.innerHTML();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await app.drop.innerHTML()).toBe(earlyMarkup);
  expect(await readWaterLevel(app)).toBeCloseTo(0.25, 1);
});

test('the water is still rising half a second after a tap', async ({ app }) => {
  await addEntryWithClockPaused(app, { quickAmountsMl: [1600] });

  expect(await readWaterLevel(app)).toBeGreaterThan(0.1);
  expect(await readWaterLevel(app)).toBeLessThan(0.7);
});

test('the water waits for the Entry sheet to leave', async ({ app, page }) => {
  await app.launch({ quickAmountsMl: [1000], reminders: [buildFixedReminder()] });
  await app.openSheet('Custom');
  await app.deliverNextNotification();
  await app.pressButton('Log 1000 ml');
  await expect(app.total).toHaveText('1000 / 2000 ml');
  await page.clock.runFor(SETTLE_DURATION_MS);
  expect(await readWaterLevel(app)).toBeCloseTo(0, 1);

  await app.closeSheet();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await readWaterLevel(app)).toBeCloseTo(0.5, 1);
});

test('a full drop responds to another entry', async ({ app, page }) => {
  await addEntryWithClockPaused(app, {
    entries: [buildEntry(2000, '2027-01-21T09:00:00.000+01:00')],
  });
  const movingBounds = await app.drop.locator('svg').boundingBox();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await app.drop.locator('svg').boundingBox()).not.toEqual(movingBounds);
});
