export const BRITISH_LOCALE = {
  uses24HourClock: true,
  isMonthFirst: false,
  weekStart: 1,
  decimalSeparator: '.',
  groupSeparator: ',',
};
export const AMERICAN_LOCALE = {
  ...BRITISH_LOCALE,
  uses24HourClock: false,
  isMonthFirst: true,
  weekStart: 0,
};
export const GERMAN_LOCALE = { ...BRITISH_LOCALE, decimalSeparator: ',', groupSeparator: '.' };

export function createTestDevice(locale = BRITISH_LOCALE) {
  let resumeListener;
  let pauseListener;
  return {
    appVersion: '1.2.3',
    getLocale: jest.fn(() => locale),
    playHaptic: jest.fn(),
    announceMessage: jest.fn(),
    getAccessibleTimeout: jest.fn(async (defaultMs) => defaultMs),
    applyAppearance: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    getChangedTimeZone: jest.fn(() => null),
    restartApp: jest.fn(async () => {}),
    onResume(listener) {
      resumeListener = listener;
    },
    onPause(listener) {
      pauseListener = listener;
    },
    isInBackground: jest.fn(() => false),
    /** Takes the app out of the foreground. */
    emitPause: () => pauseListener(),
    /** Brings the app to the foreground. */
    emitResume: () => resumeListener(),
  };
}
