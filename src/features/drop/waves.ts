import { buildWavePath, DROP_HEIGHT } from './dropGeometry';

export interface WaveShape {
  phaseOffset: number;
  /** The two waves travel in opposite directions. */
  direction: 1 | -1;
  /** How far the wave's midline is above the water level. */
  elevation: number;
}

export const FRONT_WAVE: WaveShape = { phaseOffset: 2.9, direction: 1, elevation: 0 };
export const BACK_WAVE: WaveShape = { phaseOffset: 5.6, direction: -1, elevation: 3 };

const REST_AMPLITUDE = 4;
const TURBULENCE_AMPLITUDE = 5;
const TURBULENCE_TILT = 12;
/** Waves flatten over this share of the height at both ends, so empty is empty and full is full. */
const EDGE_FADE_RANGE = 0.15;

/** The parameters are as in `WaterMotion`. The defaults give the water at rest. */
export function buildWaterPath(shape: WaveShape, level: number, phase = 0, turbulence = 0): string {
  'worklet';
  const edgeDistance = Math.max(Math.min(level, 1 - level), 0);
  const edgeFade = Math.min(edgeDistance / EDGE_FADE_RANGE, 1);
  return buildWavePath({
    surfaceY: DROP_HEIGHT * (1 - level) - edgeFade * shape.elevation,
    amplitude: edgeFade * (REST_AMPLITUDE + turbulence * TURBULENCE_AMPLITUDE),
    phase: shape.phaseOffset + shape.direction * phase,
    tilt: edgeFade * turbulence * TURBULENCE_TILT * Math.sin(phase),
  });
}
