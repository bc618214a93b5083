import { deleteEntry, addEntry, undoNotice, updateEntry } from '@/store/entries';
import { selectTodayEntries } from '@/store/selectors';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const ENTRY = {
  ...buildEntry(250, '2027-01-21T08:30:12.345+09:00'),
  updatedAt: '2027-01-21T09:00:00.000+01:00',
};
let app;

beforeEach(async () => {
  app = await launchApp({ entries: [ENTRY] });
});

function pressUndo(kind) {
  return undoNotice(app.runtime, app.listNotices(kind)[0]);
}

function findDisplayedEntry(amountMl) {
  return selectTodayEntries(app.getState()).find((entry) => entry.amountMl === amountMl);
}

describe('undoing a delete', () => {
  test('restores the exact row', async () => {
    await deleteEntry(app.runtime, ENTRY);
    await jest.advanceTimersByTimeAsync(4999);

    await pressUndo('deleted');

    expect(await app.readEntries()).toEqual([ENTRY]);
  });

  test('restores the stored row, not a displayed edit whose write failed', async () => {
    app.shouldStatementFail.mockReturnValueOnce(true);
    const edit = updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 });
    await Promise.all([edit, deleteEntry(app.runtime, findDisplayedEntry(400))]);

    await pressUndo('deleted');

    expect(await app.readEntries()).toEqual([ENTRY]);
  });

  test('is not offered for a displayed drink whose write failed', async () => {
    app.shouldStatementFail.mockReturnValueOnce(true);
    const write = addEntry(app.runtime, 500);

    await Promise.all([write, deleteEntry(app.runtime, findDisplayedEntry(500))]);

    expect(app.listNotices('deleted')).toEqual([]);
  });

  test('acts once on a double press', async () => {
    await deleteEntry(app.runtime, ENTRY);
    const [notice] = app.listNotices('deleted');

    await Promise.all([undoNotice(app.runtime, notice), undoNotice(app.runtime, notice)]);

    expect(await app.readEntries()).toEqual([ENTRY]);
    expect(app.getState().notices).toEqual([]);
  });
});

describe('undoing logged drinks', () => {
  beforeEach(async () => {
    await addEntry(app.runtime, 150);
    await addEntry(app.runtime, 500);
  });

  test('deletes every drink of the notice', async () => {
    await pressUndo('logged');

    expect(await app.readEntries()).toEqual([ENTRY]);
  });

  test('keeps a drink that was edited meanwhile', async () => {
    const entry = findDisplayedEntry(500);
    await updateEntry(app.runtime, entry, { ...entry, amountMl: 600 });

    await pressUndo('logged');

    expect(await app.readEntries()).toMatchObject([ENTRY, { amountMl: 600 }]);
  });
});

test.each([
  ['logged', () => addEntry(app.runtime, 500)],
  ['deleted', () => deleteEntry(app.runtime, ENTRY)],
])('a failed undo of a %s drink can be retried', async (kind, runAction) => {
  await runAction();
  app.setWritesFailing(true);
  await pressUndo(kind);
  app.setWritesFailing(false);

  await pressUndo(kind);

  expect(await app.readEntries()).toEqual([ENTRY]);
});
