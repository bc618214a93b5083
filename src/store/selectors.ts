import { applyEntryChange, type EntryChange } from '@/domain/entries';
import { findGoalForDay } from '@/domain/goals';
import { type Intake, sumEntries } from '@/domain/intake';
import type {
  DayKey,
  DeviceLocale,
  Goal,
  Profile,
  QuickAmount,
  Unit,
  WaterEntry,
  Weekday,
} from '@/domain/model';
import { addAmountUsage, type AmountUsage } from '@/domain/preferredAmounts';
import { type DayProgress, getDayProgress } from '@/domain/progress';
import { memoizeLast } from '@/utils/memoizeLast';
import type { AppState } from './state';

/** The device's conventions, with the user's unit and first day of the week applied. */
export interface DisplayFormat extends DeviceLocale {
  unit: Unit;
}

// Selectors run for every subscriber on every state change, so those that allocate are memoized.
const applyPendingChanges = memoizeLast(
  (entries: WaterEntry[], changes: readonly EntryChange[], today: DayKey) =>
    changes.reduce((result, change) => applyEntryChange(result, change, today), entries),
);
const sumTodayEntries = memoizeLast(sumEntries);
const addTodayUsage = memoizeLast(addAmountUsage);
const getTodayProgress = memoizeLast(getDayProgress);
const listAmounts = memoizeLast((quickAmounts: readonly QuickAmount[]) =>
  quickAmounts.map(({ amountMl }) => amountMl),
);
const createDisplayFormat = memoizeLast(
  (locale: DeviceLocale, weekStart: Weekday, unit: Unit): DisplayFormat => ({
    ...locale,
    weekStart,
    unit,
  }),
);

/** For code that runs only after onboarding. */
export function selectProfile({ profile }: AppState): Profile {
  if (!profile) throw new Error('selectProfile requires a completed onboarding');
  return profile;
}

export function selectUnit(state: AppState): Unit {
  return state.profile?.unit ?? 'ml';
}

export function selectDisplayFormat(state: AppState): DisplayFormat {
  const weekStart = state.settings.weekStart ?? state.locale.weekStart;
  return createDisplayFormat(state.locale, weekStart, selectUnit(state));
}

/** Includes changes whose writes are still in progress. Newest first. */
export function selectTodayEntries(state: AppState): WaterEntry[] {
  return applyPendingChanges(state.storedTodayEntries, state.pendingEntryChanges, state.today);
}

export function selectTodayIntake(state: AppState): Intake {
  return sumTodayEntries(selectTodayEntries(state));
}

/** Most logged first, then most recently logged. */
export function selectAmountUsage(state: AppState): AmountUsage[] {
  return addTodayUsage(state.usageBeforeToday, selectTodayEntries(state));
}

export function selectTodayGoal(state: AppState): Goal {
  return findGoalForDay(state.goals, state.today);
}

export function selectTodayProgress(state: AppState): DayProgress {
  return getTodayProgress(selectTodayIntake(state), selectTodayGoal(state), selectUnit(state));
}

export function selectIsTodayMet(state: AppState): boolean {
  return selectTodayProgress(state).isMet;
}

export function selectCurrentStreak(state: AppState): number {
  return state.streakBeforeToday + (selectIsTodayMet(state) ? 1 : 0);
}

export function selectQuickAmountsMl(state: AppState): number[] {
  return listAmounts(state.quickAmounts);
}
