import type { WaterEntry } from '@/domain/model';
import type { EntryRepository } from '@/services/entryRepository';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

export function createEntryRepository(database: Database): EntryRepository {
  return {
    insert: (entry) =>
      database.runExclusive((connection) => insertRow(connection, 'WaterEntry', entry)),

    update: ({ id, ...columns }) =>
      database.runExclusive((connection) => updateRow(connection, 'WaterEntry', id, columns)),

    delete: (entryIds) =>
      database.runExclusive(async (connection) => {
        const fromClause = 'FROM WaterEntry WHERE id IN (SELECT value FROM json_each(?))';
        const parameters = [JSON.stringify(entryIds)];
        const rows = await connection.getAllAsync<WaterEntry>(`SELECT * ${fromClause}`, parameters);
        await connection.runAsync(`DELETE ${fromClause}`, parameters);
        return rows;
      }),

    listByDay: (dayKey) =>
      database.queryRows('SELECT * FROM WaterEntry WHERE dayKey = ?', [dayKey]),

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
