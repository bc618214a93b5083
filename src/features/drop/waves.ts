import { DROP_HEIGHT, DROP_WIDTH } from './dropGeometry';

interface Wave {
  surfaceY: number;
  amplitude: number;
  /** In radians. */
  phase: number;
  /** How far the right edge is below the centre. */
  tilt: number;
}

const WAVELENGTH = 150;
const WAVE_SEGMENT_WIDTH = 6;

/** The area under one wave, across the full width of the drop. */
export function buildWavePath({ surfaceY, amplitude, phase, tilt }: Wave): string {
  'worklet';
  let path = `M0 ${DROP_HEIGHT + 1}`;
  for (let x = 0; x <= DROP_WIDTH; x += WAVE_SEGMENT_WIDTH) {
    const waveOffset = amplitude * Math.sin((x / WAVELENGTH) * 2 * Math.PI + phase);
    const tiltOffset = tilt * ((2 * x) / DROP_WIDTH - 1);
    path += `L${x} ${(surfaceY + waveOffset + tiltOffset).toFixed(2)}`;
  }
  return `${path}V${DROP_HEIGHT + 1}Z`;
}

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
/** Waves flatten over this fraction of the height at both ends, so empty is empty and full is full. */
const EDGE_FADE_RANGE = 0.15;

/** The parameters are as in `WaterMotion`. */
export function buildWaterPath(
  shape: WaveShape,
  level: number,
  phase: number,
  turbulence: number,
): string {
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
