import { toDayKey } from '@/domain/days';
import type { BackupSummary } from '@/services/repository';
import { queryValue, type SqlConnection } from '../connection';
import { readFormatVersion } from '../migrations';
import { copyDatabase, type DatabaseStorage, deleteDatabase, withConnection } from '../storage';
import {
  type ArchivedFile,
  archiveFile,
  REPLACEMENT_FILE_NAME,
  selectArchivedFiles,
  selectExpiredFiles,
} from './archive';
import { assertIntact, findDamage } from './integrity';

/** A copy has this name until it has passed its check, so a kill never leaves a partial backup. */
const UNCHECKED_FILE_NAME = 'backup.tmp';

/** Runs `step` alone on the app's connection. */
type RunStep = <T>(step: (connection: SqlConnection) => Promise<T>) => Promise<T>;

export interface UsableBackup {
  fileName: string;
  summary: BackupSummary;
}

async function listBackups({ files }: DatabaseStorage): Promise<ArchivedFile[]> {
  return selectArchivedFiles(await files.list(), 'backup');
}

/** Does nothing if today has a backup. */
export async function writeDailyBackup(storage: DatabaseStorage, runStep: RunStep): Promise<void> {
  const [newest] = await runStep(() => listBackups(storage));
  if (newest?.dayKey !== toDayKey(new Date())) await writeBackup(storage, runStep);
}

/** Replaces today's backup, if there is one. Older files are deleted only once this one counts. */
export async function writeBackup(storage: DatabaseStorage, runStep: RunStep): Promise<void> {
  const dayKey = toDayKey(new Date());
  await runStep((connection) => copyDatabase(storage, connection, UNCHECKED_FILE_NAME));
  await runStep(async () => {
    try {
      if (!(await checkCopy(storage))) return;
      await archiveFile(storage, UNCHECKED_FILE_NAME, 'backup', dayKey);
      await deleteExpiredFiles(storage);
    } finally {
      await deleteDatabase(storage, UNCHECKED_FILE_NAME);
    }
  });
}

/** Returns whether the copy is worth keeping, and rejects if it is damaged. */
function checkCopy(storage: DatabaseStorage): Promise<boolean> {
  return withConnection(storage, UNCHECKED_FILE_NAME, async (copy) => {
    await assertIntact(storage, copy);
    if ((await countRows(copy, 'WaterEntry')) > 0) return true;
    // A copy without entries never displaces another backup.
    return (await countRows(copy, 'Profile')) > 0 && (await listBackups(storage)).length === 0;
  });
}

export async function deleteExpiredFiles(
  storage: DatabaseStorage,
  protectedFileName?: string,
): Promise<void> {
  // An interrupted repair can leave this behind, and it must not override a newer backup.
  await deleteDatabase(storage, REPLACEMENT_FILE_NAME);
  for (const { name } of selectExpiredFiles(await storage.files.list())) {
    if (name !== protectedFileName) await storage.files.delete(name);
  }
}

/** The newest backup that is still intact. */
export async function findUsableBackup(storage: DatabaseStorage): Promise<UsableBackup | null> {
  for (const { name, dayKey } of await listBackups(storage)) {
    const entryCount = await withConnection(storage, name, async (backup) => {
      const problem = await findDamage(storage, backup);
      if (problem === null && (await readFormatVersion(backup)) > 0) {
        return countRows(backup, 'WaterEntry');
      }
      storage.logger.logError('checkBackup', `fileName=${name}, problem=${problem ?? 'empty'}`);
      return null;
    });
    if (entryCount !== null) return { fileName: name, summary: { dayKey, entryCount } };
  }
  return null;
}

function countRows(connection: SqlConnection, table: string): Promise<number> {
  return queryValue(connection, `SELECT count(*) FROM ${table}`);
}
