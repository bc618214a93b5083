import type { Logger } from '@/services/logger';
import type { SqlConnection } from './connection';

export const DATABASE_FILE_NAME = 'brimful.db';
/** SQLite's name for a new database that has no file. */
export const IN_MEMORY = ':memory:';

export interface FileInfo {
  name: string;
  byteCount: number;
}

/** The directory of the database and its backups. */
export interface DatabaseFiles {
  /** Opens a new connection. A missing file opens as an empty database. */
  open(name: string): Promise<SqlConnection>;
  list(): Promise<FileInfo[]>;
  /** Atomic. The file must be closed, and `newName` must not exist. */
  rename(name: string, newName: string): Promise<void>;
  /** The file must exist and be closed. */
  delete(name: string): Promise<void>;
}

export interface DatabaseStorage {
  files: DatabaseFiles;
  logger: Logger;
}

export async function withConnection<T>(
  { files }: DatabaseStorage,
  fileName: string,
  task: (connection: SqlConnection) => Promise<T>,
): Promise<T> {
  const connection = await files.open(fileName);
  try {
    return await task(connection);
  } finally {
    await connection.closeAsync();
  }
}

/** Deletes `fileName` and its journal, if they exist. */
export async function deleteDatabase({ files }: DatabaseStorage, fileName: string): Promise<void> {
  for (const { name } of await files.list()) {
    if (name === fileName || name === `${fileName}-journal`) await files.delete(name);
  }
}

/** Overwrites `fileName`. A partial copy is deleted, so that it does not keep the disk full. */
export async function copyDatabase(
  storage: DatabaseStorage,
  source: SqlConnection,
  fileName: string,
): Promise<void> {
  await deleteDatabase(storage, fileName);
  try {
    await source.copyToAsync(fileName);
  } catch (error) {
    await deleteDatabase(storage, fileName);
    throw error;
  }
}
