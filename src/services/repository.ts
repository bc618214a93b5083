import type { EntryRepository } from './entryRepository';
import type { PreferencesRepository } from './preferencesRepository';
import type { ReminderRepository } from './reminderRepository';
import type { StatisticsRepository } from './statisticsRepository';

export type OpenFailure = 'unavailable' | 'damaged' | 'newerVersion';

/** A read also rejects with `damaged`, because opening does not check every page of the file. */
export class RepositoryOpenError extends Error {
  constructor(
    readonly failure: OpenFailure,
    options?: ErrorOptions,
  ) {
    super(`Could not open the database: failure=${failure}`, options);
  }
}

/** Each call sees all earlier writes and no later one. A write is atomic, and durable once it resolves. */
export interface Repository {
  /** Opens and migrates the database. Rejects with `RepositoryOpenError`, and may be retried. */
  open(): Promise<void>;
  /** Resolves once no call is in progress, including calls that are made meanwhile. */
  waitUntilIdle(): Promise<void>;
  entries: EntryRepository;
  preferences: PreferencesRepository;
  reminders: ReminderRepository;
  statistics: StatisticsRepository;
}
