import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';

const GRADIENT_HEIGHT = 360;

/** `solidHeight` is the part at the top that has the full colour. */
export function HeaderGradient({ solidHeight }: { solidHeight: number }): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Svg width="100%" height={GRADIENT_HEIGHT} style={styles.gradient}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={solidHeight / GRADIENT_HEIGHT} stopColor={palette.headerGradient} />
          <Stop offset={1} stopColor={palette.page} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ gradient: { position: 'absolute' } });
