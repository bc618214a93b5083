import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import type { DayProgress } from '@/domain/progress';
import { getPercentLevel, getWaterLevel } from './dropGeometry';
import { PercentText } from './PercentText';

interface AnimatedPercentProps {
  progress: DayProgress;
  level: SharedValue<number>;
  /** The height of the drop. */
  height: number;
}

/** Draws the percent on each side of the waterline, so it stays readable while the water passes. */
export function AnimatedPercent(props: AnimatedPercentProps): ReactNode {
  const targetLevel = getPercentLevel(getWaterLevel(props.progress.fraction));
  const textLevel = useDerivedValue(() => withTiming(targetLevel));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ClippedPercent {...props} textLevel={textLevel} isSubmerged={false} />
      <ClippedPercent {...props} textLevel={textLevel} isSubmerged />
    </View>
  );
}

interface ClippedPercentProps extends AnimatedPercentProps {
  textLevel: DerivedValue<number>;
  isSubmerged: boolean;
}

function ClippedPercent({
  progress,
  level,
  height,
  textLevel,
  isSubmerged,
}: ClippedPercentProps): ReactNode {
  // The clip box moves until one edge is on the waterline, and its content moves back.
  const clipY = useDerivedValue(() => ((isSubmerged ? 1 : 0) - level.get()) * height);
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateY: clipY.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (0.5 - textLevel.get()) * height - clipY.get() }],
  }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[styles.content, contentStyle]}>
        <PercentText percent={progress.percent} height={height} isSubmerged={isSubmerged} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
});
