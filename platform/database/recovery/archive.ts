import type { DayKey } from '@/domain/model';
import { DATABASE_FILE_NAME, type DatabaseStorage, type FileInfo } from '../storage';

/** A complete database that is about to take the place of the damaged one. */
export const REPLACEMENT_FILE_NAME = 'replacement.db';

const MAX_BACKUP_COUNT = 5;
/** Android stops backing up an app above 25 MB. The rest is for journals and other app data. */
const MAX_TOTAL_BYTE_COUNT = 24_000_000;

type ArchiveKind = 'backup' | 'damaged';

/** A backup, or a damaged database that was set aside. */
export interface ArchivedFile extends FileInfo {
  /** Orders the files of one kind. Their dates cannot, because the clock may have been wrong. */
  sequenceNumber: number;
  dayKey: DayKey;
}

/** Newest first. */
export function selectArchivedFiles(files: readonly FileInfo[], kind: ArchiveKind): ArchivedFile[] {
  return files
    .flatMap((file) => {
      const [, prefix, digits, dayKey] =
        /^(\w+)-(\d+)-(\d{4}-\d\d-\d\d)\.db$/.exec(file.name) ?? [];
      return prefix === kind && dayKey ? { ...file, sequenceNumber: Number(digits), dayKey } : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Whether `files` prove that an empty database is not a first launch. */
export function hasStoredRecords(files: readonly FileInfo[]): boolean {
  return (
    selectArchivedFiles(files, 'backup').length > 0 ||
    files.some(({ name }) => name === REPLACEMENT_FILE_NAME)
  );
}

/** Makes `fileName` the newest file of its kind. */
export async function archiveFile(
  { files }: DatabaseStorage,
  fileName: string,
  kind: ArchiveKind,
  dayKey: DayKey,
): Promise<void> {
  const [newest] = selectArchivedFiles(await files.list(), kind);
  const sequenceNumber = (newest?.sequenceNumber ?? 0) + 1;
  await files.rename(fileName, `${kind}-${sequenceNumber}-${dayKey}.db`);
}

/**
 * The newest file of each kind always stays. The space left in the quota goes to the other damaged
 * files, and then to the other backups, one for each day.
 */
export function selectExpiredFiles(files: readonly FileInfo[]): FileInfo[] {
  const damagedFiles = selectArchivedFiles(files, 'damaged');
  const allBackups = selectArchivedFiles(files, 'backup');
  const backups = allBackups
    .filter((backup) => backup === allBackups.find(({ dayKey }) => dayKey === backup.dayKey))
    .slice(0, MAX_BACKUP_COUNT);

  const keptFiles = [
    ...files.filter(({ name }) => name === DATABASE_FILE_NAME),
    ...damagedFiles.slice(0, 1),
    ...backups.slice(0, 1),
  ];
  for (const file of [...damagedFiles.slice(1), ...backups.slice(1)]) {
    const usedByteCount = keptFiles.reduce((total, { byteCount }) => total + byteCount, 0);
    if (usedByteCount + file.byteCount <= MAX_TOTAL_BYTE_COUNT) keptFiles.push(file);
  }
  return [...damagedFiles, ...allBackups].filter((file) => !keptFiles.includes(file));
}
