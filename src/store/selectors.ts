import { applyEntryChange, sumAmounts } from '@/domain/entries';
import { findGoalForDay, isGoalMet } from '@/domain/goals';
import type { DeviceLocale, Goal, Unit, WaterEntry } from '@/domain/model';
import { type DayProgress, getDayProgress } from '@/domain/progress';
import type { AppState } from './state';

/** The device's conventions, with the user's unit and first day of the week applied. */
export interface DisplayFormat extends DeviceLocale {
  unit: Unit;
}

export function selectUnit(state: AppState): Unit {
  return state.profile?.unit ?? 'ml';
}

export function selectDisplayFormat(state: AppState): DisplayFormat {
  const weekStart = state.settings.weekStart ?? state.locale.weekStart;
  return { ...state.locale, weekStart, unit: selectUnit(state) };
}

/** Includes changes whose writes are still in progress. Unordered. */
export function selectTodayEntries(state: AppState): WaterEntry[] {
  return state.pendingEntryChanges.reduce(
    (entries, change) => applyEntryChange(entries, change, state.today),
    state.storedTodayEntries,
  );
}

export function selectTodayTotal(state: AppState): number {
  return sumAmounts(selectTodayEntries(state));
}

export function selectTodayGoal(state: AppState): Goal {
  return findGoalForDay(state.goals, state.today);
}

export function selectTodayProgress(state: AppState): DayProgress {
  return getDayProgress(selectTodayTotal(state), selectTodayGoal(state), selectUnit(state));
}

export function selectIsTodayMet(state: AppState): boolean {
  return isGoalMet(selectTodayTotal(state), selectTodayGoal(state));
}

export function selectCurrentStreak(state: AppState): number | null {
  if (state.streakBeforeToday === null) return null;
  return state.streakBeforeToday + (selectIsTodayMet(state) ? 1 : 0);
}

export function selectQuickAmountsMl(state: AppState): number[] {
  return state.quickAmounts.map(({ amountMl }) => amountMl);
}

export function selectIsPausedToday(state: AppState): boolean {
  return state.settings.pauseWhenGoalMet && selectIsStoredTotalMet(state);
}

/** Uses stored entries only, so a reminder sync starts after a drink's write and not during its tap. */
export function selectIsStoredTotalMet(state: AppState): boolean {
  return isGoalMet(sumAmounts(state.storedTodayEntries), selectTodayGoal(state));
}
