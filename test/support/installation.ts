import { createDatabase } from '../../platform/database/database';
import { createRepository } from '../../platform/database/repository';
import { readContents, replaceContents } from '../standIns/databaseContents';
import { injectFaults, isWriteStatement } from '../standIns/faultyConnection';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { connectToFile, createSqliteFile } from '../standIns/sqlJsConnection';
import { createTestDevice } from '../standIns/testDevice';
import { buildContents } from './records';

/**
 * Everything that outlives one run of the app: the database file, the notification system and
 * the device. Other options go to `buildContents`.
 */
export async function createInstallation({
  isOnboarded = true,
  permission = 'granted',
  locale,
  ...contents
} = {}) {
  const file = await createSqliteFile();
  const scheduler = createMemoryScheduler({ permission });
  const device = createTestDevice(locale);
  const shouldStatementFail = jest.fn(() => false);

  const directDatabase = createDatabase(async () => connectToFile(file));
  await directDatabase.open();
  if (isOnboarded) await replaceContents(directDatabase, buildContents(contents));

  return {
    file,
    scheduler,
    device,
    shouldStatementFail,
    readContents: () => readContents(directDatabase),
    queryRows: directDatabase.queryRows,

    setWritesFailing(areFailing) {
      shouldStatementFail.mockImplementation((sql) => areFailing && isWriteStatement(sql));
    },

    /** The services for one run of the app. */
    createServices() {
      const database = createDatabase(async () =>
        injectFaults(connectToFile(file), shouldStatementFail),
      );
      return { repository: createRepository(database), scheduler, device };
    },
  };
}
