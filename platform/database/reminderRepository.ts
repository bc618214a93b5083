import { toDayKey } from '@/domain/days';
import type { Reminder } from '@/domain/model';
import type { ReminderRepository, StoredReminder } from '@/services/reminderRepository';
import { runInTransaction, type SqlConnection } from './connection';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

type ReminderRow = Omit<StoredReminder, 'advance' | 'enabled' | 'notificationIds'> & {
  advance: number;
  enabled: number;
  notificationIds: string;
};

function parseReminderRow(row: ReminderRow): StoredReminder {
  return {
    ...row,
    advance: row.advance === 1,
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notificationIds),
  } as StoredReminder;
}

export function insertReminderRow(connection: SqlConnection, reminder: Reminder): Promise<void> {
  return insertRow(connection, 'Reminder', { ...reminder, notificationIds: [] });
}

export function createReminderRepository(database: Database): ReminderRepository {
  return {
    async list() {
      const rows = await database.queryRows<ReminderRow>('SELECT * FROM Reminder ORDER BY rowid');
      return rows.map(parseReminderRow);
    },

    insert: (reminder) =>
      database.runExclusive((connection) => insertReminderRow(connection, reminder)),

    update: (id, changes) =>
      database.runExclusive((connection) => updateRow(connection, 'Reminder', id, changes)),

    delete: (id) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM Snooze WHERE reminderId = ?', [id]);
        await connection.runAsync('DELETE FROM Reminder WHERE id = ?', [id]);
      }),

    listSnoozes: () => database.queryRows('SELECT * FROM Snooze'),

    moveSnooze: (id, fireAt) =>
      database.runExclusive((connection) => updateRow(connection, 'Snooze', id, { fireAt })),

    deleteSnooze: (id) =>
      database.runExclusive(async (connection) => {
        await connection.runAsync('DELETE FROM Snooze WHERE id = ?', [id]);
      }),

    recordPress: (pressId, effect) =>
      database.runExclusive(async (connection) => {
        // Checked before the transaction, so a repeat succeeds even while writes are failing.
        const matches = await connection.getAllAsync('SELECT id FROM HandledPress WHERE id = ?', [
          pressId,
        ]);
        if (matches.length > 0) return false;

        await runInTransaction(connection, async () => {
          await insertRow(connection, 'HandledPress', {
            id: pressId,
            dayKey: toDayKey(new Date()),
          });
          if ('entry' in effect) await insertRow(connection, 'WaterEntry', effect.entry);
          else await insertRow(connection, 'Snooze', effect.snooze);
        });
        return true;
      }),
  };
}
