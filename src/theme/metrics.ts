export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  iconTile: 14,
  field: 18,
  tile: 22,
  card: 26,
  sheet: 32,
  pill: 999,
} as const;

export const PAGE_PADDING = 18;
export const CARD_PADDING = 18;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const TOAST_HEIGHT = 48;
/** Between the toast and the tab bar. */
export const TOAST_GAP = 6;

export const MAX_FONT_SCALE = 2;
/** The font scale limit for text in a fixed grid, such as the calendar and chart axes. */
export const GRID_MAX_FONT_SCALE = 1.2;
/** Widens a cell of a seven-column grid to `MIN_TOUCH_SIZE` on the narrowest phone. */
export const GRID_HIT_SLOP = { left: 4, right: 4 } as const;

export function getPageContentWidth(windowWidth: number): number {
  return Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * PAGE_PADDING;
}

export function getCardContentWidth(windowWidth: number): number {
  return getPageContentWidth(windowWidth) - 2 * CARD_PADDING;
}
