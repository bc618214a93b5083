import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTabBarClearance } from '@/components/TabBar';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/theme/metrics';

/** Absorbs touches on the tab bar just after a form page closes, because its Save button was there. */
export function DoubleTapGuard(): ReactNode {
  const height = useTabBarClearance();
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(false);
  if (!isFocused && !isActive) setIsActive(true);

  useEffect(() => {
    if (!isFocused || !isActive) return undefined;
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, isActive]);

  return isActive && <View collapsable={false} style={[styles.guard, { height }]} />;
}

const styles = StyleSheet.create({ guard: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
