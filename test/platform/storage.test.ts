import { buildHistory, overwriteRootPage, truncateFile } from '../support/damage';
import { setNow } from '../support/clock';
import { createInstallation } from '../support/installation';
import { buildEntry } from '../support/records';
import { mockNativeStorage } from './fakes/nativeStorage';
import { describeOnPlatform } from './platforms';

const ENTRIES = buildHistory(3);
const NEW_ENTRY = buildEntry(250, '2027-01-21T09:00:00.000+01:00');
let installation;
let nativeStorage;
let repository;

beforeEach(async () => {
  installation = await createInstallation({ entries: ENTRIES });
  loadAdapters();
});

function loadAdapters(nativeOptions) {
  jest.resetModules();
  nativeStorage = mockNativeStorage(installation, nativeOptions);
  const { createDatabase } = jest.requireActual('../../platform/database/database');
  const { createRepository } = jest.requireActual('../../platform/database/repository');
  repository = createRepository(createDatabase(loadExpoFiles(), installation.logger));
}

function loadExpoFiles() {
  return jest.requireActual('../../platform/database/expoFiles').EXPO_DATABASE_FILES;
}

test('files are listed with their sizes', async () => {
  const byteCount = installation.files.readBytes('brimful.db').length;

  expect(await loadExpoFiles().list()).toEqual([{ name: 'brimful.db', byteCount }]);
});

test('backups are written beside the database, and the oldest is deleted', async () => {
  for (const day of [21, 22, 23, 24, 25, 26]) {
    setNow(`2027-01-${day}T12:00:00+01:00`);
    await repository.backUp();
  }

  const names = installation.files.listNames();
  expect(names).toHaveLength(6);
  expect(names[0]).toBe('backup-2-2027-01-22.db');
});

test('an empty database is restored from its backup', async () => {
  await repository.backUp();
  truncateFile(installation, 0);
  await expect(repository.preferences.get()).rejects.toMatchObject({ backup: { entryCount: 3 } });

  await repository.recover();

  expect((await installation.readContents()).entries).toEqual(ENTRIES);
});

test('no native calls overlap while reads and a write meet a backup and a repair', async () => {
  overwriteRootPage(installation, 'sqlite_autoindex_Reminder_1');
  let isBackedUp = false;
  async function readUntilBackedUp() {
    while (!isBackedUp) await repository.entries.listByDay('2027-01-20');
  }

  await Promise.all([
    repository.backUp().finally(() => (isBackedUp = true)),
    repository.entries.insert(NEW_ENTRY),
    readUntilBackedUp(),
    readUntilBackedUp(),
  ]);

  expect(installation.files.listNames()).toEqual([
    'backup-1-2027-01-21.db',
    'brimful.db',
    'damaged-1-2027-01-21.db',
  ]);
  expect(nativeStorage.overlappingCallCount).toBe(0);
});

describeOnPlatform('android', () => {
  test('a first launch works in Expo Go, where expo-file-system cannot read the directory', async () => {
    truncateFile(installation, 0);
    loadAdapters({ hasDirectoryAccess: false });

    expect(await repository.preferences.get()).toMatchObject({ profile: null });
  });
});
