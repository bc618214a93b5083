import { deleteDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../platform/database/connection';
import { openExpoConnection, toSqlConnection } from '../platform/database/expoConnection';
import { DATABASE_FILE_NAME, type DatabaseFiles } from '../platform/database/storage';

// In a browser, expo-sqlite keeps its files in a pool of six slots, and cannot list or rename them.
// A renamed file therefore moves to a directory of the preview's own, and opens in memory.
const POOL_DIRECTORY = 'expo-sqlite';
const ARCHIVE_DIRECTORY = 'archive';
/** A slot starts with a header that holds the null-terminated path of its file. */
const SLOT_HEADER_BYTE_COUNT = 4096;

async function getDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function readDirectory(name: string): Promise<File[]> {
  const files: File[] = [];
  for await (const handle of (await getDirectory(name)).values()) {
    if (handle.kind === 'file') files.push(await handle.getFile());
  }
  return files;
}

async function listPooledFiles(): Promise<File[]> {
  const files: File[] = [];
  for (const slot of await readDirectory(POOL_DIRECTORY)) {
    const header = await slot.slice(0, SLOT_HEADER_BYTE_COUNT).text();
    const name = /^\/([^\0]+)/.exec(header)?.[1];
    if (name) files.push(new File([slot.slice(SLOT_HEADER_BYTE_COUNT)], name));
  }
  return files;
}

/** A write takes effect when it is closed, so an interrupted one leaves an empty file. */
async function listArchivedFiles(): Promise<File[]> {
  return (await readDirectory(ARCHIVE_DIRECTORY)).filter(({ size }) => size > 0);
}

async function listAllFiles(): Promise<File[]> {
  return [...(await listPooledFiles()), ...(await listArchivedFiles())];
}

async function isArchived(name: string): Promise<boolean> {
  if (name === DATABASE_FILE_NAME) return false;
  return (await listArchivedFiles()).some((file) => file.name === name);
}

export async function readFileBytes(name: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = (await listAllFiles()).find((candidate) => candidate.name === name);
  if (!file) throw new Error(`No such file: name=${name}`);
  return new Uint8Array(await file.arrayBuffer());
}

async function openInMemory(bytes: Uint8Array): Promise<SqlConnection> {
  return toSqlConnection(await deserializeDatabaseAsync(bytes));
}

/** `bytes` must have a valid SQLite header. */
export async function writeDatabaseFile(bytes: Uint8Array): Promise<void> {
  const source = await openInMemory(bytes);
  await source.copyToAsync(DATABASE_FILE_NAME).finally(source.closeAsync);
}

async function writeArchivedFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const directory = await getDirectory(ARCHIVE_DIRECTORY);
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await stream.write(bytes);
  await stream.close();
}

async function deleteFile(name: string): Promise<void> {
  if (await isArchived(name)) await (await getDirectory(ARCHIVE_DIRECTORY)).removeEntry(name);
  else await deleteDatabaseAsync(name);
}

async function openFile(name: string): Promise<SqlConnection> {
  const connection = (await isArchived(name))
    ? await openInMemory(await readFileBytes(name))
    : await openExpoConnection(name);

  // In a browser, "Error finalizing statement" replaces the error of a failed read. Phones report
  // SQLite's own error, and here only `execAsync` does.
  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    try {
      return await connection.getAllAsync<Row>(sql, parameters);
    } catch (error) {
      if (/^\s*(SELECT|PRAGMA)\b/.test(sql)) await connection.execAsync(sql);
      throw error;
    }
  }
  return { ...connection, getAllAsync };
}

export const BROWSER_DATABASE_FILES: DatabaseFiles = {
  open: openFile,
  delete: deleteFile,
  list: async () => (await listAllFiles()).map(({ name, size }) => ({ name, byteCount: size })),

  async rename(name, newName) {
    const bytes = await readFileBytes(name);
    if (newName === DATABASE_FILE_NAME) await writeDatabaseFile(bytes);
    else await writeArchivedFile(newName, bytes);
    await deleteFile(name);
  },
};
