import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useTabBarClearance } from '../TabBar';
import { useTopExclusionZone } from './ToastExclusionZone';
import { chooseToastPlacement, type VerticalSpan } from './toastPlacement';

/** Used until the stack has been measured. */
const SINGLE_TOAST_HEIGHT = 76;

/** The toast library shows one view at a time, so that view draws every live toast. */
export function ToastStack({ children }: { children: ReactNode }): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const topOffset = useSafeAreaInsets().top;
  const bottomOffset = useTabBarClearance();
  const isMotionReduced = useReducedMotion();
  const { zone, positionRevision } = useTopExclusionZone();
  const [zoneSpan, setZoneSpan] = useState<VerticalSpan | null>(null);
  const [stackHeight, setStackHeight] = useState(SINGLE_TOAST_HEIGHT);

  // The keyboard fills the space below a form's footer, and the toast library does not avoid it.
  const areaBottom =
    Keyboard.isVisible() && zoneSpan ? zoneSpan.bottom : windowHeight - bottomOffset;
  const { position, maxHeight } = chooseToastPlacement(
    stackHeight,
    { top: topOffset, bottom: areaBottom },
    zone ? zoneSpan : null,
  );

  // A sheet or the keyboard moves a zone without scrolling, so new toasts measure it again too.
  useLayoutEffect(() => {
    zone?.measureInWindow((_x, top, _width, height) => setZoneSpan({ top, bottom: top + height }));
  }, [zone, positionRevision, children]);

  useLayoutEffect(() => {
    Toast.show({
      type: 'stack',
      position,
      topOffset,
      bottomOffset,
      autoHide: false,
      swipeable: false,
      animationConfig: { type: 'timing', duration: isMotionReduced ? 0 : 160 },
    });
  }, [position, topOffset, bottomOffset, isMotionReduced]);

  const renderStack = (): ReactNode => (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setStackHeight(height)}
      style={[styles.stack, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );

  return <Toast config={{ stack: renderStack }} />;
}

const styles = StyleSheet.create({
  stack: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
