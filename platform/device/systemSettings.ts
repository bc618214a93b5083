import { openSettings, sendIntent } from 'expo-linking';
import type { SettingsPage } from '@/services/device';

const ANDROID_INTENT_ACTIONS: Record<Exclude<SettingsPage, 'notifications'>, string> = {
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

export function openSystemSettings(page: SettingsPage): Promise<void> {
  if (page === 'notifications') return openSettings();
  // `sendIntent` rejects if the page is missing, as the exact alarm page is before Android 12.
  return sendIntent(ANDROID_INTENT_ACTIONS[page]).catch(() => openSettings());
}
