import { type ReactNode, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { DROP_PATH, getDropViewport, HIGHLIGHT_PATH } from './dropGeometry';
import { BACK_WAVE, FRONT_WAVE, type WaveShape } from './waves';

interface DropGraphicProps {
  height: number;
  renderWave: (shape: WaveShape, fill: string) => ReactNode;
}

export function DropGraphic({ height, renderWave }: DropGraphicProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const clipId = useId();
  return (
    <Svg {...getDropViewport(height)}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1="0"
          y1="30"
          x2="0"
          y2="175"
        >
          <Stop offset="0" stopColor={palette.waterTop} />
          <Stop offset="1" stopColor={palette.waterBottom} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Path d={DROP_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={DROP_PATH} fill={palette.accentTint} stroke={palette.waterMuted} strokeWidth={4} />
        {renderWave(BACK_WAVE, palette.waterMuted)}
        {renderWave(FRONT_WAVE, `url(#${gradientId})`)}
      </G>
      <Path
        d={HIGHLIGHT_PATH}
        fill="none"
        stroke={palette.onWater}
        strokeOpacity={0.4}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
