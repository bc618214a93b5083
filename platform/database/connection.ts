export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/**
 * Replaces expo-sqlite's `withTransactionAsync`, whose failed ROLLBACK hides the original error
 * after SQLite has rolled back by itself, as it does on a full disk.
 */
export async function runInTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>,
): Promise<T> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
