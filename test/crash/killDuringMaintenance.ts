import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { FORMAT_VERSION } from '../../platform/database/migrations';
import { buildFormatOneDatabase } from '../../scripts/formatOneDatabase';
import { hasDatabaseJournal } from '../support/poolFiles';

const KILL_COUNT = 12;
const HISTORY = { dayCount: 3650, entriesPerDay: 10 };
const SELECT_CHECKSUM = `
  SELECT json_array(count(*), sum(amountMl), sum(unixepoch(loggedAt))) FROM WaterEntry
`;

const replaceDatabase = (app, base64) =>
  app.page.evaluate((file) => brimfulStorage.replaceDatabase(file), base64);

/** Stores ten years of entries by migrating a file of format 1, which also leaves a backup. */
async function storeHistory(app) {
  const oldDatabase = await buildFormatOneDatabase(HISTORY, app.now);
  await replaceDatabase(app, oldDatabase);
  const checksum = await app.queryValues(SELECT_CHECKSUM);
  await app.context.close();
  await app.launch();

  async function assertComplete(fileName) {
    await app.assertIntact(fileName);
    assert.deepEqual(await app.queryValues(SELECT_CHECKSUM, fileName), checksum);
  }
  return { oldDatabase, assertComplete };
}

/**
 * Times `runOperation` once, and then spreads the kills over that time. `verifyOutcome` starts on
 * a blank page, and returns whether the kill interrupted the operation.
 */
async function spreadKills(app, { prepare, runOperation, verifyOutcome }) {
  await prepare?.();
  const startMs = performance.now();
  await runOperation();
  const durationMs = performance.now() - startMs;

  let interruptionCount = 0;
  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber++) {
    await prepare?.();
    await app.killAfter(() => {
      void Promise.allSettled([runOperation()]);
      return sleep((durationMs * killNumber) / KILL_COUNT);
    });
    await app.launchBrowser();
    if (await verifyOutcome()) interruptionCount++;
  }
  return { killCount: KILL_COUNT, interruptionCount };
}

export async function killDuringBackups(app) {
  const { assertComplete } = await storeHistory(app);
  return spreadKills(app, {
    async prepare() {
      // This clears what the last kill left. The next launch is a day later, when one is due again.
      await app.page.evaluate(() => brimfulStorage.backUp());
      await app.context.close();
      await app.launch();
    },
    runOperation: () => app.page.evaluate(() => brimfulStorage.backUp()),
    async verifyOutcome() {
      await app.open();
      const fileNames = await app.listFileNames();
      const backupNames = fileNames.filter((name) => /^backup-.*\.db$/.test(name));
      assert.ok(backupNames.length >= 2, `Backups were lost: fileNames=${fileNames}`);
      for (const fileName of ['brimful.db', ...backupNames]) await assertComplete(fileName);
      return fileNames.includes('backup.tmp');
    },
  });
}

export async function killDuringMigrations(app) {
  const { oldDatabase, assertComplete } = await storeHistory(app);
  return spreadKills(app, {
    prepare: () => replaceDatabase(app, oldDatabase),
    runOperation: () => app.page.evaluate(() => brimfulStorage.openDatabase()),
    async verifyOutcome() {
      const wasInTransaction = await hasDatabaseJournal(app.page);
      await app.open();
      await assertComplete();
      assert.deepEqual(await app.queryValues('PRAGMA user_version'), [FORMAT_VERSION]);
      return wasInTransaction;
    },
  });
}

export async function killDuringRestores(app) {
  const { assertComplete } = await storeHistory(app);
  const getRestoreButton = () => app.page.getByRole('button', { name: 'Restore' });
  const getTotal = () => app.page.getByTestId('today-total');
  const pressRestore = () => Promise.all([getRestoreButton().click(), getTotal().waitFor()]);

  return spreadKills(app, {
    async prepare() {
      await app.page.evaluate(() => brimfulStorage.damageTable('Profile'));
      await app.page.goto('/');
      await getRestoreButton().waitFor();
    },
    runOperation: pressRestore,
    async verifyOutcome() {
      await app.page.goto('/');
      await getRestoreButton().or(getTotal()).waitFor();
      const isOfferedAgain = await getRestoreButton().isVisible();
      if (isOfferedAgain) await pressRestore();
      await assertComplete();
      return isOfferedAgain;
    },
  });
}
