import { expect, test } from './support/fixtures';

/** Longer than the drop's animation and the toast together. */
const SETTLE_DURATION_MS = 6000;

async function logDrinkWithClockPaused(app) {
  await app.launch();
  await app.pauseClock();
  await app.pressButton('Add 500 ml');
  await expect(app.toasts).toContainText('Added 500 ml');
  await app.finishTransitions();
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
  await logDrinkWithClockPaused(app);

  expect(await countFrameRequests(SETTLE_DURATION_MS)).toBeGreaterThan(0);
  await expect(app.toasts).toBeHidden();
  await app.finishTransitions();
  expect(await countFrameRequests(120_000)).toBe(0);
});

test('the drop keeps moving after a drink', async ({ app, page }) => {
  await logDrinkWithClockPaused(app);
  const earlyMarkup = await app.drop.innerHTML();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await app.drop.innerHTML()).not.toBe(earlyMarkup);
});

test('with reduced motion, the drop goes straight to its new level', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await logDrinkWithClockPaused(app);
  const earlyMarkup = await app.drop.innerHTML();
  await page.clock.runFor(SETTLE_DURATION_MS);

  expect(await app.drop.innerHTML()).toBe(earlyMarkup);
  const water = await app.drop.locator('path[fill^="url"]').boundingBox();
  const drop = await app.drop.boundingBox();
  expect(water.height / drop.height).toBeCloseTo(0.25, 1);
});
