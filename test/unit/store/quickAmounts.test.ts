import {
  addQuickAmount,
  moveQuickAmount,
  removeQuickAmount,
  replaceAllQuickAmounts,
  replaceQuickAmount,
} from '@/store/quickAmounts';
import { undoNewestChange } from '@/store/undo';
import { flushPromises } from '../../support/clock';
import { launchApp } from './launchApp';

const INITIAL_AMOUNTS_ML = [150, 250, 350];
let app;

beforeEach(async () => {
  app = await launchApp({ quickAmountsMl: INITIAL_AMOUNTS_ML });
});

async function readAmounts() {
  return (await app.readContents()).quickAmounts.map(({ amountMl }) => amountMl);
}

async function pressUndo() {
  void undoNewestChange(app.runtime);
  await flushPromises();
}

describe.each([
  ['an addition', () => addQuickAmount(app.runtime, 750), [150, 250, 350, 750]],
  ['a removal', () => removeQuickAmount(app.runtime, 250), [150, 350]],
  ['a replacement', () => replaceQuickAmount(app.runtime, 250, 275), [150, 275, 350]],
  ['a new list', () => replaceAllQuickAmounts(app.runtime, [500, 200]), [500, 200]],
])('%s', (_, runAction, expectedAmountsMl) => {
  test('is stored in order', async () => {
    await runAction();

    expect(await readAmounts()).toEqual(expectedAmountsMl);
  });

  test('can be undone', async () => {
    await runAction();

    await pressUndo();

    expect(await readAmounts()).toEqual(INITIAL_AMOUNTS_ML);
  });
});

test('undoing a removal keeps a later move', async () => {
  await removeQuickAmount(app.runtime, 350);
  await moveQuickAmount(app.runtime, 250, -1);

  await pressUndo();

  expect(await readAmounts()).toEqual([250, 150, 350]);
});

test('a move during a slow removal does not bring the removed amount back', async () => {
  app.setWriteDelay(1000);

  void removeQuickAmount(app.runtime, 150);
  void moveQuickAmount(app.runtime, 350, -1);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await readAmounts()).toEqual([350, 250]);
});

test('overlapping removals leave one amount', async () => {
  await Promise.all(INITIAL_AMOUNTS_ML.map((amountMl) => removeQuickAmount(app.runtime, amountMl)));

  expect(await readAmounts()).toEqual([350]);
});
