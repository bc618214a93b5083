import { memo, type ReactNode, useId } from 'react';
import Animated, { interpolate, useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import {
  buildWavePath,
  DROP_HEIGHT,
  DROP_PATH,
  getDropViewport,
  HIGHLIGHT_PATH,
} from './dropGeometry';
import type { WaterMotion } from './useWaterMotion';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface WaveShape {
  phaseOffset: number;
  /** The two waves travel in opposite directions. */
  direction: 1 | -1;
  restAmplitude: number;
  /** How far the wave's midline is above the water level. */
  elevation: number;
}

const FRONT_WAVE: WaveShape = { phaseOffset: 2.9, direction: 1, restAmplitude: 4, elevation: 0 };
const BACK_WAVE: WaveShape = { phaseOffset: 5.6, direction: -1, restAmplitude: 4, elevation: 3 };

interface DropGraphicProps {
  motion: WaterMotion;
  height: number;
}

export const DropGraphic = memo(function DropGraphic({
  motion,
  height,
}: DropGraphicProps): ReactNode {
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
        <Wave motion={motion} shape={BACK_WAVE} fill={palette.waterMuted} />
        <Wave motion={motion} shape={FRONT_WAVE} fill={`url(#${gradientId})`} />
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
});

interface WaveProps {
  motion: WaterMotion;
  shape: WaveShape;
  fill: string;
}

function Wave({ motion: { level, phase, turbulence }, shape, fill }: WaveProps): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    // Motion fades out at both ends, so that empty is empty and full is full.
    const edgeFade = interpolate(level.get(), [0, 0.15, 0.85, 1], [0, 1, 1, 0], 'clamp');
    const strength = turbulence.get() * edgeFade;
    return {
      d: buildWavePath({
        surfaceY: DROP_HEIGHT * (1 - level.get()) - shape.elevation * edgeFade,
        amplitude: shape.restAmplitude * edgeFade + 5 * strength,
        phase: shape.phaseOffset + shape.direction * phase.get(),
        tilt: 12 * strength * Math.sin(phase.get()),
      }),
    };
  });
  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}
