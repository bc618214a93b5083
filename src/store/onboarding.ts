import { EARLIEST_DAY, toTimestamp } from '@/domain/days';
import { createId } from '@/domain/ids';
import type { Goal, Preferences, Profile } from '@/domain/model';
import { createQuickAmounts, DEFAULT_QUICK_AMOUNTS_ML } from '@/domain/quickAmounts';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';

interface OnboardingAnswers extends Pick<Profile, 'name' | 'unit' | 'avatarColor'> {
  goal: Goal;
  shouldRequestPermission: boolean;
}

export function completeOnboarding(
  runtime: Runtime,
  { goal, shouldRequestPermission, ...profileValues }: OnboardingAnswers,
): Promise<boolean> {
  const { repository, scheduler, store } = runtime;
  return attemptTask(runtime, 'Couldn’t save your setup. Please try again.', async () => {
    // A failed request must not block setup: the Reminders tab offers it again.
    const permission = shouldRequestPermission
      ? await scheduler.requestPermission().catch(() => DEFAULT_SETTINGS.permission)
      : DEFAULT_SETTINGS.permission;

    const now = new Date();
    const preferences: Preferences = {
      profile: { ...profileValues, id: 'me', createdAt: toTimestamp(now) },
      settings: { ...DEFAULT_SETTINGS, permission, onboarded: true },
      goals: [{ ...goal, id: createId(now), effectiveFrom: EARLIEST_DAY }],
      quickAmounts: createQuickAmounts(DEFAULT_QUICK_AMOUNTS_ML, now),
    };
    await repository.preferences.put(preferences);
    store.setState(preferences);
  });
}
