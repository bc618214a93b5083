import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the default action of Android's back button while `onBack` is not `null`. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
