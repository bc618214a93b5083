import { expect } from '@playwright/test';

// Direct access to expo-sqlite's files in a browser. Each starts with a header that names its path.
const HEADER_BYTE_COUNT = 4096;

/** Leaves the app, which locks the files, and returns a handle to them by path. */
async function getPoolFiles(page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  return page.evaluateHandle(async (headerByteCount) => {
    const root = await navigator.storage.getDirectory();
    const filesByPath = {};
    for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const header = await (await file.getFile()).slice(0, headerByteCount).text();
      filesByPath[header.split('\0')[0]] = file;
    }
    return filesByPath;
  }, HEADER_BYTE_COUNT);
}

/** A journal exists only while a transaction is in progress. */
export async function hasDatabaseJournal(page) {
  return (await getPoolFiles(page)).evaluate((files) => '/brimful.db-journal' in files);
}

async function writeToDatabase(page, command) {
  const files = await getPoolFiles(page);
  // The app's worker releases its locks shortly after the navigation.
  await expect(() =>
    files.evaluate(async (filesByPath, writeCommand) => {
      const stream = await filesByPath['/brimful.db'].createWritable({ keepExistingData: true });
      await stream.write(writeCommand);
      await stream.close();
    }, command),
  ).toPass();
}

export function truncateDatabase(page, byteCount) {
  return writeToDatabase(page, { type: 'truncate', size: HEADER_BYTE_COUNT + byteCount });
}

export function overwriteDatabase(page, offset, data) {
  return writeToDatabase(page, { type: 'write', position: HEADER_BYTE_COUNT + offset, data });
}
