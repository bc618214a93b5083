export type SqlValue = string | number | null;

/** The part of expo-sqlite that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Copies every page to the database `fileName` in one transaction, with SQLite's backup API. */
  copyToAsync(fileName: string): Promise<void>;
  closeAsync(): Promise<void>;
}

/** The first column of every row. */
export async function queryValues<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
): Promise<Value[]> {
  const rows = await connection.getAllAsync<Record<string, Value>>(sql, []);
  return rows.flatMap((row) => Object.values(row).slice(0, 1));
}

/** For statements that always return a row, such as aggregates. */
export async function queryValue<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
): Promise<Value> {
  const [value] = await queryValues<Value>(connection, sql);
  if (value === undefined) throw new Error(`Query returned no row: sql=${sql}`);
  return value;
}

/**
 * Replaces expo-sqlite's `withTransactionAsync`, whose failed ROLLBACK hides the original error
 * after SQLite has rolled back by itself, as it does on a full disk.
 */
export async function runInTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>,
): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch((rollbackError) => {
      throw new Error(`Transaction failed: rollbackError=${rollbackError}`, { cause: error });
    });
    throw error;
  }
}
