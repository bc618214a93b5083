import type { Logger } from '@/services/logger';
import {
  queryValue,
  queryValues,
  runInTransaction,
  type SqlConnection,
  type SqlValue,
} from '../connection';
import { migrateDatabase, MIGRATIONS, readFormatVersion } from '../migrations';
import { insertRows } from '../rows';
import { sumEntryAmounts, sumTotals, TOTAL_TABLES } from './integrity';

/** `target` is in memory, so a failure is always a fault of `source` and never a full disk. */
export interface Transfer {
  source: SqlConnection;
  target: SqlConnection;
  logger: Logger;
}

/**
 * Gives the empty `target` the format and records of `source`, with new indexes and totals.
 * Rejects if any record is unreadable, invalid or missing.
 */
export async function copyAllRecords(transfer: Transfer): Promise<void> {
  const { source, target } = transfer;
  const version = await readFormatVersion(source);
  if (version < 1) throw new Error(`The source has no format: version=${version}`);

  await migrateDatabase(target, MIGRATIONS.slice(0, version));
  await copyTables(transfer, await listRecordTables(target));
  await assertEntriesMatchTotals(transfer);
}

export async function listRecordTables(connection: SqlConnection): Promise<string[]> {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  const tables = await queryValues<string>(connection, sql);
  return tables.filter((table) => !TOTAL_TABLES.includes(table));
}

/** Replaces the rows of all of `tables` in `target`, or of none. */
export function copyTables(transfer: Transfer, tables: readonly string[]): Promise<void> {
  return runInTransaction(transfer.target, async () => {
    for (const table of tables) await copyTable(transfer, table);
  });
}

async function copyTable({ source, target, logger }: Transfer, table: string): Promise<void> {
  const columns = await queryValues<string>(
    target,
    `SELECT name FROM pragma_table_info('${table}')`,
  );
  const rows = await source.getAllAsync<Record<string, SqlValue>>(
    `SELECT ${columns.join()} FROM ${table} NOT INDEXED`,
    [],
  );

  // A page can lose rows and stay readable. SQLite counts in an index, which still lists them.
  const indexedRowCount = await queryValue<number>(source, `SELECT count(*) FROM ${table}`).catch(
    (error) => logger.logError('countIndexedRows', error),
  );
  if (indexedRowCount !== undefined && indexedRowCount > rows.length) {
    throw new Error(`Rows are missing: table=${table}`);
  }

  await target.runAsync(`DELETE FROM ${table}`, []);
  await insertRows(target, table, columns, rows);
}

/** One table of totals that differs is itself damaged. If all differ, the entries are. */
async function assertEntriesMatchTotals({ source, target, logger }: Transfer): Promise<void> {
  const storedSumsMl: number[] = [];
  for (const table of TOTAL_TABLES) {
    try {
      storedSumsMl.push(await sumTotals(source, table));
    } catch (error) {
      logger.logError('sumTotals', error);
    }
  }
  if (storedSumsMl.length > 0 && !storedSumsMl.includes(await sumEntryAmounts(target))) {
    throw new Error('The entries differ from every readable table of totals');
  }
}
