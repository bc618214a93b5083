import assert from 'node:assert/strict';
import { buildContents } from '../support/records';

const KILL_COUNT = 50;
const TAPS_PER_BURST = 40;
const QUICK_AMOUNTS_ML = [150, 250, 350, 500];

/** Resolves once the app has confirmed `minCount` drinks, with the number that it has confirmed. */
function tapUntilConfirmed(page, minCount) {
  return page.getByTestId('quick-add').evaluateAll(
    (buttons, [tapCount, minConfirmedCount]) =>
      new Promise((resolve) => {
        let confirmedCount = 0;
        // The app announces each drink once it is stored.
        const announcement = document.querySelector('[data-testid=announcement]');
        new MutationObserver((mutations) => {
          confirmedCount += mutations.length;
          if (confirmedCount >= minConfirmedCount) resolve(confirmedCount);
        }).observe(announcement, { attributeFilter: ['aria-label'] });

        for (let index = 0; index < tapCount; index++) buttons[index % buttons.length].click();
      }),
    [TAPS_PER_BURST, minCount],
  );
}

/** Returns all stored entries. */
async function verifyEntries(app, previousEntries, confirmedCount) {
  const { entries } = await app.page.evaluate(() => brimfulDev.readData());
  assert.deepEqual(entries.slice(0, previousEntries.length), previousEntries);

  const addedMl = entries.slice(previousEntries.length).map(({ amountMl }) => amountMl);
  assert.ok(
    addedMl.length >= confirmedCount,
    `Confirmed entries are missing: confirmedCount=${confirmedCount}, storedCount=${addedMl.length}`,
  );
  assert.deepEqual(
    addedMl,
    addedMl.map((_, index) => QUICK_AMOUNTS_ML[index % QUICK_AMOUNTS_ML.length]),
  );
  return entries;
}

export async function killDuringWrites(app) {
  const contents = buildContents({ quickAmountsMl: QUICK_AMOUNTS_ML });
  await app.page.evaluate((data) => brimfulDev.replaceData(data), contents);
  await app.open();

  let entries = [];
  let interruptionCount = 0;
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const minCount = 1 + (killIndex % (TAPS_PER_BURST / 2));
    const confirmedCount = await app.killAfter(() => tapUntilConfirmed(app.page, minCount));

    await app.launch();
    await app.assertIntact();
    const previousCount = entries.length;
    entries = await verifyEntries(app, entries, confirmedCount);
    if (entries.length - previousCount < TAPS_PER_BURST) interruptionCount++;
  }
  return { killCount: KILL_COUNT, interruptionCount };
}
