import { EARLIEST_DAY, toTimestamp } from '@/domain/days';
import { createId } from '@/domain/ids';
import type { Preferences, Profile, Unit } from '@/domain/model';
import { createQuickAmounts, QUICK_AMOUNT_PRESETS } from '@/domain/quickAmounts';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';

interface OnboardingAnswers extends Pick<Profile, 'name' | 'unit' | 'avatarColor'> {
  goalMl: number;
  /** Selects the quick amounts from `QUICK_AMOUNT_PRESETS`. */
  presetUnit: Unit;
  shouldRequestPermission: boolean;
}

export function completeOnboarding(
  runtime: Runtime,
  { goalMl, presetUnit, shouldRequestPermission, ...profileValues }: OnboardingAnswers,
): Promise<boolean> {
  const { repository, scheduler, store } = runtime;
  return attemptTask(
    runtime,
    'completeOnboarding',
    'Couldn’t save your setup. Please try again.',
    async () => {
      // A failed request must not block setup: the Reminders tab offers it again.
      const permission = shouldRequestPermission
        ? await scheduler.requestPermission().catch(() => DEFAULT_SETTINGS.permission)
        : DEFAULT_SETTINGS.permission;

      const now = new Date();
      const preferences: Preferences = {
        profile: { ...profileValues, id: 'me', createdAt: toTimestamp(now) },
        settings: { ...DEFAULT_SETTINGS, permission, onboarded: true },
        goals: [
          { id: createId(now), goalMl, unit: profileValues.unit, effectiveFrom: EARLIEST_DAY },
        ],
        quickAmounts: createQuickAmounts(QUICK_AMOUNT_PRESETS[presetUnit], now),
      };
      await repository.preferences.put(preferences);
      store.setState(preferences);
    },
  );
}
