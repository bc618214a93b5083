import { addEntry, updateEntry } from '@/store/entries';
import { setDailyGoal } from '@/store/preferences';
import { recoverFromDamage } from '@/store/recovery';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { setNow } from '../../support/clock';
import {
  findEntryPage,
  overwritePage,
  overwriteRootPage,
  PAGE_SIZE,
  runSql,
  truncateFile,
} from '../../support/damage';
import { readExpectedContents, readFixtureBytes } from './fixtures';
import {
  ALL_ENTRIES,
  BACKED_UP_ENTRIES,
  BACKUP_FILE_NAME,
  DAMAGED_FILE_NAME,
  launchWithBackup,
  NEWER_ENTRIES,
  restartAndRecover,
} from './recoverySupport';

const FIRST_BACKUP = { dayKey: '2027-01-21', entryCount: BACKED_UP_ENTRIES.length };
let app;

beforeEach(async () => {
  app = await launchWithBackup();
});

describe('the offer', () => {
  test.each([
    ['an empty file', () => truncateFile(app, 0)],
    ['a truncated file', () => truncateFile(app, 2 * PAGE_SIZE)],
    ['a file that is not a database', () => overwritePage(app, 1)],
    ['a corrupt Profile page', () => overwriteRootPage(app, 'Profile')],
    ['a missing table of records', () => runSql(app, 'DROP TABLE GoalPeriod')],
    ['a lost format version', () => runSql(app, 'PRAGMA user_version = 0')],
    [
      'a value that no longer parses',
      () =>
        runSql(
          app,
          `PRAGMA ignore_check_constraints = ON;
          UPDATE Reminder SET notificationIds = '[';
          PRAGMA ignore_check_constraints = OFF`,
        ),
    ],
    [
      'a missing file',
      () => {
        app.files.releaseAll();
        app.files.deleteSync(DATABASE_FILE_NAME);
      },
    ],
  ])('names the backup at a launch with %s', async (_, applyDamage) => {
    applyDamage();

    await app.restart();

    expect(app.getState()).toMatchObject({ loadStatus: 'damaged', restorableBackup: FIRST_BACKUP });
  });

  test('is made again after a restart', async () => {
    truncateFile(app, 0);
    await app.restart();

    await app.restart();

    expect(app.getState().loadStatus).toBe('damaged');
  });

  test('is made when a write finds the damage, and nothing more is written', async () => {
    overwriteRootPage(app, 'WaterEntry');
    await addEntry(app.runtime, 250);
    expect(app.getState()).toMatchObject({ loadStatus: 'damaged', restorableBackup: FIRST_BACKUP });

    app.shouldStatementFail.mockClear();
    expect(await setDailyGoal(app.runtime, 2500)).toBe(false);
    expect(app.shouldStatementFail).not.toHaveBeenCalled();
  });

  test.each([0, 3 * PAGE_SIZE])(
    'skips a newer backup that is cut to %i bytes',
    async (byteCount) => {
      setNow('2027-01-22T12:00:00+01:00');
      await app.runtime.repository.backUp();
      truncateFile(app, byteCount, 'backup-2-2027-01-22.db');
      truncateFile(app, 0);

      await app.restart();

      expect(app.getState().restorableBackup).toEqual(FIRST_BACKUP);
    },
  );

  test('is withdrawn, and nothing replaced, if the backup fails after it was offered', async () => {
    overwritePage(app, 1);
    await app.restart();
    truncateFile(app, PAGE_SIZE, BACKUP_FILE_NAME);

    await recoverFromDamage(app.runtime);

    expect(app.getState()).toMatchObject({ loadStatus: 'damaged', restorableBackup: null });
    expect(app.files.listNames()).toEqual([BACKUP_FILE_NAME, DATABASE_FILE_NAME]);
  });
});

