import type { SqlConnection } from '../../platform/database/connection';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../../platform/database/storage';

/** Applies `wrap` to each connection to the app's database, and to no other. */
export function wrapDatabaseConnections(
  files: DatabaseFiles,
  wrap: (connection: SqlConnection) => SqlConnection,
): DatabaseFiles {
  return {
    ...files,
    async open(name) {
      const connection = await files.open(name);
      return name === DATABASE_FILE_NAME ? wrap(connection) : connection;
    },
  };
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE)\b/.test(sql);
}

/** Wraps `connection` so that each statement for which `shouldFail` returns `true` rejects. */
export function injectFaults(
  connection: SqlConnection,
  shouldFail: (sql: string) => boolean,
): SqlConnection {
  function runUnlessFailing<T>(sql: string, runStatement: () => Promise<T>): Promise<T> {
    return shouldFail(sql) ? Promise.reject(new Error('database or disk is full')) : runStatement();
  }
  return {
    execAsync: (sql) => runUnlessFailing(sql, () => connection.execAsync(sql)),
    runAsync: (sql, parameters) =>
      runUnlessFailing(sql, () => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      runUnlessFailing(sql, () => connection.getAllAsync(sql, parameters)),
    copyToAsync: (fileName) => connection.copyToAsync(fileName),
    closeAsync: () => connection.closeAsync(),
  };
}

/** Wraps `connection` so that each write statement first waits for `getDelayMs()`. */
export function delayWrites(connection: SqlConnection, getDelayMs: () => number): SqlConnection {
  return {
    ...connection,
    async runAsync(sql, parameters) {
      const delayMs = getDelayMs();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return connection.runAsync(sql, parameters);
    },
  };
}
