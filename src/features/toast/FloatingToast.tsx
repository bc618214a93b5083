import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import ToastMessage from 'react-native-toast-message';
import { useTabBarClearance } from '@/components/TabBar';
import { useAppState } from '@/store/hooks';
import { MAX_CONTENT_WIDTH, SPACING, TOAST_GAP } from '@/theme/metrics';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG = { current: () => <CurrentToast /> };

/** The toast above the tab bar. It is hidden while a sheet or form covers the tabs. */
export function FloatingToast(): ReactNode {
  const hasToast = useAppState((state) => state.toast !== null);
  const isFocused = useIsFocused();
  return hasToast && isFocused && <ToastPresenter />;
}

function ToastPresenter(): ReactNode {
  const bottomOffset = useTabBarClearance() + TOAST_GAP;
  useLayoutEffect(() => ToastMessage.show({ bottomOffset }), [bottomOffset]);

  // The store times the toast, because Undo and screen readers change how long it stays.
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="current"
      position="bottom"
      autoHide={false}
      swipeable={false}
      // The library's slide crosses the tab bar, and runs on the JavaScript thread on Android.
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

function CurrentToast(): ReactNode {
  const toast = useAppState((state) => state.toast);
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: 120 })), [opacity]);
  return (
    <Animated.View style={[styles.column, { opacity }]}>
      {toast && <ToastCard toast={toast} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.lg },
});
