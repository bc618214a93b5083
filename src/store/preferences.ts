import { ALL_DAYS, getDayKey, toDayKey } from '@/domain/days';
import { applyGoalChange, findGoalForDay } from '@/domain/goals';
import type { Goal, Preferences, Profile, Settings, Unit } from '@/domain/model';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';
import { selectProfile } from './selectors';
import { refreshToday } from './today';

export const SAVE_CHANGE_ERROR = 'Couldn’t save that change. Please try again.';

export function updateSettings(runtime: Runtime, changes: Partial<Settings>): Promise<boolean> {
  return enqueueChange(runtime, 'updateSettings', async () => {
    await runtime.repository.preferences.updateSettings(changes);
    runtime.store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  });
}

/** For a change that the user did not make. It applies at once, and a failed write is only logged. */
export async function updateSettingsSilently(
  { logger, repository, store }: Runtime,
  operation: string,
  changes: Partial<Settings>,
): Promise<void> {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  await repository.preferences
    .updateSettings(changes)
    .catch((error) => logger.logError(operation, error));
}

export function updateProfile(
  runtime: Runtime,
  changes: Partial<Pick<Profile, 'name' | 'avatarColor'>>,
): Promise<boolean> {
  return enqueueChange(runtime, 'updateProfile', () =>
    putPreferences(runtime, {
      profile: { ...selectProfile(runtime.store.getState()), ...changes },
    }),
  );
}

/** Applies `goalMl` from today onward. */
export function setDailyGoal(runtime: Runtime, goalMl: number): Promise<boolean> {
  return enqueueChange(runtime, 'setDailyGoal', () =>
    putGoalAndUnit(runtime, { goalMl, unit: selectProfile(runtime.store.getState()).unit }),
  );
}

/** The goal keeps its ml, and is judged in `unit` from today onward. */
export function setUnit(runtime: Runtime, unit: Unit): Promise<boolean> {
  return enqueueChange(runtime, 'setUnit', async () => {
    const state = runtime.store.getState();
    if (unit === selectProfile(state).unit) return;
    const { goalMl } = findGoalForDay(state.goals, toDayKey(new Date()));
    await putGoalAndUnit(runtime, { goalMl, unit });
  });
}

/** Must run in `preferencesQueue` if `changes` derives from the state. */
export async function putPreferences(
  { repository, store }: Runtime,
  changes: Partial<Preferences>,
): Promise<void> {
  await repository.preferences.put(changes);
  store.setState(changes);
}

function enqueueChange(
  runtime: Runtime,
  operation: string,
  task: () => Promise<void>,
): Promise<boolean> {
  return attemptTask(runtime, operation, SAVE_CHANGE_ERROR, () =>
    runtime.preferencesQueue.enqueue(task),
  );
}

async function putGoalAndUnit(runtime: Runtime, goal: Goal): Promise<void> {
  const { repository, store } = runtime;
  const now = new Date();
  const dayTotals = await repository.statistics.listDayTotals(ALL_DAYS);
  const profile = selectProfile(store.getState());
  const goals = applyGoalChange(store.getState().goals, goal, {
    now,
    onboardingDay: getDayKey(profile.createdAt),
    loggedDays: dayTotals.map(({ dayKey }) => dayKey),
  });
  await putPreferences(runtime, { profile: { ...profile, unit: goal.unit }, goals });
  store.setState(({ historyRevision }) => ({ historyRevision: historyRevision + 1 }));
  await refreshToday(runtime);
}
