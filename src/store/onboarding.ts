import { EARLIEST_DAY, toTimestamp } from '@/domain/days';
import { createId } from '@/domain/ids';
import type { PermissionStatus, Preferences, Profile, ReminderValues, Unit } from '@/domain/model';
import { createQuickAmounts, QUICK_AMOUNT_PRESETS } from '@/domain/quickAmounts';
import { createReminder } from '@/domain/reminders/schedule';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';

interface OnboardingAnswers extends Pick<Profile, 'name' | 'unit' | 'avatarColor'> {
  goalMl: number;
  /** Selects the quick amounts from `QUICK_AMOUNT_PRESETS`. */
  presetUnit: Unit;
  firstReminder?: ReminderValues;
  shouldRequestPermission: boolean;
}

export function completeOnboarding(
  runtime: Runtime,
  {
    goalMl,
    presetUnit,
    firstReminder,
    shouldRequestPermission,
    ...profileValues
  }: OnboardingAnswers,
): Promise<boolean> {
  const { repository, store } = runtime;
  return attemptTask(
    runtime,
    'completeOnboarding',
    'Couldn’t save your setup. Please try again.',
    async () => {
      const permission = shouldRequestPermission
        ? await requestPermission(runtime)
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
      const reminders = firstReminder ? [createReminder(firstReminder, now)] : [];
      await repository.preferences.put(preferences, reminders);
      store.setState({ ...preferences, reminders });
    },
  );
}

/** A failed request must not block setup: the Reminders tab offers it again. */
function requestPermission({ logger, scheduler }: Runtime): Promise<PermissionStatus> {
  return scheduler.requestPermission().catch((error) => {
    logger.logError('requestPermission', error);
    return DEFAULT_SETTINGS.permission;
  });
}
