import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayProgress } from '@/domain/progress';
import { AnimatedDropGraphic } from './AnimatedDropGraphic';
import { AnimatedPercent } from './AnimatedPercent';
import { GoalCelebration } from './GoalCelebration';
import { useWaterMotion } from './useWaterMotion';

interface ProgressDropProps {
  progress: DayProgress;
  height: number;
}

export function ProgressDrop({ progress, height }: ProgressDropProps): ReactNode {
  const motion = useWaterMotion(progress.fraction);
  return (
    <View
      testID="drop"
      accessible
      role="progressbar"
      aria-label="Progress toward today’s goal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress.percent}
    >
      <GoalCelebration isMet={progress.isMet} size={height} />
      <AnimatedDropGraphic motion={motion} height={height} />
      <AnimatedPercent progress={progress} level={motion.level} height={height} />
    </View>
  );
}
