import type { Reminder } from '@/domain/model';
import type {
  ReminderRepository,
  StoredReminder,
  SyncRecords,
} from '@/services/reminderRepository';
import type { SqlConnection, SqlValue } from './connection';
import type { Database } from './database';
import { createPressRepository } from './pressRepository';
import { insertRow, replaceRows, updateRow } from './rows';

const SELECT_REMINDERS = 'SELECT * FROM Reminder ORDER BY rowid';

/** Every sync makes this read, so one statement returns all of it. `?1` is the current instant. */
const SELECT_SYNC_RECORDS = `
  SELECT
    (SELECT json_group_array(
        json_object('id', id, 'reminderId', reminderId, 'dueAt', dueAt, 'fireAt', fireAt)
      ) FROM Snooze) AS snoozes,
    (SELECT json_group_array(
        json_object('entryId', entryId, 'reminderId', reminderId, 'fireAt', fireAt)
      ) FROM AnsweredFiring
      WHERE julianday(fireAt) > julianday(?1)
        AND EXISTS (SELECT 1 FROM WaterEntry WHERE id = entryId)) AS answeredFirings,
    (SELECT loggedAt FROM WaterEntry
      WHERE dayKey >= date(?1, '-1 day') AND julianday(loggedAt) <= julianday(?1, '+1 minute')
      ORDER BY julianday(loggedAt) DESC LIMIT 1) AS latestEntryAt,
    (SELECT json_group_object(id, json(notificationIds)) FROM Reminder) AS notificationIds
`;

interface SyncRecordsRow extends Pick<SyncRecords, 'latestEntryAt'> {
  snoozes: string;
  answeredFirings: string;
  notificationIds: string;
}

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
  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await database.runExclusive((connection) => connection.runAsync(sql, parameters));
  }

  return {
    ...createPressRepository(database),

    async list() {
      const rows = await database.queryRows<ReminderRow>(SELECT_REMINDERS);
      return rows.map(parseReminderRow);
    },

    insert: (reminder) =>
      database.runExclusive((connection) => insertReminderRow(connection, reminder)),

    update: (id, changes) =>
      database.runExclusive((connection) => updateRow(connection, 'Reminder', id, changes)),

    delete: (id) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM Snooze WHERE reminderId = ?', [id]);
        const [row] = await connection.getAllAsync<ReminderRow>(
          'SELECT * FROM Reminder WHERE id = ?',
          [id],
        );
        await connection.runAsync('DELETE FROM Reminder WHERE id = ?', [id]);
        return row ? parseReminderRow(row) : null;
      }),

    // The order is that of the rowids, and a newer row may have taken the deleted one's.
    restore: (reminder, index) =>
      database.runTransaction(async (connection) => {
        const rows = await connection.getAllAsync<ReminderRow>(SELECT_REMINDERS, []);
        const restoredRows = [...rows.slice(0, index), reminder, ...rows.slice(index)];
        await replaceRows(connection, 'Reminder', restoredRows);
      }),

    async readSyncRecords(now) {
      const row = await database.queryRow<SyncRecordsRow>(SELECT_SYNC_RECORDS, [now.toISOString()]);
      return {
        snoozes: JSON.parse(row.snoozes),
        answeredFirings: JSON.parse(row.answeredFirings),
        latestEntryAt: row.latestEntryAt,
        notificationIds: JSON.parse(row.notificationIds),
      };
    },

    updateNotificationIds: (notificationIds) =>
      runStatement(
        'UPDATE Reminder SET notificationIds = value FROM json_each(?) WHERE Reminder.id = key',
        [JSON.stringify(notificationIds)],
      ),

    moveSnooze: (id, fireAt) =>
      runStatement('UPDATE Snooze SET fireAt = ? WHERE id = ?', [fireAt, id]),

    deleteSnooze: (id) => runStatement('DELETE FROM Snooze WHERE id = ?', [id]),
  };
}
