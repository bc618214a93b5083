import { queryValue, queryValues, type SqlValue } from '../platform/database/connection';
import type { Database } from '../platform/database/database';
import { DATABASE_FILE_NAME, type FileInfo } from '../platform/database/storage';
import { BROWSER_DATABASE_FILES, readFileBytes, writeDatabaseFile } from './browserFiles';

/** Published as `globalThis.brimfulStorage`. After a call that changes the database, reload the page. */
export interface StorageHandles {
  /** Writes today's backup, unless it exists. */
  backUp(): Promise<void>;
  listFiles(): Promise<FileInfo[]>;
  /** Runs `sql` on the database or a backup, and returns the first column. */
  queryFile(fileName: string, sql: string): Promise<SqlValue[]>;
  /** Deletes the backups and the damaged files that were set aside. */
  deleteArchivedFiles(): Promise<void>;
  /** Overwrites the root page of a table or index. */
  damageTable(name: string): Promise<void>;
  /** Replaces the database with a SQLite file of any format, and leaves it closed. */
  replaceDatabase(base64: string): Promise<void>;
  /** Opens the database, which migrates an older format. */
  openDatabase(): Promise<void>;
}

declare global {
  var brimfulStorage: StorageHandles;
}

export function createStorageHandles(database: Database): StorageHandles {
  const files = BROWSER_DATABASE_FILES;
  return {
    backUp: database.backUp,
    openDatabase: database.open,
    listFiles: () => database.waitUntilIdle().then(files.list),

    queryFile: (fileName, sql) =>
      database.runExclusive(async () => {
        const connection = await files.open(fileName);
        return queryValues(connection, sql).finally(connection.closeAsync);
      }),

    deleteArchivedFiles: () =>
      database.runExclusive(async () => {
        for (const { name } of await files.list()) {
          if (name !== DATABASE_FILE_NAME) await files.delete(name);
        }
      }),

    damageTable: (name) =>
      database.runExclusive(async (connection) => {
        const pageSize = await queryValue<number>(connection, 'PRAGMA page_size');
        const pageNumber = await queryValue<number>(
          connection,
          `SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`,
        );
        const bytes = await readFileBytes(DATABASE_FILE_NAME);
        await writeDatabaseFile(
          bytes.fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize),
        );
      }),

    async replaceDatabase(base64) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      await database.runExclusive(() => writeDatabaseFile(bytes));
      await database.repairIfDamaged('The file was replaced');
    },
  };
}
