import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection } from './connection';

function openFile(fileName: string): Promise<SQLiteDatabase> {
  // On Android, cached connections share a native handle that closes with either wrapper.
  return openDatabaseAsync(fileName, { useNewConnection: true });
}

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
  return toSqlConnection(await openFile(fileName));
}

export function toSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, parameters) => database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeAsync: () => database.closeAsync(),

    async copyToAsync(fileName) {
      const destDatabase = await openFile(fileName);
      try {
        await backupDatabaseAsync({ sourceDatabase: database, destDatabase });
      } finally {
        await destDatabase.closeAsync();
      }
    },
  };
}
