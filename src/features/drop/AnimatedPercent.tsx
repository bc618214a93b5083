import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import type { WaterMotion } from './useWaterMotion';

interface AnimatedPercentProps {
  percent: number;
  motion: WaterMotion;
  /** The height of the drop. */
  height: number;
  /** Which side of the waterline this copy shows on. Two copies stay readable as the water passes. */
  isSubmerged: boolean;
}

export function AnimatedPercent({
  percent,
  motion: { level, textLevel },
  height,
  isSubmerged,
}: AnimatedPercentProps): ReactNode {
  // The clip box moves until one edge is on the waterline, and its content moves back.
  const edge = isSubmerged ? 1 : 0;
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (edge - level.get()) * height }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (0.5 - textLevel.get() - edge + level.get()) * height }],
  }));
  const fontSize = height * (percent < 1000 ? 0.165 : 0.12);

  return (
    <Animated.View aria-hidden style={[styles.clip, clipStyle]}>
      <Animated.View style={[styles.content, contentStyle]}>
        <Text
          variant="figure"
          color={isSubmerged ? 'onWater' : 'accent'}
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {`${percent}%`}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
});
