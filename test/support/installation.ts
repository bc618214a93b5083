import { createDatabase } from '../../platform/database/database';
import { createRepository } from '../../platform/database/repository';
import { readContents, replaceContents } from '../standIns/databaseContents';
import { delayWrites, injectFaults, isWriteStatement } from '../standIns/faultyConnection';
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
  const logger = { logError: jest.fn() };
  let writeDelayMs = 0;
  const shouldStatementFail = jest.fn(() => false);

  const directDatabase = createDatabase(async () => connectToFile(file));
  await directDatabase.open();
  if (isOnboarded) await replaceContents(directDatabase, buildContents(contents));

  return {
    file,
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
      const database = createDatabase(async () =>
        delayWrites(injectFaults(connectToFile(file), shouldStatementFail), () => writeDelayMs),
      );
      return { repository: createRepository(database), scheduler, device, logger };
    },
  };
}
