import type { DeviceLocale } from '@/domain/model';
import type { Device } from '@/services/device';
import { version } from '../package.json';
import { readDeviceLocale } from '../platform/device/locale';
import { usePreviewState } from './previewState';

export function createBrowserDevice(): Device {
  const liveRegion = createLiveRegion();
  return {
    appVersion: version,
    getLocale: readBrowserLocale,
    playHaptic: () => undefined,
    hasStaleTimeZone: () => false,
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

/** expo-localization reports no clock format in a browser, so it is read from `Intl`. */
function readBrowserLocale(): DeviceLocale {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { ...readDeviceLocale(), uses24HourClock: !hour12 };
}

function createLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.role = 'log';
  region.dataset.testid = 'announcement';
  return document.body.appendChild(region);
}
