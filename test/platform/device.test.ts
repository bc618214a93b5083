import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';
import { createDevice } from '../../platform/device/device';
import { flushPromises } from '../support/clock';
import { describeOnPlatform, IS_ANDROID } from './platforms';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const logger = { logError: jest.fn() };
let device;

function setCalendar(overrides) {
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2, ...overrides },
  ]);
}

/** Returns a spy that records the rejection handlers attached to the next result. */
function spyOnRejectionHandlers(mockFunction) {
  const promise = Promise.resolve();
  mockFunction.mockReturnValueOnce(promise);
  return jest.spyOn(promise, 'catch');
}

beforeEach(() => {
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ decimalSeparator: ',', digitGroupingSeparator: '.' }]);
  setCalendar();
  AppState.currentState = 'active';
  device = createDevice(logger);
});

test('appVersion comes from the app config', () => {
  expect(device.appVersion).toBe('2.3.4');
});

describe('getLocale', () => {
  test('returns the current settings', () => {
    setCalendar({ uses24hourClock: false, firstWeekday: 1 });
    expect(device.getLocale()).toEqual({
      uses24HourClock: false,
      isMonthFirst: false,
      weekStart: 0,
      decimalSeparator: ',',
      groupSeparator: '.',
    });
  });

  test.each([
    ['US', true],
    ['GB', false],
  ])('in the region %s, isMonthFirst is %s', (regionCode, expected) => {
    getLocales.mockReturnValue([{ regionCode }]);
    expect(device.getLocale().isMonthFirst).toBe(expected);
  });

  test('has a default for each null field', () => {
    getLocales.mockReturnValue([{ decimalSeparator: null, digitGroupingSeparator: null }]);
    setCalendar({ uses24hourClock: null, firstWeekday: null });
    expect(device.getLocale()).toEqual({
      uses24HourClock: true,
      isMonthFirst: false,
      weekStart: 1,
      decimalSeparator: '.',
      groupSeparator: '',
    });
  });
});

test.each([
  [false, 5000],
  [true, 60_000],
])(
  'with hasScreenReader=%s, a 5 s control stays for %i ms',
  async (hasScreenReader, expectedMs) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(hasScreenReader);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(
      async (timeoutMs) => timeoutMs,
    );
    expect(await device.getAccessibleTimeout(5000)).toBe(expectedMs);
  },
);

describe('time zone', () => {
  test('is reported after the device changes zone', () => {
    setCalendar({ timeZone: 'Asia/Tokyo' });
    expect(device.getChangedTimeZone()).toBe('Asia/Tokyo');
  });

  test('is not reported after a restart, even if Date still uses the old zone', () => {
    setCalendar({ timeZone: 'Asia/Tokyo' });
    expect(createDevice(logger).getChangedTimeZone()).toBeNull();
  });

  test('restartApp reloads in the foreground', async () => {
    await device.restartApp();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('restartApp does not reload in the background', async () => {
    AppState.currentState = 'background';
    await device.restartApp();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

test('onResume reports only a change to the active state', () => {
  const listener = jest.fn();
  device.onResume(listener);
  const [, emitStateChange] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitStateChange(state);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
])('onPause reports a change to the %s state %i times', (state, expectedCount) => {
  const listener = jest.fn();
  device.onPause(listener);
  const [, emitStateChange] = AppState.addEventListener.mock.lastCall;
  emitStateChange(state);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['background', true],
  ['inactive', false],
  ['active', false],
])('isInBackground in the %s state is %s', (state, expected) => {
  AppState.currentState = state;
  expect(device.isInBackground()).toBe(expected);
});

test('announceMessage queues the message for the screen reader', () => {
  device.announceMessage('Goal reached');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Goal reached',
    { queue: true },
  );
});

describe('applyAppearance', () => {
  test.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])('%s sets the color scheme to %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    device.applyAppearance(appearance, '#000000');
    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test('sets the window color', () => {
    device.applyAppearance('light', '#F2F2F7');
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#F2F2F7');
  });

  test('logs a rejection from a missing window', async () => {
    const error = new Error('The current activity is no longer available');
    setBackgroundColorAsync.mockRejectedValueOnce(error);
    device.applyAppearance('light', '#F2F2F7');
    await flushPromises();
    expect(logger.logError).toHaveBeenCalledWith('setBackgroundColor', error);
  });
});

describe('playHaptic', () => {
  test('handles a rejection', () => {
    const catchSpy = spyOnRejectionHandlers(
      IS_ANDROID ? Haptics.performAndroidHapticsAsync : Haptics.impactAsync,
    );
    device.playHaptic('tap');
    expect(catchSpy).toHaveBeenCalledTimes(1);
  });

  describeOnPlatform('ios', () => {
    test('tap is a light impact', () => {
      device.playHaptic('tap');
      expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
    });

    test('success is a success notification', () => {
      device.playHaptic('success');
      expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
    });
  });

  describeOnPlatform('android', () => {
    test.each([
      ['tap', 'virtual-key'],
      ['success', 'long-press'],
    ])('%s is the %s effect', (kind, expectedEffect) => {
      device.playHaptic(kind);
      expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expectedEffect);
    });
  });
});

describe('openSystemSettings', () => {
  test("notifications opens the app's settings", async () => {
    await device.openSystemSettings('notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  describeOnPlatform('android', () => {
    test.each([
      ['exactAlarms', 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'],
      ['battery', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
    ])('%s sends only the intent %s', async (page, expectedAction) => {
      await device.openSystemSettings(page);
      expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction, undefined);
      expect(Linking.openSettings).not.toHaveBeenCalled();
    });

    test("a missing page opens the app's settings", async () => {
      Linking.sendIntent.mockRejectedValueOnce(new Error('No activity resolves the intent'));
      await device.openSystemSettings('exactAlarms');
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
});
