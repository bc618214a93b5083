import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '@/theme/styles';
import type { WaterMotion } from './useWaterMotion';

const DROPLET_SIZE = 14;
/** As a fraction of the drop's height: just above its tip. */
const START_LEVEL = 1.05;

interface DropletProps {
  motion: WaterMotion;
  /** The height of the drop. */
  height: number;
}

/** Falls from the tip to the water. Invisible at rest. */
export function Droplet({ motion: { fall, level }, height }: DropletProps): ReactNode {
  const styles = useStyles();
  const fallStyle = useAnimatedStyle(() => {
    const dropletLevel = interpolate(
      fall.get(),
      [0, 1],
      [START_LEVEL, Math.max(level.get(), 0.08)],
    );
    return {
      opacity: interpolate(fall.get(), [0, 0.05, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateY: (1 - dropletLevel) * height },
        { scaleY: 1.15 },
        { rotate: '45deg' },
      ],
    };
  });
  return <Animated.View testID="droplet" style={[styles.droplet, fallStyle]} />;
}

const useStyles = createStyleHook((palette) => ({
  // A circle with one square corner, which the rotation points upward.
  droplet: {
    position: 'absolute',
    alignSelf: 'center',
    width: DROPLET_SIZE,
    height: DROPLET_SIZE,
    borderRadius: DROPLET_SIZE / 2,
    borderTopLeftRadius: 1,
    backgroundColor: palette.waterTop,
  },
}));
