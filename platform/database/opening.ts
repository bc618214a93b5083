import type { SqlConnection } from './connection';
import { FORMAT_VERSION, migrateDatabase, readFormatVersion } from './migrations';
import { hasStoredRecords } from './recovery/archive';
import { writeBackup } from './recovery/backups';
import { assertIntact } from './recovery/integrity';
import { DATABASE_FILE_NAME, type DatabaseStorage } from './storage';

/** For a file in the current format, this runs one statement and touches no other file. */
export async function openMigratedConnection(storage: DatabaseStorage): Promise<SqlConnection> {
  const connection = await storage.files.open(DATABASE_FILE_NAME);
  try {
    const version = await readFormatVersion(connection);
    if (version === FORMAT_VERSION) return connection;

    if (version === 0) await assertFirstLaunch(storage);
    else await backUpBeforeMigration(storage, connection);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await closeConnection(storage, connection);
    throw error;
  }
}

/** For a connection that has failed, and may therefore fail to close. */
export function closeConnection(
  { logger }: DatabaseStorage,
  connection: SqlConnection,
): Promise<void> {
  return connection.closeAsync().catch((error) => logger.logError('closeConnection', error));
}

async function assertFirstLaunch({ files }: DatabaseStorage): Promise<void> {
  if (hasStoredRecords(await files.list())) {
    throw new Error('The database is empty, but other files show that it had records');
  }
}

/** A migration is atomic, so an intact file is migrated even if its backup cannot be written. */
async function backUpBeforeMigration(
  storage: DatabaseStorage,
  connection: SqlConnection,
): Promise<void> {
  try {
    await writeBackup(storage, (step) => step(connection));
  } catch (error) {
    storage.logger.logError('backUpBeforeMigration', error);
    await assertIntact(storage, connection);
  }
}
