import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { DayProgress } from '@/domain/progress';
import { AnimatedPercent } from './AnimatedPercent';
import { DropGraphic } from './DropGraphic';
import { Droplet } from './Droplet';
import { GoalCelebration } from './GoalCelebration';
import { useWaterMotion } from './useWaterMotion';

/** How far a full drop stretches when a droplet lands, as a fraction of its size. */
const MAX_WOBBLE = 0.05;

interface ProgressDropProps {
  progress: DayProgress;
  totalMl: number;
  height: number;
}

export function ProgressDrop({ progress, totalMl, height }: ProgressDropProps): ReactNode {
  const { fraction, percent, isMet } = progress;
  // The water waits while a sheet or another tab covers it.
  const isPaused = !useIsFocused();
  const motion = useWaterMotion({ fraction, totalMl }, { fraction, totalMl }, isPaused);
  const { level, phase, turbulence } = motion;

  // Waves flatten as the drop fills, so the whole drop wobbles instead.
  const wobbleStyle = useAnimatedStyle(() => {
    const stretch = MAX_WOBBLE * level.get() ** 4 * turbulence.get() * Math.sin(phase.get());
    return { transform: [{ scaleX: 1 + stretch }, { scaleY: 1 - stretch }] };
  });

  return (
    <View
      testID="drop"
      accessible
      role="progressbar"
      aria-label="Progress toward today’s goal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(percent, 100)}
      aria-valuetext={`${percent}%`}
    >
      <GoalCelebration isMet={isMet} isPaused={isPaused} size={height} />
      <Animated.View style={wobbleStyle}>
        <DropGraphic motion={motion} height={height} />
      </Animated.View>
      <Droplet motion={motion} height={height} />
      <AnimatedPercent percent={percent} motion={motion} height={height} isSubmerged={false} />
      <AnimatedPercent percent={percent} motion={motion} height={height} isSubmerged />
    </View>
  );
}
