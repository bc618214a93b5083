import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_PROJECTION_S = 0.04;
const SLIDE_TIMING = { duration: 160 };
/** A deleted item that is still mounted by then was restored before its list reloaded. */
const UNMOUNT_TIMEOUT_MS = 1000;

interface SwipeToDeleteProps {
  /** Resolves to `false` if the item still exists, which slides it back. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function deleteItem(): Promise<void> {
    const isDeleted = await onDelete();
    offset.set(withDelay(isDeleted ? UNMOUNT_TIMEOUT_MS : 0, withTiming(0, SLIDE_TIMING)));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * FLICK_PROJECTION_S);
      const shouldDelete = isCompleted && distance > DELETE_DISTANCE;
      offset.set(withTiming(shouldDelete ? -MAX_CONTENT_WIDTH : 0, SLIDE_TIMING));
      if (shouldDelete) scheduleOnRN(deleteItem);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        {children}
        <View style={styles.action}>
          <Icon name="trash-outline" size={22} color="danger" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Outside the row's right edge, where the list clips it until the row slides.
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: MAX_CONTENT_WIDTH,
    justifyContent: 'center',
    paddingLeft: SPACING.xl,
    backgroundColor: palette.dangerTint,
  },
}));
