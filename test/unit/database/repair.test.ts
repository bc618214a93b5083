import { addEntry } from '@/store/entries';
import { loadStoredData } from '@/store/loading';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import {
  editFile,
  findEntryPage,
  findRootPage,
  overwriteRootPage,
  PAGE_SIZE,
  runSql,
} from '../../support/damage';
import { buildFixedReminder } from '../../support/records';
import { readTables } from '../readTables';
import { launchApp } from '../store/launchApp';
import {
  ALL_ENTRIES,
  BACKUP_FILE_NAME,
  DAMAGED_FILE_NAME,
  expectIntactDatabase,
} from './recoverySupport';

let app;

beforeEach(async () => {
  app = await launchApp({
    name: 'Ana 🌊',
    entries: ALL_ENTRIES,
    reminders: [buildFixedReminder()],
  });
});

const readAllTables = (fileName) => readTables(app.files.getDatabase(fileName));

describe.each([
  ['a corrupt DailyTotal page', () => overwriteRootPage(app, 'DailyTotal')],
  ['a corrupt MonthlyHourTotal page', () => overwriteRootPage(app, 'MonthlyHourTotal')],
  ['a corrupt index of days', () => overwriteRootPage(app, 'WaterEntryByDay')],
  ['a corrupt index of ids', () => overwriteRootPage(app, 'sqlite_autoindex_WaterEntry_1')],
  ['a missing DailyTotal table', () => runSql(app, 'DROP TABLE DailyTotal')],
])('with %s', (_, applyDamage) => {
  test('launch asks nothing', async () => {
    applyDamage();

    await app.restart();

    expect(app.getState()).toMatchObject({ loadStatus: 'ready', toast: null });
  });

  test('the entry whose write meets the damage is stored once', async () => {
    applyDamage();

    await addEntry(app.runtime, 777);

    expect(await app.readEntries()).toMatchObject([...ALL_ENTRIES, { amountMl: 777 }]);
    expect(app.getToast().message).toBe('Added 777 ml');
    expectIntactDatabase(app);
  });

  test('the entry from a notification button is stored once', async () => {
    const notificationId = app.deliverNext();
    applyDamage();

    await app.scheduler.respond(notificationId, 'log');

    expect(await app.readEntries()).toMatchObject([...ALL_ENTRIES, { amountMl: 150 }]);
  });
});

test.each([
  ['a corrupt page', () => overwriteRootPage(app, 'sqlite_autoindex_Reminder_1')],
  ['a wrong total', () => runSql(app, 'UPDATE DailyTotal SET totalMl = totalMl + 1')],
  ['a missing trigger', () => runSql(app, 'DROP TRIGGER WaterEntryDeleted')],
])('a backup that finds %s repairs it, and copies the repaired file', async (_, applyDamage) => {
  const expectedTables = readAllTables(DATABASE_FILE_NAME);
  applyDamage();

  await app.runtime.repository.backUp();

  expect(app.files.listNames()).toEqual([BACKUP_FILE_NAME, DATABASE_FILE_NAME, DAMAGED_FILE_NAME]);
  expect(readAllTables(DATABASE_FILE_NAME)).toEqual(expectedTables);
  expect(readAllTables(BACKUP_FILE_NAME)).toEqual(expectedTables);
});

test('damage is recognized whatever the message of the failed statement', async () => {
  overwriteRootPage(app, 'DailyTotal');
  app.shouldStatementFail.mockImplementationOnce(() => {
    throw new Error('Error finalizing statement');
  });

  expect(await addEntry(app.runtime, 250)).toBe(true);
});

test('a full disk postpones the repair, and is not reported as damage', async () => {
  overwriteRootPage(app, 'DailyTotal');
  app.files.setDiskFull(true);
  await app.restart();
  expect(app.getState().loadStatus).toBe('unavailable');
  expect(app.files.listNames()).toEqual([DATABASE_FILE_NAME]);

  app.files.setDiskFull(false);
  await loadStoredData(app.runtime);

  expect(app.getState().loadStatus).toBe('ready');
  expect(await app.readEntries()).toEqual(ALL_ENTRIES);
});

/** A b-tree page holds its cell count in the two bytes at offset 3. */
function dropLastRow(pageNumber) {
  editFile(app, (bytes) => {
    bytes[(pageNumber - 1) * PAGE_SIZE + 4]--;
    return bytes;
  });
}

test.each([
  ['an entry', () => findEntryPage(app, ALL_ENTRIES[150])],
  ['a quick amount', () => findRootPage(app, 'QuickAmount')],
])('a readable page that has lost %s is not mistaken for a damaged index', async (_, findPage) => {
  dropLastRow(findPage());

  await expect(app.runtime.repository.backUp()).rejects.toThrow('failure=damaged');
});

test('an amount that contradicts all totals is not mistaken for damaged totals', async () => {
  runSql(
    app,
    'DROP TRIGGER WaterEntryUpdated; UPDATE WaterEntry SET amountMl = 4196 WHERE rowid = 1',
  );

  await expect(app.runtime.repository.backUp()).rejects.toThrow('failure=damaged');
});
