import { toDayKey } from '@/domain/days';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/schedule';
import type { PressEffect, ReminderRepository } from '@/services/reminderRepository';
import { runInTransaction, type SqlConnection } from './connection';
import type { Database } from './database';
import { insertRow } from './rows';

/** Counts days that have a press and ignores the date, so a clock that is ahead prunes nothing. */
const RETAINED_DAY_COUNT = 30;
/** A press is dated no earlier than this day, so a clock that is behind cannot make it look old. */
const MAX_NEW_PRESS_DAY_RANK = 7;

/** The day with a press at `rank`, where 1 is the latest. It is '' if there are fewer days. */
function buildDayAtRank(rank: number): string {
  return `ifnull((
    SELECT DISTINCT dayKey FROM HandledPress ORDER BY dayKey DESC LIMIT 1 OFFSET ${rank - 1}
  ), '')`;
}

const INSERT_PRESS = `
  INSERT INTO HandledPress (id, dayKey) VALUES (?, max(?, ${buildDayAtRank(MAX_NEW_PRESS_DAY_RANK)}))
`;
const DELETE_OLD_PRESSES = `
  DELETE FROM HandledPress WHERE dayKey < ${buildDayAtRank(RETAINED_DAY_COUNT)}
`;
/** A reminder has at most one answered firing ahead of it. */
const DELETE_OLD_ANSWERED_FIRINGS = `
  DELETE FROM AnsweredFiring WHERE entryId NOT IN (
    SELECT entryId FROM AnsweredFiring ORDER BY fireAt DESC LIMIT ${MAX_REMINDER_COUNT}
  )
`;

export function createPressRepository(
  database: Database,
): Pick<ReminderRepository, 'recordPress' | 'prunePresses'> {
  return {
    recordPress: (pressId, effect) =>
      database.runExclusive(async (connection) => {
        // Checked before the transaction, so a repeat succeeds even while writes are failing.
        const matches = await connection.getAllAsync('SELECT id FROM HandledPress WHERE id = ?', [
          pressId,
        ]);
        if (matches.length > 0) return false;

        await runInTransaction(connection, async () => {
          await connection.runAsync(INSERT_PRESS, [pressId, toDayKey(new Date())]);
          await storeEffect(connection, effect);
        });
        return true;
      }),

    prunePresses: () =>
      database.runTransaction(async (connection) => {
        await connection.runAsync(DELETE_OLD_PRESSES, []);
        await connection.runAsync(DELETE_OLD_ANSWERED_FIRINGS, []);
      }),
  };
}

async function storeEffect(connection: SqlConnection, effect: PressEffect): Promise<void> {
  if (effect.kind === 'snooze') {
    if (effect.snooze) await insertRow(connection, 'Snooze', effect.snooze);
    return;
  }
  await insertRow(connection, 'WaterEntry', effect.entry);
  await connection.runAsync('DELETE FROM Snooze WHERE reminderId = ?', [effect.reminderId]);
  if (effect.answeredFiring) await insertRow(connection, 'AnsweredFiring', effect.answeredFiring);
}
