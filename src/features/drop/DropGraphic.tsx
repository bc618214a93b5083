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
  /** The amplitude at rest for each of `AMPLITUDE_LEVELS`. */
  restAmplitudes: number[];
}

const AMPLITUDE_LEVELS = [0, 0.15, 0.27, 0.47, 0.56, 0.85, 1];

// The front wave is nearly flat where it crosses the percent, whose colour changes along a line.
const FRONT_WAVE: WaveShape = {
  phaseOffset: 2.9,
  direction: 1,
  restAmplitudes: [0, 3, 0.4, 0.4, 3.5, 3, 0],
};
const BACK_WAVE: WaveShape = {
  phaseOffset: 5.6,
  direction: -1,
  restAmplitudes: [0, 5, 7, 7, 7, 5, 0],
};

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
    const edgeFade = interpolate(level.get(), [0, 0.08, 0.92, 1], [0, 1, 1, 0], 'clamp');
    const strength = turbulence.get() * edgeFade;
    const restAmplitude = interpolate(level.get(), AMPLITUDE_LEVELS, shape.restAmplitudes, 'clamp');
    return {
      d: buildWavePath({
        surfaceY: DROP_HEIGHT * (1 - level.get()),
        amplitude: restAmplitude + 6 * strength,
        phase: shape.phaseOffset + shape.direction * phase.get(),
        tilt: 12 * strength * Math.sin(phase.get()),
      }),
    };
  });
  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}
