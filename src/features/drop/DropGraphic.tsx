import { type ReactNode, useId } from 'react';
import Animated, { interpolate, useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { DROP_PATH, getDropViewport, HIGHLIGHT_PATH } from './dropGeometry';
import type { WaterMotion } from './useWaterMotion';
import { BACK_WAVE, buildWaterPath, FRONT_WAVE, type WaveShape } from './waves';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DropGraphicProps {
  height: number;
  motion: WaterMotion;
}

export function DropGraphic({ height, motion }: DropGraphicProps): ReactNode {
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
      <Highlight level={motion.level} color={palette.onWater} />
    </Svg>
  );
}

interface WaveProps {
  motion: WaterMotion;
  shape: WaveShape;
  fill: string;
}

function Wave({ motion: { level, phase, turbulence }, shape, fill }: WaveProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    d: buildWaterPath(shape, level.get(), phase.get(), turbulence.get()),
  }));
  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}

/** Fades in once the water covers it. */
function Highlight({ level, color }: { level: WaterMotion['level']; color: string }): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    strokeOpacity: interpolate(level.get(), [0.38, 0.46], [0, 0.4], 'clamp'),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      d={HIGHLIGHT_PATH}
      fill="none"
      stroke={color}
      strokeWidth={6}
      strokeLinecap="round"
    />
  );
}
