import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
  const isMotionReduced = useReducedMotion();
  useLayoutEffect(() => ToastMessage.show({ bottomOffset }), [bottomOffset]);

  // The store times the toast, because Undo and screen readers change how long it stays.
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="current"
      position="bottom"
      autoHide={false}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 160 }}
    />
  );
}

function CurrentToast(): ReactNode {
  const toast = useAppState((state) => state.toast);
  return <View style={styles.column}>{toast && <ToastCard toast={toast} />}</View>;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.lg },
});
