import type { Device } from '@/services/device';
import { version } from '../package.json';
import { readBrowserLocale } from './browserLocale';
import { usePreviewState } from './previewState';

export function createBrowserDevice(): Device {
  const liveRegion = createLiveRegion();
  return {
    appVersion: version,
    getLocale: readBrowserLocale,
    playHaptic: () => undefined,
    getAccessibleTimeout: async (defaultMs) => defaultMs,
    getChangedTimeZone: () => null,
    restartApp: async () => location.reload(),
    openSystemSettings: async () => usePreviewState.setState({ isSystemSettingsOpen: true }),

    announceMessage(message) {
      liveRegion.ariaLabel = message;
    },

    applyAppearance(appearance, backgroundColor) {
      const { style } = document.documentElement;
      style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
      style.backgroundColor = backgroundColor;
    },

    isInBackground: () => document.visibilityState === 'hidden',

    onPause(listener) {
      document.addEventListener('visibilitychange', () => {
        if (document.visibilityState === 'hidden') listener();
      });
    },

    onResume(listener) {
      document.addEventListener('visibilitychange', () => {
        if (document.visibilityState === 'visible') listener();
      });
      usePreviewState.subscribe((current, previous) => {
        if (previous.isSystemSettingsOpen && !current.isSystemSettingsOpen) listener();
      });
    },
  };
}

function createLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.role = 'log';
  region.dataset.testid = 'announcement';
  return document.body.appendChild(region);
}
