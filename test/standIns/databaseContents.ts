import type { GoalPeriod, Preferences, Settings, Unit, WaterEntry } from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { StoredReminder } from '@/services/reminderRepository';
import type { Database } from '../../platform/database/database';
import { createRepository } from '../../platform/database/repository';
import { insertRows, replaceRows } from '../../platform/database/rows';

const ENTRY_COLUMNS = ['id', 'amountMl', 'loggedAt', 'dayKey', 'createdAt', 'updatedAt'] as const;

export interface DatabaseContents extends Omit<Preferences, 'settings'> {
  /** `null` before onboarding. */
  settings: Settings | null;
  entries: WaterEntry[];
  reminders: StoredReminder[];
}

/** Omitted tables are emptied, and omitted columns take their defaults. */
export interface PartialContents extends Partial<Omit<DatabaseContents, 'settings' | 'goals'>> {
  settings?: Partial<Settings> | null;
  /** A goal's unit defaults to the profile's. */
  goals?: (Omit<GoalPeriod, 'unit'> & { unit?: Unit })[];
}

export async function readContents(database: Database): Promise<DatabaseContents> {
  const repository = createRepository(database);
  const preferences = await repository.preferences.get();
  return {
    ...preferences,
    settings: preferences.profile && preferences.settings,
    entries: await database.queryRows('SELECT * FROM WaterEntry ORDER BY rowid'),
    reminders: await repository.reminders.list(),
  };
}

export async function replaceContents(
  database: Database,
  contents: PartialContents,
): Promise<void> {
  const {
    profile = null,
    settings,
    goals = [],
    quickAmounts = [],
    entries = [],
    reminders = [],
  } = contents;
  await database.runTransaction(async (connection) => {
    for (const table of ['Profile', 'WaterEntry', 'Snooze', 'AnsweredFiring', 'HandledPress']) {
      await replaceRows(connection, table, []);
    }
    await replaceRows(connection, 'Reminder', reminders);
    await insertRows(connection, 'WaterEntry', ENTRY_COLUMNS, entries);
  });
  await createRepository(database).preferences.put({
    profile,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    goals: goals.map(({ id, goalMl, effectiveFrom, unit = profile?.unit ?? 'ml' }) => ({
      id,
      goalMl,
      unit,
      effectiveFrom,
    })),
    quickAmounts,
  });
}
