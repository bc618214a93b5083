import { queryValue, queryValues, type SqlConnection } from '../connection';
import { migrateDatabase, MIGRATIONS, readFormatVersion } from '../migrations';
import { type DatabaseStorage, IN_MEMORY, withConnection } from '../storage';

/** Triggers derive these from WaterEntry. Every other table holds records. */
export const TOTAL_TABLES = ['DailyTotal', 'MonthlyHourTotal'];

/** SQLite cannot run a check without a valid header and schema. expo-sqlite has no error codes. */
const UNCHECKABLE_FILE_MESSAGE = /malformed|not a database|unsupported file format/;

const SELECT_SCHEMA_ITEMS = `
  SELECT Item.name || coalesce('.' || Field.name, '')
  FROM sqlite_schema AS Item LEFT JOIN pragma_table_info(Item.name) AS Field
`;

/**
 * Reads the whole database and describes its first problem, or returns `null` if it has none.
 * Rejects if something else prevents the check, such as a lock or a newer format.
 */
export async function findDamage(
  storage: DatabaseStorage,
  connection: SqlConnection,
): Promise<string | null> {
  try {
    const version = await readFormatVersion(connection);
    return (
      (await findPageDamage(connection)) ??
      (await findSchemaDamage(storage, connection, version)) ??
      (version === 0 ? null : await findTotalsDamage(connection))
    );
  } catch (error) {
    if (UNCHECKABLE_FILE_MESSAGE.test(String(error))) return String(error);
    throw error;
  }
}

export async function assertIntact(
  storage: DatabaseStorage,
  connection: SqlConnection,
): Promise<void> {
  const problem = await findDamage(storage, connection);
  if (problem !== null) throw new Error(`Integrity check failed: problem=${problem}`);
}

async function findPageDamage(connection: SqlConnection): Promise<string | null> {
  const result = await queryValue<string>(connection, 'PRAGMA integrity_check(1)');
  return result === 'ok' ? null : result;
}

/** `integrity_check` accepts any valid schema, such as one that has lost a trigger. */
async function findSchemaDamage(
  storage: DatabaseStorage,
  connection: SqlConnection,
  version: number,
): Promise<string | null> {
  const actualItems = await queryValues<string>(connection, SELECT_SCHEMA_ITEMS);
  if (version < 1) return actualItems.length > 0 ? `user_version is ${version}` : null;

  const expectedItems = await withConnection(storage, IN_MEMORY, async (reference) => {
    await migrateDatabase(reference, MIGRATIONS.slice(0, version));
    return queryValues<string>(reference, SELECT_SCHEMA_ITEMS);
  });
  const missingItem = expectedItems.find((item) => !actualItems.includes(item));
  return missingItem === undefined ? null : `${missingItem} is missing`;
}

async function findTotalsDamage(connection: SqlConnection): Promise<string | null> {
  const expectedMl = await sumEntryAmounts(connection);
  for (const table of TOTAL_TABLES) {
    if ((await sumTotals(connection, table)) !== expectedMl) return `${table} has a wrong sum`;
  }
  return null;
}

export function sumEntryAmounts(connection: SqlConnection): Promise<number> {
  return queryValue(connection, 'SELECT total(amountMl) FROM WaterEntry');
}

/** `table` is one of `TOTAL_TABLES`. */
export function sumTotals(connection: SqlConnection, table: string): Promise<number> {
  return queryValue(connection, `SELECT total(totalMl) FROM ${table}`);
}
