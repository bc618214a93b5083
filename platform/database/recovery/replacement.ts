import { toDayKey } from '@/domain/days';
import type { SqlConnection } from '../connection';
import {
  copyDatabase,
  DATABASE_FILE_NAME,
  type DatabaseStorage,
  deleteDatabase,
  withConnection,
} from '../storage';
import { archiveFile, REPLACEMENT_FILE_NAME } from './archive';
import { deleteExpiredFiles, findUsableBackup } from './backups';
import { assertIntact } from './integrity';

const UNCHECKED_FILE_NAME = 'replacement.tmp';

/**
 * Sets the closed database aside and puts the contents of `source` in its place. Nothing moves
 * until the new file is on disk and checked, so a kill or a full disk loses nothing.
 */
export async function replaceDatabase(
  storage: DatabaseStorage,
  source: SqlConnection,
): Promise<void> {
  await deleteDatabase(storage, REPLACEMENT_FILE_NAME);
  await copyDatabase(storage, source, UNCHECKED_FILE_NAME);
  await withConnection(storage, UNCHECKED_FILE_NAME, (copy) => assertIntact(storage, copy));
  await storage.files.rename(UNCHECKED_FILE_NAME, REPLACEMENT_FILE_NAME);
  await installReplacement(storage);
}

/** Finishes a replacement that stopped after the old file was set aside. Returns whether it did. */
export async function resumeReplacement(storage: DatabaseStorage): Promise<boolean> {
  const isInterrupted =
    (await hasContent(storage, REPLACEMENT_FILE_NAME)) &&
    !(await hasContent(storage, DATABASE_FILE_NAME));
  if (isInterrupted) await installReplacement(storage);
  return isInterrupted;
}

async function installReplacement(storage: DatabaseStorage): Promise<void> {
  if (await hasContent(storage, DATABASE_FILE_NAME)) {
    await archiveFile(storage, DATABASE_FILE_NAME, 'damaged', toDayKey(new Date()));
  }
  // SQLite would apply a leftover journal to the new file.
  await deleteDatabase(storage, DATABASE_FILE_NAME);
  await storage.files.rename(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);

  try {
    // The file that was set aside counts towards the quota.
    await deleteExpiredFiles(storage, (await findUsableBackup(storage))?.fileName);
  } catch (error) {
    storage.logger.logError('deleteExpiredFiles', error);
  }
}

async function hasContent({ files }: DatabaseStorage, fileName: string): Promise<boolean> {
  return (await files.list()).some(({ name, byteCount }) => name === fileName && byteCount > 0);
}
