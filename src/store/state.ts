import type { EntryChange } from '@/domain/entries';
import type { DayKey, DeviceLocale, Preferences, Reminder, WaterEntry } from '@/domain/model';
import type { AmountUsage } from '@/domain/preferredAmounts';
import type { ReminderPlan } from '@/domain/reminders/plan';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { OpenFailure } from '@/services/repository';

export type LoadStatus = 'loading' | 'ready' | OpenFailure;

/** A notice replaces the live notice with the same `key`, and no other. */
export type Notice = { key: string } & (
  | { kind: 'logged'; entries: WaterEntry[] }
  | { kind: 'deleted'; entry: WaterEntry }
  | { kind: 'error' | 'info'; message: string }
);

export interface AppState extends Preferences {
  loadStatus: LoadStatus;
  locale: DeviceLocale;
  today: DayKey;
  /** Today's rows as the database has them, unordered. */
  storedTodayEntries: WaterEntry[];
  /** Changes that are already on screen while their writes are in progress, oldest first. */
  pendingEntryChanges: EntryChange[];
  /** Increments when stored entries or goals change, which invalidates query results. */
  historyRevision: number;
  /** The number of consecutive goal-met days that end yesterday. `null` until it is read. */
  streakBeforeToday: number | null;
  amountUsage: AmountUsage[];
  notices: Notice[];
  reminders: Reminder[];
  /** The plan that the system holds, or `null` if nothing could be scheduled. */
  scheduledPlan: ReminderPlan | null;
  /** Reminders for which the latest sync failed. */
  failedReminderIds: string[];
  /** Makes the next sync skip the diff. Set at launch, on resume and after a failed sync. */
  shouldRescheduleAll: boolean;
  /** Changes each time the body of a notification is tapped. */
  lastOpenPressId: string | null;
  /** The latest button press whose failure was reported to the user. */
  lastFailedPressId: string | null;
}

export function createInitialState(locale: DeviceLocale, today: DayKey): AppState {
  return {
    loadStatus: 'loading',
    locale,
    profile: null,
    settings: DEFAULT_SETTINGS,
    goals: [],
    quickAmounts: [],
    today,
    storedTodayEntries: [],
    pendingEntryChanges: [],
    historyRevision: 0,
    streakBeforeToday: null,
    amountUsage: [],
    notices: [],
    reminders: [],
    scheduledPlan: null,
    failedReminderIds: [],
    shouldRescheduleAll: true,
    lastOpenPressId: null,
    lastFailedPressId: null,
  };
}
