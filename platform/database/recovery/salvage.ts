import type { WaterEntry } from '@/domain/model';
import { FORMAT_VERSION, readFormatVersion } from '../migrations';
import { copyTables, listRecordTables, type Transfer } from './records';

const MAX_BATCH_SIZE = 1024;
/** Each step across unreadable rows is this much longer than the one before. */
const STEP_GROWTH = 1.05;
/** At this step, two million consecutive rows have been unreadable, and none is left to find. */
const MAX_STEP = 100_000;

const SELECT_ENTRIES = `
  SELECT rowid AS rowId, id, amountMl, loggedAt, dayKey, createdAt, updatedAt
  FROM WaterEntry WHERE rowid >= ? ORDER BY rowid LIMIT ?
`;

/** OR IGNORE skips a garbled row that fails a constraint, and WHERE one that it would not catch. */
const MERGE_ENTRIES = `
  INSERT OR IGNORE INTO WaterEntry (id, amountMl, loggedAt, dayKey, createdAt, updatedAt)
    SELECT
      value ->> 'id', value ->> 'amountMl', value ->> 'loggedAt',
      value ->> 'dayKey', value ->> 'createdAt', value ->> 'updatedAt'
    FROM json_each(?)
    WHERE typeof(value ->> 'amountMl') = 'integer' AND julianday(value ->> 'loggedAt') NOT NULL
  ON CONFLICT (id) DO UPDATE
    SET (amountMl, loggedAt, dayKey, updatedAt) =
      (excluded.amountMl, excluded.loggedAt, excluded.dayKey, excluded.updatedAt)
    WHERE julianday(excluded.updatedAt) > julianday(updatedAt)
`;

type EntryRow = WaterEntry & { rowId: number };
type ReadResult = { rows: EntryRow[] } | { error: unknown };

/** Adds each readable entry of `source` to `target`, or updates it there if it was edited later. */
export async function salvageEntries(transfer: Transfer): Promise<void> {
  let firstRowId: number | null = 1;
  let batchSize = MAX_BATCH_SIZE;
  while (firstRowId !== null) {
    const result = await readEntries(transfer, firstRowId, batchSize);
    if ('rows' in result) {
      await transfer.target.runAsync(MERGE_ENTRIES, [JSON.stringify(result.rows)]);
      const lastRow = result.rows.at(-1);
      firstRowId = lastRow ? lastRow.rowId + 1 : null;
    } else if (batchSize > 1) {
      // A failed read returns nothing, not even the rows before the damage.
      batchSize /= 2;
    } else {
      transfer.logger.logError('salvageEntries', result.error);
      firstRowId = await findNextReadableRowId(transfer, firstRowId);
      batchSize = MAX_BATCH_SIZE;
    }
  }
}

async function readEntries(
  { source }: Transfer,
  firstRowId: number,
  maxRowCount: number,
): Promise<ReadResult> {
  try {
    const rows = await source.getAllAsync<EntryRow>(SELECT_ENTRIES, [firstRowId, maxRowCount]);
    // The scan continues after the last row, so a garbled rowid could make it loop.
    if (rows.some(({ rowId }) => rowId < firstRowId || !Number.isSafeInteger(rowId))) {
      throw new Error(`Invalid rowid: firstRowId=${firstRowId}`);
    }
    return { rows };
  } catch (error) {
    return { error };
  }
}

async function findNextReadableRowId(
  transfer: Transfer,
  unreadableRowId: number,
): Promise<number | null> {
  let lastUnreadableRowId = unreadableRowId;
  let step = 1;
  while (step < MAX_STEP) {
    const rowId = lastUnreadableRowId + Math.floor(step);
    if ('error' in (await readEntries(transfer, rowId, 1))) {
      lastUnreadableRowId = rowId;
      step *= STEP_GROWTH;
    } else if (rowId === lastUnreadableRowId + 1) {
      return rowId;
    } else {
      // The step may have passed readable rows.
      step = 1;
    }
  }
  return null;
}

/** Takes the profile, goals, reminders and settings from `source` if all of them are readable. */
export async function salvagePreferences(transfer: Transfer): Promise<void> {
  try {
    if ((await readFormatVersion(transfer.source)) !== FORMAT_VERSION) return;
    const tables = await listRecordTables(transfer.target);
    await copyTables(
      transfer,
      tables.filter((table) => table !== 'WaterEntry'),
    );
  } catch (error) {
    transfer.logger.logError('salvagePreferences', error);
  }
}
