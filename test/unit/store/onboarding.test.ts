import { completeOnboarding } from '@/store/onboarding';
import { DEFAULT_NOW } from '../../support/clock';
import { buildOnboardingAnswers } from '../../support/records';
import { launchApp } from './launchApp';

let app;

beforeEach(async () => {
  app = await launchApp({ isOnboarded: false, permission: 'undetermined' });
});

test('a fresh install loads without a profile', () => {
  expect(app.getState()).toMatchObject({ loadStatus: 'ready', profile: null });
});

test('onboarding stores the answers and the defaults', async () => {
  await completeOnboarding(app.runtime, buildOnboardingAnswers({ name: 'Ana', unit: 'oz' }));

  expect(await app.readContents()).toMatchObject({
    profile: { id: 'me', name: 'Ana', unit: 'oz', createdAt: DEFAULT_NOW },
    settings: {
      onboarded: true,
      quietEnabled: true,
      quietStart: '22:00',
      quietEnd: '07:00',
      pauseWhenGoalMet: false,
    },
    goals: [{ goalMl: 2000, effectiveFrom: '2000-01-01' }],
    quickAmounts: [150, 250, 350, 500].map((amountMl) => ({ amountMl })),
    entries: [],
    reminders: [],
  });
});

test.each([
  [true, 'granted'],
  [false, 'undetermined'],
])('shouldRequestPermission=%s stores %s', async (shouldRequestPermission, expected) => {
  await completeOnboarding(app.runtime, buildOnboardingAnswers({ shouldRequestPermission }));

  expect((await app.readContents()).settings.permission).toBe(expected);
});

test('a failed permission request does not block onboarding', async () => {
  jest.spyOn(app.scheduler, 'requestPermission').mockRejectedValue(new Error('unavailable'));
  const answers = buildOnboardingAnswers({ shouldRequestPermission: true });

  expect(await completeOnboarding(app.runtime, answers)).toBe(true);
  expect(app.logger.logError).toHaveBeenCalledWith('requestPermission', new Error('unavailable'));
});
