import type { WaterEntry } from '@/domain/model';
import type { EntryRepository } from '@/services/entryRepository';
import type { SqlConnection } from './connection';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

export function createEntryRepository(database: Database): EntryRepository {
  return {
    insert: (entry) =>
      database.runExclusive((connection) => insertRow(connection, 'WaterEntry', entry)),

    update: ({ id, ...columns }) =>
      database.runExclusive(async (connection) => {
        const previousEntry = await findEntry(connection, id);
        if (!previousEntry) throw new Error(`No entry to update: id=${id}`);
        await updateRow(connection, 'WaterEntry', id, columns);
        return previousEntry;
      }),

    delete: (id) =>
      database.runExclusive(async (connection) => {
        const deletedEntry = await findEntry(connection, id);
        await connection.runAsync('DELETE FROM WaterEntry WHERE id = ?', [id]);
        return deletedEntry;
      }),

    find: (id) => database.runExclusive((connection) => findEntry(connection, id)),

    listByDay: (dayKey) =>
      database.queryRows(
        'SELECT * FROM WaterEntry WHERE dayKey = ? ORDER BY julianday(loggedAt) DESC, id DESC',
        [dayKey],
      ),

    listAmountUsage: ({ firstDay, lastDay }) =>
      database.queryRows(
        `SELECT amountMl, count(*) AS entryCount FROM WaterEntry
         WHERE dayKey BETWEEN ? AND ?
         GROUP BY amountMl
         ORDER BY entryCount DESC, max(dayKey) DESC, max(rowid) DESC`,
        [firstDay, lastDay],
      ),
  };
}

async function findEntry(connection: SqlConnection, id: string): Promise<WaterEntry | null> {
  const [entry] = await connection.getAllAsync<WaterEntry>(
    'SELECT * FROM WaterEntry WHERE id = ?',
    [id],
  );
  return entry ?? null;
}
