import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { DROP_PATH, getDropViewport } from './dropGeometry';

const TICK_PATH = 'M52 152L80 180L130 124';

interface DropGlyphProps {
  height: number;
  /** The fraction of the goal, from 0 to 1. At 1 the drop has a tick. */
  fraction: number;
}

/** A small, static, decorative drop. */
export function DropGlyph({ height, fraction }: DropGlyphProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  if (fraction === 1) {
    return (
      <Svg {...getDropViewport(height)}>
        <Path d={DROP_PATH} fill={palette.accent} />
        <Path
          d={TICK_PATH}
          fill="none"
          stroke={palette.onAccent}
          strokeWidth={20}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  // The tip is too thin to show, so a nearly full drop leaves it dry.
  const surfaceOffset = 1 - 0.85 * fraction;
  return (
    <Svg {...getDropViewport(height)}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={surfaceOffset} stopColor={palette.emptyGlyph} />
          <Stop offset={surfaceOffset} stopColor={palette.waterMiddle} />
        </LinearGradient>
      </Defs>
      <Path d={DROP_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
