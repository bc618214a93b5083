/** Window coordinates. */
export interface VerticalSpan {
  top: number;
  bottom: number;
}

interface ToastPlacement {
  position: 'top' | 'bottom';
  /** A taller stack scrolls. */
  maxHeight: number;
}

/** Prefers the bottom of `area`, and never overlaps `exclusionZone`. */
export function chooseToastPlacement(
  stackHeight: number,
  area: VerticalSpan,
  exclusionZone: VerticalSpan | null,
): ToastPlacement {
  const areaHeight = area.bottom - area.top;
  if (!exclusionZone) return { position: 'bottom', maxHeight: areaHeight };

  const spaceAbove = Math.min(exclusionZone.top - area.top, areaHeight);
  const spaceBelow = Math.min(area.bottom - exclusionZone.bottom, areaHeight);
  return spaceBelow >= Math.min(stackHeight, spaceAbove)
    ? { position: 'bottom', maxHeight: spaceBelow }
    : { position: 'top', maxHeight: spaceAbove };
}
