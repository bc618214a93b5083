export const DROP_WIDTH = 180;
export const DROP_HEIGHT = 240;

/** Fills a `DROP_WIDTH` × `DROP_HEIGHT` box: a circle of radius 90 under a rounded tip. */
export const DROP_PATH =
  'M82.6 3.8Q90 -3.8 97.4 3.8C123 36 180 92 180 150A90 90 0 0 1 0 150C0 92 57 36 82.6 3.8Z';

export const HIGHLIGHT_PATH = 'M20 158A70.5 70.5 0 0 0 52 209.4';

/** Svg props for a drop of the given height. The width is rounded up so that no edge is cut. */
export function getDropViewport(height: number): {
  width: number;
  height: number;
  viewBox: string;
} {
  const width = Math.ceil((height * DROP_WIDTH) / DROP_HEIGHT);
  return { width, height, viewBox: `0 0 ${DROP_WIDTH} ${DROP_HEIGHT}` };
}

/** The outline is so narrow at both ends that a strictly linear 1% or 99% would be invisible. */
const LOW_END = { fraction: 0.1, minLevel: 0.035 };
const HIGH_END = { fraction: 0.88, maxLevel: 0.93 };

/** The height of the water as a fraction of the drop's. It equals `fraction` except near the ends. */
export function getWaterLevel(fraction: number): number {
  if (fraction <= 0) return 0;
  if (fraction >= 1) return 1;
  if (fraction < LOW_END.fraction) {
    return LOW_END.minLevel + (fraction / LOW_END.fraction) * (LOW_END.fraction - LOW_END.minLevel);
  }
  if (fraction > HIGH_END.fraction) {
    const ratio = (fraction - HIGH_END.fraction) / (1 - HIGH_END.fraction);
    return HIGH_END.fraction + ratio * (HIGH_END.maxLevel - HIGH_END.fraction);
  }
  return fraction;
}

/** The centre of the drop's circle, as a fraction of its height from the bottom. */
const CENTER_LEVEL = 0.375;
/** From this level, the water is deep enough to hold the percent. */
const SUBMERGED_FROM_LEVEL = 0.4;
const WATERLINE_CLEARANCE = 0.135;

/** The level of the percent's centre. It avoids the waterline, which would split its digits. */
export function getPercentLevel(waterLevel: number, isSubmerged: boolean): number {
  'worklet';
  return isSubmerged
    ? Math.min(CENTER_LEVEL, waterLevel - WATERLINE_CLEARANCE)
    : Math.max(CENTER_LEVEL, waterLevel + WATERLINE_CLEARANCE);
}

/** 1 if the percent belongs in the water at `waterLevel`, and -1 if it belongs above it. */
export function getSubmersion(waterLevel: number): number {
  return waterLevel < SUBMERGED_FROM_LEVEL ? -1 : 1;
}
