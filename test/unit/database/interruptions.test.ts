import { createDatabase } from '../../../platform/database/database';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { setNow } from '../../support/clock';
import { overwriteRootPage, truncateFile } from '../../support/damage';
import {
  ALL_ENTRIES,
  BACKED_UP_ENTRIES,
  BACKUP_FILE_NAME,
  DAMAGED_FILE_NAME,
  expectIntactDatabase,
  launchWithBackup,
  restartAndRecover,
} from './recoverySupport';

let app;

beforeEach(async () => {
  app = await launchWithBackup();
  app.files.releaseAll();
});

/** Fails each change to the directory for which `shouldFail()` is true. A copy stops halfway. */
function openFaultyDatabase(shouldFail) {
  const { files } = app;
  const failOrRun = (operation) =>
    shouldFail() ? Promise.reject(new Error('Fault')) : operation();
  const faultyFiles = {
    ...files,
    rename: (name, newName) => failOrRun(() => files.rename(name, newName)),
    delete: (name) => failOrRun(() => files.delete(name)),
    async open(name) {
      const connection = await files.open(name);
      async function copyToAsync(fileName) {
        await failOrRun(() => files.setDiskFull(shouldFail()));
        await connection.copyToAsync(fileName).finally(() => files.setDiskFull(false));
      }
      return { ...connection, copyToAsync };
    },
  };
  return createDatabase(faultyFiles, app.logger);
}

/** Runs `operation` once for each change that it makes, with no change possible from there on. */
async function killAtEachChange(operation, verifyOutcome) {
  const initialFiles = app.files.takeSnapshot();
  const countChange = jest.fn(() => false);
  await operation(openFaultyDatabase(countChange));
  const changeCount = countChange.mock.calls.length;
  expect(changeCount).toBeGreaterThan(2);

  for (let killIndex = 0; killIndex < changeCount; killIndex++) {
    app.files.restoreSnapshot(initialFiles);
    let changeIndex = 0;
    await Promise.allSettled([operation(openFaultyDatabase(() => changeIndex++ >= killIndex))]);
    await verifyOutcome();
  }
}

async function openAndRecover(database) {
  await database.open().catch(database.recover);
}

test('a kill during a backup leaves a backup that restores', async () => {
  setNow('2027-01-22T12:00:00+01:00');

  await killAtEachChange(
    (database) => database.backUp(),
    async () => {
      expect(await app.readEntries()).toEqual(ALL_ENTRIES);
      truncateFile(app, 0);
      await restartAndRecover(app);
      expect(await app.readEntries()).toEqual(BACKED_UP_ENTRIES);
    },
  );
});

test('a backup that was killed is written at the next request', async () => {
  setNow('2027-01-22T12:00:00+01:00');

  await killAtEachChange(
    (database) => database.backUp(),
    async () => {
      await app.restart();
      await app.runtime.repository.backUp();
      expect(app.files.listNames()).toEqual([
        BACKUP_FILE_NAME,
        'backup-2-2027-01-22.db',
        DATABASE_FILE_NAME,
      ]);
    },
  );
});

test.each([
  { name: 'a repair', damagedTable: 'DailyTotal', hasBackup: true },
  { name: 'a repair with no backup', damagedTable: 'DailyTotal', hasBackup: false },
  { name: 'a restore', damagedTable: 'Profile', hasBackup: true },
  { name: 'starting again', damagedTable: 'Profile', hasBackup: false },
])(
  'a kill during $name loses no entry, nor the damaged file',
  async ({ damagedTable, hasBackup }) => {
    if (!hasBackup) app.files.deleteSync(BACKUP_FILE_NAME);
    overwriteRootPage(app, damagedTable);

    await killAtEachChange(
      (database) => database.repairIfDamaged(null).catch(database.recover),
      async () => {
        await restartAndRecover(app);
        expect(await app.readEntries()).toEqual(ALL_ENTRIES);
        expect(app.files.listNames().filter((name) => name !== BACKUP_FILE_NAME)).toEqual([
          DATABASE_FILE_NAME,
          DAMAGED_FILE_NAME,
        ]);
        expectIntactDatabase(app);
      },
    );
  },
);

test('a kill while an empty file is restored never leads to onboarding', async () => {
  truncateFile(app, 0);

  await killAtEachChange(openAndRecover, async () => {
    await restartAndRecover(app);
    expect(await app.readContents()).toMatchObject({
      profile: { id: 'me' },
      entries: BACKED_UP_ENTRIES,
    });
  });
});

test('a restore that fails at its last step keeps the newer entries for the next attempt', async () => {
  overwriteRootPage(app, 'Profile');
  const shouldFail = jest.fn(() => !app.files.listNames().includes(DATABASE_FILE_NAME));
  const database = openFaultyDatabase(shouldFail);
  await expect(database.repairIfDamaged(null).catch(database.recover)).rejects.toThrow('damaged');

  shouldFail.mockReturnValue(false);
  await database.recover();

  expect(await app.readEntries()).toEqual(ALL_ENTRIES);
});
