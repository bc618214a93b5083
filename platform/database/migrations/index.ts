import { RepositoryOpenError } from '@/services/repository';
import { queryValue, runInTransaction, type SqlConnection } from '../connection';
import { INITIAL_SCHEMA } from './001-initialSchema';
import { buildOunceTotalsMigration } from './002-ounceTotals';

/** Returns the SQL of one upgrade that runs at `now`. */
type Migration = (now: Date) => string;

/** Index N upgrades format version N to N + 1. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [() => INITIAL_SCHEMA, buildOunceTotalsMigration];

export const FORMAT_VERSION = MIGRATIONS.length;

/** An empty database has version 0. Rejects for a version that this app does not know yet. */
export async function readFormatVersion(connection: SqlConnection): Promise<number> {
  const version = await queryValue<number>(connection, 'PRAGMA user_version');
  if (version > FORMAT_VERSION) throw new RepositoryOpenError('newerVersion');
  return version;
}

/** Applies all outstanding migrations in one transaction, so a failure leaves the old format. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await readFormatVersion(connection);
  if (storedVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const buildSql of migrations.slice(storedVersion)) {
      await connection.execAsync(buildSql(new Date()));
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
