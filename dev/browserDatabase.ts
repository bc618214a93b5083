import { createDatabase, type Database } from '../platform/database/database';
import { openExpoConnection } from '../platform/database/expoConnection';
import { injectFaults, isWriteStatement } from '../test/standIns/faultyConnection';
import { usePreviewState } from './previewState';

/** The shipped database, with writes that the control panel can make fail. */
export function createBrowserDatabase(): Database {
  return createDatabase(async () => {
    try {
      const connection = await openExpoConnection();
      return injectFaults(
        connection,
        (sql) => usePreviewState.getState().areWritesFailing && isWriteStatement(sql),
      );
    } catch (error) {
      // The browser gives the database file to one tab at a time.
      if (String(error).includes('NoModificationAllowedError')) {
        usePreviewState.setState({ isOpenInAnotherTab: true });
      }
      throw error;
    }
  });
}
