import { RepositoryOpenError } from '@/services/repository';
import type { SqlConnection } from '../connection';
import { migrateDatabase, readFormatVersion } from '../migrations';
import { DATABASE_FILE_NAME, type DatabaseStorage, IN_MEMORY, withConnection } from '../storage';
import { hasStoredRecords } from './archive';
import type { UsableBackup } from './backups';
import { findDamage } from './integrity';
import { copyAllRecords } from './records';
import { replaceDatabase, resumeReplacement } from './replacement';
import { salvageEntries, salvagePreferences } from './salvage';

// The app's own connection must be closed while these functions run.

/** Describes the database's problem. A file that cannot be checked does not count as damaged. */
export async function findDatabaseDamage(storage: DatabaseStorage): Promise<string | null> {
  try {
    return await withConnection(storage, DATABASE_FILE_NAME, async (connection) => {
      const problem = await findDamage(storage, connection);
      if (problem !== null || (await readFormatVersion(connection)) > 0) return problem;
      return hasStoredRecords(await storage.files.list()) ? 'empty' : null;
    });
  } catch (error) {
    storage.logger.logError('checkDatabase', error);
    return null;
  }
}

/**
 * Rebuilds the indexes and totals, and returns `false` if that would lose a record. It builds a
 * new file, because SQLite cannot drop or reindex a corrupt b-tree.
 */
export async function repairDatabase(storage: DatabaseStorage): Promise<boolean> {
  if (await resumeReplacement(storage)) return true;

  const { logger } = storage;
  return withConnection(storage, IN_MEMORY, async (target) => {
    try {
      await withDamagedDatabase(storage, (source) => copyAllRecords({ source, target, logger }));
    } catch (error) {
      if (error instanceof RepositoryOpenError) throw error;
      logger.logError('repairDatabase', error);
      return false;
    }
    await replaceDatabase(storage, target);
    return true;
  });
}

/** Starts from `backup`, or without one from an empty database, and adds what is still readable. */
export async function restoreDatabase(
  storage: DatabaseStorage,
  backup: UsableBackup | null,
): Promise<void> {
  if (await resumeReplacement(storage)) return;

  const { logger } = storage;
  await withConnection(storage, IN_MEMORY, async (target) => {
    if (backup) {
      await withConnection(storage, backup.fileName, (source) =>
        copyAllRecords({ source, target, logger }),
      );
    }
    await migrateDatabase(target);
    await withDamagedDatabase(storage, async (source) => {
      await salvageEntries({ source, target, logger });
      if (backup) await salvagePreferences({ source, target, logger });
    });
    await replaceDatabase(storage, target);
  });
}

function withDamagedDatabase(
  storage: DatabaseStorage,
  readDatabase: (connection: SqlConnection) => Promise<void>,
): Promise<void> {
  return withConnection(storage, DATABASE_FILE_NAME, async (connection) => {
    // This writes nothing. It makes SQLite read a truncated file and skip invalid schema rows.
    await connection.execAsync('PRAGMA writable_schema = ON');
    await readDatabase(connection);
  });
}
