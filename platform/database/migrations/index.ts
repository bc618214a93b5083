import { RepositoryOpenError } from '@/services/repository';
import { runInTransaction, type SqlConnection } from '../connection';
import { INITIAL_SCHEMA } from './001-initialSchema';
import { buildOunceTotalsMigration } from './002-ounceTotals';

/** Returns the SQL of one upgrade that runs at `now`. */
type Migration = (now: Date) => string;

/** Index N upgrades format version N to N + 1. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [() => INITIAL_SCHEMA, buildOunceTotalsMigration];

/** Applies all outstanding migrations in one transaction, so a failure leaves the old format. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new RepositoryOpenError('newerVersion');
  if (storedVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const buildSql of migrations.slice(storedVersion)) {
      await connection.execAsync(buildSql(new Date()));
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
