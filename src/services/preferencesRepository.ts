import type { Preferences, Reminder, Settings } from '@/domain/model';

export interface PreferencesRepository {
  /** Before onboarding, returns no profile and the default settings. */
  get(): Promise<Preferences>;
  /** Replaces each part that `changes` contains and inserts `newReminders`, in one transaction. */
  put(changes: Partial<Preferences>, newReminders?: readonly Reminder[]): Promise<void>;
  /** Sets only the given fields. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
