import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { DROP_PATH, getDropViewport } from './dropGeometry';

interface DropGlyphProps {
  height: number;
  /** The filled fraction of the height, from 0 to 1. */
  fraction?: number;
}

/** A small, static, decorative drop. */
export function DropGlyph({ height, fraction = 1 }: DropGlyphProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Svg aria-hidden {...getDropViewport(height)}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={1 - fraction} stopColor={palette.headerGradient} />
          <Stop offset={1 - fraction} stopColor={palette.waterTop} />
          <Stop offset={1} stopColor={palette.waterBottom} />
        </LinearGradient>
      </Defs>
      <Path d={DROP_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
