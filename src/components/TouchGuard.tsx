import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** Slightly more than the longest gap that either platform treats as a double tap. */
export const TOUCH_GUARD_DURATION_MS = 350;

const useIsGuardActive = create(() => false);
let releaseTimeout: ReturnType<typeof setTimeout> | undefined;

/** Call when the content changes, so that the second tap of a double tap cannot reach what is new. */
export function absorbTouches(): void {
  useIsGuardActive.setState(true);
  clearTimeout(releaseTimeout);
  releaseTimeout = setTimeout(() => useIsGuardActive.setState(false), TOUCH_GUARD_DURATION_MS);
}

/** Covers its parent after `absorbTouches`. A native modal covers the root's, so it needs its own. */
export function TouchGuard(): ReactNode {
  const isActive = useIsGuardActive();
  if (!isActive) return null;
  return (
    <View
      testID="touch-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
