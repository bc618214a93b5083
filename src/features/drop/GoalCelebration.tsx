import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { FILL_DURATION_MS } from './useWaterMotion';

const PARTICLE_COUNT = 18;
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const isOuter = index % 2 === 0;
  const distance = isOuter ? 47 : 40;
  return { cx: distance * Math.cos(angle), cy: distance * Math.sin(angle), r: isOuter ? 2.2 : 1.4 };
});

interface GoalCelebrationProps {
  isMet: boolean;
  /** Postpones the celebration. */
  isPaused: boolean;
  size: number;
}

/** Plays once when `isMet` becomes true, but not for a goal that was already met on mount. */
export function GoalCelebration({ isMet, isPaused, size }: GoalCelebrationProps): ReactNode {
  const [shown, setShown] = useState({ isMet, isInitial: true });
  if (!isPaused && isMet !== shown.isMet) setShown({ isMet, isInitial: false });
  return shown.isMet && !shown.isInitial && <ParticleBurst size={size} />;
}

function ParticleBurst({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.8, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.6 + 0.6 * progress.get() }, { rotate: `${20 * progress.get()}deg` }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(
        FILL_DURATION_MS,
        withTiming(1, { duration: 1200, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [progress]);

  return (
    <View testID="goal-celebration" style={styles.container}>
      <Animated.View style={burstStyle}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {PARTICLES.map((particle, index) => (
            <Circle
              key={index}
              {...particle}
              fill={index % 3 === 0 ? palette.accent : palette.waterTop}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
