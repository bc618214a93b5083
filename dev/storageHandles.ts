import { queryValue } from '../platform/database/connection';
import type { Database } from '../platform/database/database';
import { DATABASE_FILE_NAME, type FileInfo } from '../platform/database/storage';
import { BROWSER_DATABASE_FILES, readFileBytes, writeDatabaseFile } from './browserFiles';

/** Published as `globalThis.brimfulStorage`. After a call that changes the database, reload the page. */
export interface StorageHandles {
  /** Writes today's backup, unless it exists. */
  backUp(): Promise<void>;
  listFiles(): Promise<FileInfo[]>;
  /** Deletes the backups and the damaged files that were set aside. */
  deleteArchivedFiles(): Promise<void>;
  /** Overwrites the root page of a table or index. */
  damageTable(name: string): Promise<void>;
  /** Replaces the database with a SQLite file of any format. */
  replaceDatabase(base64: string): Promise<void>;
}

declare global {
  var brimfulStorage: StorageHandles;
}

export function createStorageHandles(database: Database): StorageHandles {
  const files = BROWSER_DATABASE_FILES;
  return {
    backUp: database.backUp,
    listFiles: () => database.waitUntilIdle().then(files.list),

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

    replaceDatabase: (base64) =>
      database.runExclusive(() =>
        writeDatabaseFile(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))),
      ),
  };
}
