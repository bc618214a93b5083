import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { getPercentLevel } from './dropGeometry';
import type { WaterMotion } from './useWaterMotion';

interface AnimatedPercentProps {
  percent: number;
  motion: WaterMotion;
  /** The height of the drop. */
  height: number;
  /** One copy stays on each side of the waterline, and they cross-fade. */
  isSubmerged: boolean;
}

export function AnimatedPercent({
  percent,
  motion: { level, submersion },
  height,
  isSubmerged,
}: AnimatedPercentProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(isSubmerged ? submersion.get() : -submersion.get(), 0),
    transform: [{ translateY: (0.5 - getPercentLevel(level.get(), isSubmerged)) * height }],
  }));
  const fontSize = height * (percent < 1000 ? 0.165 : 0.12);

  return (
    <Animated.View aria-hidden style={[styles.container, animatedStyle]}>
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
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
