import { router } from 'expo-router';
import { Platform } from 'react-native';
import { updateSettings } from '@/store/preferences';
import type { Runtime } from '@/store/runtime';

/** Android 14, which installs an app with exact alarms switched off. */
const FIRST_INEXACT_API_LEVEL = 34;

/** Call after a reminder is saved. Opens the offer once, on the phones that need it. */
export function offerExactAlarms(runtime: Runtime): void {
  const isNeeded = Platform.OS === 'android' && Platform.Version >= FIRST_INEXACT_API_LEVEL;
  if (!isNeeded || runtime.store.getState().settings.exactAlarmsOffered) return;
  router.push('/exact-alarms');
  void updateSettings(runtime, { exactAlarmsOffered: true });
}
