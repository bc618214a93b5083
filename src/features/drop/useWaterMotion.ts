import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { getSubmersion, getWaterLevel } from './dropGeometry';

const FALL_DURATION_MS = 240;
const RISE_DURATION_MS = 600;
export const FILL_DURATION_MS = FALL_DURATION_MS + RISE_DURATION_MS;
const SETTLE_DURATION_MS = 1500;
const PHASE_TRAVEL = 4 * Math.PI;

export interface WaterState {
  /** The filled fraction, from 0 to 1. */
  fraction: number;
  /** Grows with every entry, including those that `fraction` cannot show. */
  totalMl: number;
}

export interface WaterMotion {
  /** The height of the water as a fraction of the drop's. */
  level: SharedValue<number>;
  /** Moves between the values of `getSubmersion`. */
  submersion: SharedValue<number>;
  /** The horizontal offset of the waves, in radians. */
  phase: SharedValue<number>;
  /** 1 just after a droplet lands, 0 at rest. */
  turbulence: SharedValue<number>;
  /** A droplet's progress from the tip to the water. 1 at rest. */
  fall: SharedValue<number>;
}

/** Animates from `initial` to each new `target`, and then stops. While `isPaused`, it waits. */
export function useWaterMotion(
  initial: WaterState,
  target: WaterState,
  isPaused: boolean,
): WaterMotion {
  const initialLevel = getWaterLevel(initial.fraction);
  const level = useSharedValue(initialLevel);
  const submersion = useSharedValue(getSubmersion(initialLevel));
  const phase = useSharedValue(0);
  const turbulence = useSharedValue(0);
  const fall = useSharedValue(1);
  const shown = useRef({ ...initial, phase: 0 });
  const { fraction, totalMl } = target;

  useEffect(() => {
    const previous = shown.current;
    if (isPaused || (fraction === previous.fraction && totalMl === previous.totalMl)) return;
    shown.current = { fraction, totalMl, phase: previous.phase + PHASE_TRAVEL };

    const hasDroplet = totalMl > previous.totalMl;
    if (hasDroplet) {
      fall.set(0);
      fall.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.in(Easing.quad) }));
    }

    // An animation that is still running continues through the delay, so fast taps never stall it.
    const delayMs = hasDroplet ? FALL_DURATION_MS : 0;
    const rise = { duration: RISE_DURATION_MS, easing: Easing.out(Easing.sin) };
    const settle = { duration: SETTLE_DURATION_MS, easing: Easing.out(Easing.quad) };
    const targetLevel = getWaterLevel(fraction);
    level.set(withDelay(delayMs, withTiming(targetLevel, rise)));
    submersion.set(withDelay(delayMs, withTiming(getSubmersion(targetLevel), rise)));
    phase.set(withDelay(delayMs, withTiming(shown.current.phase, settle)));
    turbulence.set(
      withDelay(
        delayMs,
        withSequence(withTiming(hasDroplet ? 1 : 0.4, { duration: 160 }), withTiming(0, settle)),
      ),
    );
  }, [fraction, totalMl, isPaused, level, submersion, phase, turbulence, fall]);

  return { level, submersion, phase, turbulence, fall };
}
