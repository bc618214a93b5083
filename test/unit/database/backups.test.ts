import { addEntry } from '@/store/entries';
import { selectExpiredFiles } from '../../../platform/database/recovery/archive';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { setNow } from '../../support/clock';
import { buildHistory, overwriteRootPage, runSql, truncateFile } from '../../support/damage';
import { readTables } from '../readTables';
import { launchApp } from '../store/launchApp';
import { readExpectedContents, readFixtureBytes } from './fixtures';
import { BACKUP_FILE_NAME } from './recoverySupport';

let app;

beforeEach(async () => {
  app = await launchApp({ entries: buildHistory(3) });
});

const listBackupNames = () => app.files.listNames().filter((name) => name.startsWith('backup'));
const readAllTables = (fileName) => readTables(app.files.getDatabase(fileName));

function backUpOn(dayKey) {
  setNow(`${dayKey}T20:00:00+01:00`);
  return app.runtime.repository.backUp();
}

test('the first request of a day copies every table, and later ones do nothing', async () => {
  const expectedTables = readAllTables(DATABASE_FILE_NAME);

  await Promise.all([backUpOn('2027-01-21'), backUpOn('2027-01-21')]);
  await addEntry(app.runtime, 250);
  await backUpOn('2027-01-21');

  expect(listBackupNames()).toEqual([BACKUP_FILE_NAME]);
  expect(readAllTables(BACKUP_FILE_NAME)).toEqual(expectedTables);
});

test('the last five that were written are kept, even after a wrong clock', async () => {
  await backUpOn('2031-06-01');
  for (const day of [21, 22, 23, 24, 25, 26]) await backUpOn(`2027-01-${day}`);

  expect(listBackupNames()).toEqual([
    'backup-3-2027-01-22.db',
    'backup-4-2027-01-23.db',
    'backup-5-2027-01-24.db',
    'backup-6-2027-01-25.db',
    'backup-7-2027-01-26.db',
  ]);
});

test.each([
  ['is damaged', () => overwriteRootPage(app, 'WaterEntry')],
  ['has no bytes', () => truncateFile(app, 0)],
  ['has no entries', () => runSql(app, 'DELETE FROM WaterEntry')],
  ['is on a full disk', () => app.files.setDiskFull(true)],
])('a database that %s displaces no backup and leaves no partial one', async (_, applyFault) => {
  for (const day of [21, 22, 23, 24, 25]) await backUpOn(`2027-01-${day}`);
  const expectedNames = app.files.listNames();
  applyFault();

  await Promise.allSettled([backUpOn('2027-01-26')]);

  expect(app.files.listNames()).toEqual(expectedNames);
});

test.each([
  [true, [BACKUP_FILE_NAME]],
  [false, []],
])('before the first entry, isOnboarded=%s gives the backups %j', async (isOnboarded, expected) => {
  app = await launchApp({ isOnboarded });

  await backUpOn('2027-01-21');

  expect(listBackupNames()).toEqual(expected);
});

test('an entry added during the copy is stored before the copy is checked', async () => {
  const events = [];
  const openFile = app.files.open;
  jest.spyOn(app.files, 'open').mockImplementation(async (name) => {
    if (name === 'backup.tmp') events.push(`check with ${(await app.readEntries()).length} stored`);
    const connection = await openFile(name);
    async function copyToAsync(fileName) {
      events.push('copy');
      void addEntry(app.runtime, 250);
      await connection.copyToAsync(fileName);
    }
    return { ...connection, copyToAsync };
  });
  await app.restart();

  await backUpOn('2027-01-21');

  expect(events).toEqual(['copy', 'check with 4 stored']);
});

test('waitUntilIdle waits for every step of a backup', async () => {
  void backUpOn('2027-01-21');

  await app.runtime.repository.waitUntilIdle();

  expect(listBackupNames()).toEqual([BACKUP_FILE_NAME]);
});

describe('a file of format 1', () => {
  beforeEach(() => app.files.writeBytes(DATABASE_FILE_NAME, readFixtureBytes(1)));

  async function expectAllRecords() {
    const { profile, entries, goals } = readExpectedContents(1);
    expect(app.getState().loadStatus).toBe('ready');
    expect(await app.readContents()).toMatchObject({ profile, entries, goals });
  }

  test('is backed up before its migration, in place of that day’s backup', async () => {
    const expectedTables = readAllTables(DATABASE_FILE_NAME);
    app.files.writeBytes(BACKUP_FILE_NAME, readFixtureBytes(1));

    await app.restart();

    expect(listBackupNames()).toEqual(['backup-2-2027-01-21.db']);
    expect(readAllTables('backup-2-2027-01-21.db')).toEqual(expectedTables);
  });

  test('opens whole if its backup cannot be written', async () => {
    app.files.setDiskFull(true);

    await app.restart();

    await expectAllRecords();
    expect(app.logger.logError).toHaveBeenCalledWith('backUpBeforeMigration', expect.any(Error));
  });

  test('opens whole if its totals are damaged', async () => {
    overwriteRootPage(app, 'DailyTotal');

    await app.restart();

    await expectAllRecords();
  });
});

test.each([
  { sizeMb: 3, damagedCount: 0, expected: [] },
  { sizeMb: 7, damagedCount: 0, expected: ['backup-3', 'backup-2', 'backup-1'] },
  { sizeMb: 7, damagedCount: 1, expected: ['backup-4', 'backup-3', 'backup-2', 'backup-1'] },
  { sizeMb: 3, damagedCount: 3, expected: ['backup-1'] },
  {
    sizeMb: 70,
    damagedCount: 2,
    expected: ['damaged-1', 'backup-4', 'backup-3', 'backup-2', 'backup-1'],
  },
])(
  'at $sizeMb MB with $damagedCount damaged files, the quota expires $expected',
  ({ sizeMb, damagedCount, expected }) => {
    const buildNames = (kind, length) =>
      Array.from({ length }, (_, index) => `${kind}-${index + 1}-2027-01-0${index + 1}.db`);
    const names = [
      DATABASE_FILE_NAME,
      ...buildNames('backup', 5),
      ...buildNames('damaged', damagedCount),
    ];

    const expiredFiles = selectExpiredFiles(
      names.map((name) => ({ name, byteCount: sizeMb * 1e6 })),
    );

    expect(expiredFiles.map(({ name }) => name.replace(/-2027.*/, ''))).toEqual(expected);
  },
);
