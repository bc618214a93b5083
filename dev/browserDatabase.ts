import type { SqlConnection } from '../platform/database/connection';
import { createDatabase, type Database } from '../platform/database/database';
import {
  injectFaults,
  isWriteStatement,
  wrapDatabaseConnections,
} from '../test/standIns/faultyConnection';
import { BROWSER_DATABASE_FILES } from './browserFiles';
import { BROWSER_LOGGER } from './browserLogger';
import { usePreviewState } from './previewState';

/** The shipped database, with writes that the control panel can make fail. */
export function createBrowserDatabase(): Database {
  const files = wrapDatabaseConnections(
    { ...BROWSER_DATABASE_FILES, open: openFile },
    (connection) =>
      injectFaults(
        connection,
        (sql) => usePreviewState.getState().areWritesFailing && isWriteStatement(sql),
      ),
  );
  return createDatabase(files, BROWSER_LOGGER);
}

async function openFile(name: string): Promise<SqlConnection> {
  try {
    return await BROWSER_DATABASE_FILES.open(name);
  } catch (error) {
    // The browser gives the database file to one tab at a time.
    if (String(error).includes('NoModificationAllowedError')) {
      usePreviewState.setState({ isOpenInAnotherTab: true });
    }
    throw error;
  }
}
