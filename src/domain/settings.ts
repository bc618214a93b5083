import type { Settings } from './model';

export const DEFAULT_SETTINGS: Settings = {
  quietEnabled: true,
  quietStart: '22:00',
  quietEnd: '07:00',
  permission: 'undetermined',
  onboarded: false,
  appearance: 'system',
  weekStart: null,
  pauseWhenGoalMet: false,
  skipAfterEntry: false,
  exactAlarmsOffered: false,
  suggestedAmountMl: null,
};
