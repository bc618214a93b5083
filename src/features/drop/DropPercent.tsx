import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { getPercentLevel, getWaterLevel } from './dropGeometry';

interface DropPercentProps {
  percent: number;
  level: SharedValue<number>;
  /** The height of the drop. */
  height: number;
}

/** Draws the percent on each side of the waterline, so it stays readable while the water passes. */
export function DropPercent(props: DropPercentProps): ReactNode {
  const targetLevel = getPercentLevel(getWaterLevel(props.percent / 100));
  const textLevel = useDerivedValue(() => withTiming(targetLevel));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ClippedPercent {...props} textLevel={textLevel} isSubmerged={false} />
      <ClippedPercent {...props} textLevel={textLevel} isSubmerged />
    </View>
  );
}

interface ClippedPercentProps extends DropPercentProps {
  textLevel: DerivedValue<number>;
  isSubmerged: boolean;
}

function ClippedPercent({
  percent,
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
        <Text
          variant="figure"
          color={isSubmerged ? 'onWater' : 'accent'}
          isCentered
          isTabular
          allowFontScaling={false}
          style={{ fontSize: height * 0.175, lineHeight: height * 0.22 }}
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