describe('restoring', () => {
  const selectNewerEntries = (isPageIntact) =>
    NEWER_ENTRIES.filter((entry) => isPageIntact(findEntryPage(app, entry)));

  test.each([[[0]], [[150]], [[219]], [[40, 70, 110]], [[110, 190]]])(
    'loses only the newer entries that share a corrupt page with entries %j',
    async (indexes) => {
      const pageNumbers = indexes.map((index) => findEntryPage(app, ALL_ENTRIES[index]));
      const readableEntries = selectNewerEntries((pageNumber) => !pageNumbers.includes(pageNumber));
      for (const pageNumber of pageNumbers) overwritePage(app, pageNumber);

      await restartAndRecover(app);

      expect(readableEntries.length).toBeGreaterThan(30);
      expect(await app.readEntries()).toEqual([...BACKED_UP_ENTRIES, ...readableEntries]);
    },
  );

  test('keeps the newer entries that a truncated file still holds', async () => {
    const lostPageNumber = findEntryPage(app, ALL_ENTRIES.at(-1));
    const readableEntries = selectNewerEntries((pageNumber) => pageNumber < lostPageNumber);
    truncateFile(app, (lostPageNumber - 1) * PAGE_SIZE);

    await restartAndRecover(app);

    expect(readableEntries.length).toBeGreaterThan(30);
    expect(await app.readEntries()).toEqual([...BACKED_UP_ENTRIES, ...readableEntries]);
  });

  test('keeps an edit that was made after the backup', async () => {
    const [entry] = BACKED_UP_ENTRIES;
    await updateEntry(app.runtime, entry, { ...entry, amountMl: 999 });
    overwriteRootPage(app, 'Profile');

    await restartAndRecover(app);

    expect((await app.readEntries())[0]).toMatchObject({ id: entry.id, amountMl: 999 });
  });

  test.each([
    ['keeps a newer goal that is readable', 'WaterEntry', 2500],
    ['takes the goal from the backup otherwise', 'GoalPeriod', 2000],
  ])('%s', async (_, damagedTable, expectedGoalMl) => {
    await setDailyGoal(app.runtime, 2500);
    overwriteRootPage(app, damagedTable);

    await restartAndRecover(app);

    expect(app.getState().goals.at(-1).goalMl).toBe(expectedGoalMl);
  });

  test('migrates a backup of an older format', async () => {
    app.files.writeBytes(BACKUP_FILE_NAME, readFixtureBytes(1));
    truncateFile(app, 0);

    await restartAndRecover(app);

    const { entries, goals } = readExpectedContents(1);
    expect(await app.readContents()).toMatchObject({ entries, goals });
  });

  test('deletes an older backup if the damaged file would exceed the quota', async () => {
    setNow('2027-01-22T12:00:00+01:00');
    await app.runtime.repository.backUp();
    app.files.list = async () => app.files.listNames().map((name) => ({ name, byteCount: 7e6 }));
    overwriteRootPage(app, 'Profile');

    await restartAndRecover(app);

    expect(app.files.listNames()).toEqual([
      'backup-2-2027-01-22.db',
      DATABASE_FILE_NAME,
      'damaged-1-2027-01-22.db',
    ]);
  });

  test('sets the damaged file aside unchanged, and keeps the backup', async () => {
    overwriteRootPage(app, 'Profile');
    const damagedBytes = app.files.readBytes(DATABASE_FILE_NAME);

    await restartAndRecover(app);

    expect(app.files.listNames()).toEqual([
      BACKUP_FILE_NAME,
      DATABASE_FILE_NAME,
      DAMAGED_FILE_NAME,
    ]);
    expect(Buffer.compare(app.files.readBytes(DAMAGED_FILE_NAME), damagedBytes)).toBe(0);
  });
});

test('starting again keeps the readable entries and the damaged file', async () => {
  app.files.deleteSync(BACKUP_FILE_NAME);
  overwriteRootPage(app, 'Profile');

  await restartAndRecover(app);

  expect(await app.readContents()).toMatchObject({ profile: null, entries: ALL_ENTRIES });
  expect(app.files.listNames()).toEqual([DATABASE_FILE_NAME, DAMAGED_FILE_NAME]);
});
