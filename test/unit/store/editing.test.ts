import { deleteEntry, updateEntry } from '@/store/entries';
import { DEFAULT_NOW } from '../../support/clock';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

const ENTRY = buildEntry(250, '2027-01-21T08:30:12.345+09:00');
let app;

beforeEach(async () => {
  app = await launchApp({ entries: [ENTRY] });
});

test('editing the amount changes only amountMl and updatedAt', async () => {
  await updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 });

  expect(await app.readEntries()).toEqual([{ ...ENTRY, amountMl: 400, updatedAt: DEFAULT_NOW }]);
});

test('saving unchanged values leaves the row unchanged', async () => {
  await updateEntry(app.runtime, ENTRY, ENTRY);

  expect(await app.readEntries()).toEqual([ENTRY]);
});

test('moving an entry to another day removes it from today', async () => {
  await updateEntry(app.runtime, ENTRY, { ...ENTRY, loggedAt: '2027-01-20T09:00:00.000+01:00' });

  expect(app.getTodayTotal()).toBe(0);
});

test('editing a deleted entry does not recreate it', async () => {
  await deleteEntry(app.runtime, ENTRY);

  expect(await updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 })).toBe(false);
  expect(app.getTodayTotal()).toBe(0);
});

test.each([
  ['edit', 400, () => updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 })],
  ['delete', 0, () => deleteEntry(app.runtime, ENTRY)],
])('a failed %s is shown and then rolled back', async (_, optimisticTotalMl, runAction) => {
  app.setWritesFailing(true);

  const write = runAction();
  expect(app.getTodayTotal()).toBe(optimisticTotalMl);

  await write;
  expect(app.getTodayTotal()).toBe(250);
});
