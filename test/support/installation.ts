import { createDatabase } from '../../platform/database/database';
import { createRepository } from '../../platform/database/repository';
import { DATABASE_FILE_NAME } from '../../platform/database/storage';
import { readContents, replaceContents } from '../standIns/databaseContents';
import {
  delayWrites,
  injectFaults,
  isWriteStatement,
  wrapDatabaseConnections,
} from '../standIns/faultyConnection';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { createSqliteFiles } from '../standIns/sqlJsFiles';
import { createTestDevice } from '../standIns/testDevice';
import { buildContents } from './records';

/**
 * Everything that outlives one run of the app: the database's files, the notification system and
 * the device. Other options go to `buildContents`.
 */
export async function createInstallation({
  isOnboarded = true,
  permission = 'granted',
  locale,
  ...contents
} = {}) {
  const files = await createSqliteFiles();
  const scheduler = createMemoryScheduler({ permission });
  const device = createTestDevice(locale);
  const logger = { logError: jest.fn() };
  let writeDelayMs = 0;
  const shouldStatementFail = jest.fn(() => false);

  const directDatabase = createDatabase(files, logger);
  await directDatabase.open();
  if (isOnboarded) await replaceContents(directDatabase, buildContents(contents));

  return {
    files,
    /** The sql.js database, until recovery replaces it. */
    file: files.getDatabase(DATABASE_FILE_NAME),
    scheduler,
    device,
    logger,
    shouldStatementFail,
    readContents: () => readContents(directDatabase),
    queryRows: directDatabase.queryRows,

    setWritesFailing(areFailing) {
      shouldStatementFail.mockImplementation((sql) => areFailing && isWriteStatement(sql));
    },

    /** Each write statement then takes this long on the fake clock. */
    setWriteDelay(delayMs) {
      writeDelayMs = delayMs;
    },

    /** The services for one run of the app. */
    createServices() {
      files.releaseAll();
      const faultyFiles = wrapDatabaseConnections(files, (connection) =>
        delayWrites(injectFaults(connection, shouldStatementFail), () => writeDelayMs),
      );
      const database = createDatabase(faultyFiles, logger);
      return { repository: createRepository(database), scheduler, device, logger };
    },
  };
}
