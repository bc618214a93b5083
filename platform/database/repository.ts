import type { Repository } from '@/services/repository';
import type { Database } from './database';
import { createEntryRepository } from './entryRepository';
import { createPreferencesRepository } from './preferencesRepository';
import { createReminderRepository } from './reminderRepository';
import { createStatisticsRepository } from './statisticsRepository';

export function createRepository(database: Database): Repository {
  return {
    open: database.open,
    waitUntilIdle: database.waitUntilIdle,
    backUp: database.backUp,
    repairIfDamaged: database.repairIfDamaged,
    onDamage: database.onDamage,
    recover: database.recover,
    entries: createEntryRepository(database),
    preferences: createPreferencesRepository(database),
    reminders: createReminderRepository(database),
    statistics: createStatisticsRepository(database),
  };
}
