import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { getWaterLevel } from './dropGeometry';

const RISE_SPRING = { duration: 700, dampingRatio: 0.55 };
const DRAIN_TIMING = { duration: 600, easing: Easing.inOut(Easing.cubic) };
const SETTLE_TIMING = { duration: 1500, easing: Easing.out(Easing.quad) };
const PHASE_TRAVEL = 4 * Math.PI;

export interface WaterMotion {
  /** The height of the water as a fraction of the drop's. */
  level: SharedValue<number>;
  /** The horizontal offset of the waves, in radians. */
  phase: SharedValue<number>;
  /** 1 just after a change, 0 at rest. */
  turbulence: SharedValue<number>;
}

/** Animates on each change and then stops. */
export function useWaterMotion(fraction: number, initialFraction = fraction): WaterMotion {
  const level = useSharedValue(getWaterLevel(initialFraction));
  const phase = useSharedValue(0);
  const turbulence = useSharedValue(0);
  const previousFraction = useRef(initialFraction);

  useEffect(() => {
    if (fraction === previousFraction.current) return;
    const isRising = fraction > previousFraction.current;
    previousFraction.current = fraction;

    const target = getWaterLevel(fraction);
    level.set(isRising ? withSpring(target, RISE_SPRING) : withTiming(target, DRAIN_TIMING));
    phase.set(withTiming(phase.get() + PHASE_TRAVEL, SETTLE_TIMING));
    turbulence.set(
      withSequence(withTiming(isRising ? 1 : 0.4, { duration: 140 }), withTiming(0, SETTLE_TIMING)),
    );
  }, [fraction, level, phase, turbulence]);

  return { level, phase, turbulence };
}
