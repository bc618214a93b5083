import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import type { Device } from '@/services/device';
import type { Logger } from '@/services/logger';
import { playHaptic } from './haptics';
import { readDeviceLocale } from './locale';
import { openSystemSettings } from './systemSettings';

const SCREEN_READER_TIMEOUT_MS = 60_000;

/** Must be called while the bundle loads, to record the time zone that the runtime started in. */
export function createDevice(logger: Logger): Device {
  // Hermes caches UTC offsets, and React Native never resets that cache. Each runtime records
  // its own zone, so a restart always clears the stale state and cannot loop.
  const launchTimeZone = readTimeZone();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocale: readDeviceLocale,
    playHaptic,
    openSystemSettings,

    // `queue` makes VoiceOver finish its current speech first.
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

    async getAccessibleTimeout(defaultMs) {
      const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
      // Android extends this by its "Time to take action" setting.
      return AccessibilityInfo.getRecommendedTimeoutMillis(
        hasScreenReader ? SCREEN_READER_TIMEOUT_MS : defaultMs,
      );
    },

    applyAppearance(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
      // Android rejects when it has no activity, and therefore no window to color.
      setBackgroundColorAsync(backgroundColor).catch((error) =>
        logger.logError('setBackgroundColor', error),
      );
    },

    onResume(listener) {
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
    },

    onPause(listener) {
      // iOS reports only `inactive` before the user closes the app in the app switcher.
      AppState.addEventListener('change', (state) => {
        if (state !== 'active') listener();
      });
    },

    isInBackground: () => AppState.currentState === 'background',

    getChangedTimeZone() {
      const timeZone = readTimeZone();
      return timeZone === launchTimeZone ? null : timeZone;
    },

    async restartApp() {
      // In the background, Android may have no activity to reload or may be running a task.
      // The zone stays stale, so the next resume restarts the app.
      if (AppState.currentState === 'background') return;
      // iOS would otherwise open the most recent link again.
      clearInitialURL();
      await reloadAppAsync('Time zone changed');
    },
  };
}

function readTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}
