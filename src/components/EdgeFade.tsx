import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  color: ColorName;
  /** The distance from the edge at which the fade is fully transparent. */
  height: number;
  /** The part of `height` over which it fades. */
  fadeHeight: number;
}

/** Hides scrolled content along an edge of its parent. A shadow draws the gradient in one view. */
export function EdgeFade({ edge, color, height, fadeHeight }: EdgeFadeProps): ReactNode {
  const shadowColor = usePalette()[color];
  const radius = fadeHeight / 2;
  const shadow = {
    offsetX: 0,
    offsetY: 0,
    blurRadius: radius,
    spreadDistance: radius,
    color: shadowColor,
  };
  return (
    <View
      style={[
        styles.band,
        styles[edge],
        { height: height - fadeHeight, backgroundColor: shadowColor, boxShadow: [shadow] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
