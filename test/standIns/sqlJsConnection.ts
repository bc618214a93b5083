import initSqlJs from 'sql.js';
import type { SqlConnection } from '../../platform/database/connection';

export const sqlJsModule = initSqlJs();

/** An in-memory SQLite database, empty or loaded from the bytes of a file. */
export async function createSqliteFile(bytes?: Uint8Array) {
  const { Database } = await sqlJsModule;
  return new Database(bytes);
}

/** Closing the connection keeps the contents, as closing a file on disk does. */
export function connectToFile(file): Omit<SqlConnection, 'copyToAsync'> {
  return {
    async execAsync(sql) {
      file.exec(sql);
    },
    async runAsync(sql, parameters) {
      file.run(sql, parameters);
      return { changes: file.getRowsModified() };
    },
    async getAllAsync(sql, parameters) {
      const rows = [];
      file.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    async closeAsync() {},
  };
}
