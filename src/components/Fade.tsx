import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';

interface FadeProps {
  edge: 'top' | 'bottom';
  color: ColorName;
  height: number;
  /** The part of `height`, next to the edge, that is opaque. */
  opaqueHeight: number;
}

/** A band along an edge of its parent that fades from `color` to transparent. */
export function Fade({ edge, color, height, opaqueHeight }: FadeProps): ReactNode {
  const stopColor = usePalette()[color];
  const gradientId = useId();
  const startY = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.band, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={startY} x2={0} y2={1 - startY}>
            <Stop offset={opaqueHeight / height} stopColor={stopColor} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
