import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyleHook, usePalette } from '@/theme/styles';

const GRADIENT_HEIGHT = 360;
/** Solid colour above the gradient, visible while iOS overscrolls. */
const OVERSCROLL_HEIGHT = 600;

export function HeaderGradient(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.overscroll} />
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.headerGradient} />
            <Stop offset="1" stopColor={palette.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { position: 'absolute', top: -OVERSCROLL_HEIGHT, left: 0, right: 0 },
  overscroll: { height: OVERSCROLL_HEIGHT, backgroundColor: palette.headerGradient },
}));
