import { toDayKey } from '@/domain/days';
import { createId } from '@/domain/ids';
import type { Goal, Settings } from '@/domain/model';
import { createQuickAmounts } from '@/domain/quickAmounts';
import type { ProfileChanges } from '@/services/preferencesRepository';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';
import { refreshToday } from './today';

const SAVE_CHANGE_ERROR = 'Couldn’t save that change. Please try again.';

export function updateProfile(runtime: Runtime, changes: ProfileChanges): Promise<boolean> {
  return attemptTask(runtime, SAVE_CHANGE_ERROR, async () => {
    await runtime.repository.preferences.updateProfile(changes);
    runtime.store.setState(({ profile }) => ({ profile: profile && { ...profile, ...changes } }));
  });
}

export function updateSettings(runtime: Runtime, changes: Partial<Settings>): Promise<boolean> {
  return attemptTask(runtime, SAVE_CHANGE_ERROR, async () => {
    await runtime.repository.preferences.updateSettings(changes);
    runtime.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  });
}

/** Applies `goal` from today onward. */
export function setDailyGoal(runtime: Runtime, goal: Goal): Promise<boolean> {
  return attemptTask(runtime, SAVE_CHANGE_ERROR, async () => {
    const now = new Date();
    const period = { ...goal, id: createId(now), effectiveFrom: toDayKey(now) };
    const goals = await runtime.repository.preferences.putGoal(period);
    runtime.store.setState((state) => ({ goals, historyRevision: state.historyRevision + 1 }));
    await refreshToday(runtime);
  });
}

/** `amountsMl` is the complete list, in display order. */
export function setQuickAmounts(runtime: Runtime, amountsMl: readonly number[]): Promise<boolean> {
  return attemptTask(runtime, SAVE_CHANGE_ERROR, async () => {
    const quickAmounts = createQuickAmounts(amountsMl, new Date());
    await runtime.repository.preferences.replaceQuickAmounts(quickAmounts);
    runtime.store.setState({ quickAmounts });
  });
}
