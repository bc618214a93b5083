import type { DayKey } from '@/domain/model';
import type { EntryRepository } from './entryRepository';
import type { PreferencesRepository } from './preferencesRepository';
import type { ReminderRepository } from './reminderRepository';
import type { StatisticsRepository } from './statisticsRepository';

export type OpenFailure = 'damaged' | 'newerVersion';

export interface BackupSummary {
  dayKey: DayKey;
  entryCount: number;
}

/**
 * A failure that a retry cannot resolve. Any call may reject with it, because opening does not
 * check every page of the file.
 */
export class RepositoryOpenError extends Error {
  constructor(
    readonly failure: OpenFailure,
    /** What `recover` would restore. */
    readonly backup: BackupSummary | null = null,
    options?: ErrorOptions,
  ) {
    super(`Could not open the database: failure=${failure}`, options);
  }
}

export interface RepositoryLifecycle {
  /** Opens and migrates the database. It may be retried after a failure. */
  open(): Promise<void>;
  /** Resolves once no call is in progress, including calls that are made meanwhile. */
  waitUntilIdle(): Promise<void>;
  /** Writes today's backup, unless it exists. */
  backUp(): Promise<void>;
  /**
   * Checks the whole file on a new connection, and returns whether it needed a repair. Every
   * failed statement does this by itself. `cause` is the error that prompted the check.
   */
  repairIfDamaged(cause: unknown): Promise<boolean>;
  /** Reports damage that cannot be repaired without loss. Calls then reject until `recover`. */
  onDamage(listener: (error: RepositoryOpenError) => void): void;
  /**
   * Sets a damaged database aside and restores the reported backup, or without one starts again.
   * Entries that are still readable are kept.
   */
  recover(): Promise<void>;
}

/** Each call sees all earlier writes and no later one. A write is atomic, and durable once it resolves. */
export interface Repository extends RepositoryLifecycle {
  entries: EntryRepository;
  preferences: PreferencesRepository;
  reminders: ReminderRepository;
  statistics: StatisticsRepository;
}
