import { toDayKey } from '@/domain/days';
import type { EntryChange } from '@/domain/entries';
import type { DayKey, DeviceLocale, Preferences, WaterEntry } from '@/domain/model';
import type { AmountUsage } from '@/domain/preferredAmounts';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { DayTotal } from '@/domain/statistics';
import { INITIAL_LOAD_STATE, type LoadState } from './loadState';
import { INITIAL_REMINDER_STATE, type ReminderState } from './reminders/state';
import type { Toast } from './toasts';

/** Earlier days are summarized apart from today's entries, so a quick add needs no read. */
export interface TodayState {
  today: DayKey;
  /** Today's rows as the database has them, newest first. */
  storedTodayEntries: WaterEntry[];
  /** The number of consecutive goal-met days that end yesterday. */
  streakBeforeToday: number;
  usageBeforeToday: AmountUsage[];
  /** The `RECENT_DAY_COUNT` days before today, without those that have no entries. */
  recentDayTotals: DayTotal[];
}

export interface AppState extends LoadState, Preferences, TodayState, ReminderState {
  locale: DeviceLocale;
  /** The time at the latest minute boundary or resume. */
  nowMs: number;
  /** Changes that are already on screen while their writes are in progress, oldest first. */
  pendingEntryChanges: EntryChange[];
  /** Increments when stored entries or goals change, which invalidates query results. */
  historyRevision: number;
  toast: Toast | null;
}

export function createInitialState(locale: DeviceLocale, now: Date): AppState {
  return {
    ...INITIAL_LOAD_STATE,
    ...INITIAL_REMINDER_STATE,
    locale,
    nowMs: now.getTime(),
    profile: null,
    settings: DEFAULT_SETTINGS,
    goals: [],
    quickAmounts: [],
    today: toDayKey(now),
    storedTodayEntries: [],
    streakBeforeToday: 0,
    usageBeforeToday: [],
    recentDayTotals: [],
    pendingEntryChanges: [],
    historyRevision: 0,
    toast: null,
  };
}
