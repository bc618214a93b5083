import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import type { DayProgress } from '@/domain/progress';
import { AnimatedDropGraphic } from './AnimatedDropGraphic';
import { AnimatedPercent } from './AnimatedPercent';
import { getPercentLevel, getWaterLevel } from './dropGeometry';
import { DropGraphic } from './DropGraphic';
import { GoalCelebration } from './GoalCelebration';
import { PercentText } from './PercentText';
import { useWaterMotion } from './useWaterMotion';
import { buildWaterPath } from './waves';

interface ProgressDropProps {
  progress: DayProgress;
  height: number;
}

export function ProgressDrop(props: ProgressDropProps): ReactNode {
  // Both look the same at rest. The static one keeps Reanimated's start-up out of the first frame.
  const isFirstFrame = useIsFirstFrame();
  return (
    <View
      testID="drop"
      accessible
      role="progressbar"
      aria-label="Progress toward today’s goal"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={props.progress.percent}
    >
      {isFirstFrame ? <StaticDrop {...props} /> : <AnimatedDrop {...props} />}
    </View>
  );
}

function StaticDrop({ progress, height }: ProgressDropProps): ReactNode {
  const level = getWaterLevel(progress.fraction);
  const textLevel = getPercentLevel(level);
  return (
    <>
      <DropGraphic
        height={height}
        renderWave={(shape, fill) => <Path d={buildWaterPath(shape, level)} fill={fill} />}
      />
      <View aria-hidden style={[styles.percent, { top: (0.5 - textLevel) * height, height }]}>
        <PercentText percent={progress.percent} height={height} isSubmerged={textLevel < level} />
      </View>
    </>
  );
}

function AnimatedDrop({ progress, height }: ProgressDropProps): ReactNode {
  const motion = useWaterMotion(progress.fraction);
  return (
    <>
      <GoalCelebration isMet={progress.isMet} size={height} />
      <AnimatedDropGraphic motion={motion} height={height} />
      <AnimatedPercent progress={progress} level={motion.level} height={height} />
    </>
  );
}

const styles = StyleSheet.create({
  percent: { position: 'absolute', width: '100%', justifyContent: 'center' },
});
