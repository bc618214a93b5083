import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/palettes';

interface DropPercentProps {
  percent: number;
  level: SharedValue<number>;
  /** The height of the drop. */
  height: number;
}

/** Draws the percent twice: the light copy is clipped to the area below the waterline. */
export function DropPercent({ percent, level, height }: DropPercentProps): ReactNode {
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - level.get()) * height }],
  }));
  const counterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (level.get() - 1) * height }],
  }));

  const renderPercent = (color: ColorName): ReactNode => (
    <Text
      variant="figure"
      color={color}
      isCentered
      isTabular
      allowFontScaling={false}
      style={{ marginTop: height * 0.52, fontSize: height * 0.175, lineHeight: height * 0.22 }}
    >
      {`${percent}%`}
    </Text>
  );

  return (
    <View aria-hidden style={styles.layer}>
      {renderPercent('text')}
      <Animated.View style={[styles.layer, clipStyle]}>
        <Animated.View style={[styles.layer, counterStyle]}>
          {renderPercent('onWater')}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, overflow: 'hidden' } });
