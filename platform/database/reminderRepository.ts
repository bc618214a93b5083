import type { Reminder } from '@/domain/model';
import type { ReminderRepository } from '@/services/reminderRepository';
import type { Database } from './database';

type ReminderRow = Omit<Reminder, 'advance' | 'enabled' | 'notificationIds'> & {
  advance: number;
  enabled: number;
  notificationIds: string;
};

function parseReminderRow(row: ReminderRow): Reminder {
  return {
    ...row,
    advance: row.advance === 1,
    enabled: row.enabled === 1,
    notificationIds: JSON.parse(row.notificationIds),
  } as Reminder;
}

export function createReminderRepository(database: Database): ReminderRepository {
  return {
    async list() {
      const rows = await database.queryRows<ReminderRow>('SELECT * FROM Reminder ORDER BY rowid');
      return rows.map(parseReminderRow);
    },
  };
}
