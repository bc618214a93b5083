import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { DropGraphic } from './DropGraphic';
import type { WaterMotion } from './useWaterMotion';
import { buildWaterPath, type WaveShape } from './waves';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedDropGraphicProps {
  motion: WaterMotion;
  height: number;
}

export function AnimatedDropGraphic({ motion, height }: AnimatedDropGraphicProps): ReactNode {
  return (
    <DropGraphic
      height={height}
      renderWave={(shape, fill) => <Wave motion={motion} shape={shape} fill={fill} />}
    />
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
