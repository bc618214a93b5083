import type { GoalPeriod, Preferences, Profile, QuickAmount, Settings } from '@/domain/model';

export type ProfileChanges = Partial<Pick<Profile, 'name' | 'avatarColor' | 'unit'>>;

export interface PreferencesRepository {
  /** Before onboarding, returns no profile and the default settings. */
  get(): Promise<Preferences>;
  /** Replaces the profile, settings, goals and quick amounts in one transaction. */
  put(preferences: Preferences): Promise<void>;
  updateProfile(changes: ProfileChanges): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Inserts or updates the period for its day, deletes later periods and returns all periods. */
  putGoal(period: GoalPeriod): Promise<GoalPeriod[]>;
  replaceQuickAmounts(quickAmounts: readonly QuickAmount[]): Promise<void>;
}
