import { shiftDay } from '@/domain/days';
import { DATABASE_FILE_NAME } from '../../platform/database/storage';
import { buildEntry } from './records';

export const PAGE_SIZE = 4096;
/** The first byte of a page that holds a table's rows. */
const TABLE_LEAF_TYPE = 0x0d;

/** Ten entries a day, ending on 20 January 2027. About thirty fit on a page. */
export function buildHistory(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => {
    const dayKey = shiftDay('2027-01-20', -Math.floor((entryCount - 1 - index) / 10));
    return buildEntry(100 + (index % 300), `${dayKey}T1${index % 10}:00:00.000+01:00`);
  });
}

/** `changeBytes` receives the bytes of the file and returns the new ones. */
export function editFile({ files }, changeBytes, fileName = DATABASE_FILE_NAME) {
  files.writeBytes(fileName, changeBytes(files.readBytes(fileName)));
}

export function truncateFile(installation, byteCount, fileName) {
  editFile(installation, (bytes) => bytes.slice(0, byteCount), fileName);
}

/** Pages are numbered from 1. */
export function overwritePage(installation, pageNumber, value = 0xff) {
  editFile(installation, (bytes) =>
    bytes.fill(value, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
  );
}

export function runSql({ files }, sql) {
  return files.getDatabase(DATABASE_FILE_NAME).exec(sql)[0]?.values.flat();
}

/** `name` is that of a table or an index. */
export function findRootPage(installation, name) {
  return runSql(installation, `SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`)[0];
}

export function overwriteRootPage(installation, name) {
  overwritePage(installation, findRootPage(installation, name));
}

/** The page of the WaterEntry table that holds `entry`. */
export function findEntryPage({ files }, { loggedAt, dayKey }) {
  const bytes = Buffer.from(files.readBytes(DATABASE_FILE_NAME));
  const pages = Array.from({ length: bytes.length / PAGE_SIZE }, (_, index) =>
    bytes.subarray(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
  );
  return (
    1 + pages.findIndex((page) => page[0] === TABLE_LEAF_TYPE && page.includes(loggedAt + dayKey))
  );
}
