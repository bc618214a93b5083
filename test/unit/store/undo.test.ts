import { addEntry, deleteEntry, updateEntry } from '@/store/entries';
import { selectTodayEntries } from '@/store/selectors';
import { undoNewestChange } from '@/store/undo';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const ENTRY = {
  ...buildEntry(300, '2027-01-21T08:30:12.345+09:00'),
  updatedAt: '2027-01-21T09:00:00.000+01:00',
};
let app;

beforeEach(async () => {
  app = await launchApp({ entries: [ENTRY] });
});

/** Presses Undo, and then lets `waitMs` pass. */
async function pressUndo(waitMs = 500) {
  void undoNewestChange(app.runtime);
  await jest.advanceTimersByTimeAsync(waitMs);
}

async function readAmounts() {
  return (await app.readEntries()).map(({ amountMl }) => amountMl);
}

function findDisplayedEntry(amountMl) {
  return selectTodayEntries(app.getState()).find((entry) => entry.amountMl === amountMl);
}

describe('undoing a delete', () => {
  test('restores the exact row', async () => {
    await deleteEntry(app.runtime, ENTRY);
    await jest.advanceTimersByTimeAsync(4999);

    await pressUndo();

    expect(await app.readEntries()).toEqual([ENTRY]);
  });

  test('restores the stored row, not a displayed edit whose write failed', async () => {
    app.shouldStatementFail.mockReturnValueOnce(true);
    const edit = updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 });
    const displayedEntry = findDisplayedEntry(400);
    await edit;
    await deleteEntry(app.runtime, displayedEntry);

    await pressUndo();

    expect(await app.readEntries()).toEqual([ENTRY]);
  });

  test('is not offered for an entry that was never stored', async () => {
    await deleteEntry(app.runtime, buildEntry(500, ENTRY.loggedAt));

    expect(app.getToast()).toBeNull();
  });
});

test('undoing an edit restores the exact row', async () => {
  await updateEntry(app.runtime, ENTRY, {
    amountMl: 400,
    loggedAt: '2027-01-19T09:00:00.000+01:00',
  });

  await pressUndo();

  expect(await app.readEntries()).toEqual([ENTRY]);
  expect(app.getTodayTotal()).toBe(300);
});

describe('after two changes within 5 s', () => {
  beforeEach(async () => {
    await addEntry(app.runtime, 250);
    await jest.advanceTimersByTimeAsync(4999);
    await addEntry(app.runtime, 500);
  });

  test('Undo reverts only the newer one', async () => {
    await pressUndo();

    expect(await readAmounts()).toEqual([300, 250]);
  });

  test('the toast then offers the older one', async () => {
    await pressUndo();
    expect(app.getToast().message).toBe('Added 250 ml');

    await pressUndo();
    expect(await readAmounts()).toEqual([300]);
  });

  test('a second press within half a second does nothing', async () => {
    await pressUndo(499);
    await pressUndo();

    expect(await readAmounts()).toEqual([300, 250]);
  });
});

test('a change from more than 5 s before the undone one is not offered', async () => {
  await addEntry(app.runtime, 250);
  await jest.advanceTimersByTimeAsync(5001);
  await addEntry(app.runtime, 500);

  await pressUndo();

  expect(app.getToast()).toBeNull();
});

describe('with 1 s writes, after taps on 150 and 500', () => {
  beforeEach(() => {
    app.setWriteDelay(1000);
    void addEntry(app.runtime, 150);
    void addEntry(app.runtime, 500);
  });

  test.each([
    [1000, 'Adding 500 ml'],
    [2000, 'Added 500 ml'],
  ])('at %i ms the toast reads %j, and Undo removes that entry', async (delayMs, message) => {
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(app.getToast().message).toBe(message);

    await pressUndo(3000);

    expect(await readAmounts()).toEqual([300, 150]);
  });
});

test.each([
  ['an addition', () => addEntry(app.runtime, 500)],
  ['a delete', () => deleteEntry(app.runtime, ENTRY)],
])('a failed undo of %s can be retried from its error', async (_, runAction) => {
  await runAction();
  app.setWritesFailing(true);
  await pressUndo();
  app.setWritesFailing(false);

  void app.getToast().retry();
  await jest.advanceTimersByTimeAsync(0);

  expect(await app.readEntries()).toEqual([ENTRY]);
});
