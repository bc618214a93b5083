import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticKind } from '@/services/device';

type HapticEffects = Record<HapticKind, () => Promise<void>>;

const IOS_EFFECTS: HapticEffects = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** These exist on every Android version, and obey the system's touch feedback setting. */
const ANDROID_EFFECTS: HapticEffects = {
  tap: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  success: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

export function playHaptic(kind: HapticKind): void {
  const effects = Platform.OS === 'android' ? ANDROID_EFFECTS : IOS_EFFECTS;
  // Haptics only accompany an action, so a rejection is not reported.
  effects[kind]().catch(() => undefined);
}
